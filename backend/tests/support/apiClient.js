import assert from "node:assert/strict";

/**
 * Calls the API with one token. `get`, `post`, `put`, `patch` and `delete` give the body and fail on an
 * error. `send` gives `{status, body, headers}` whatever happens.
 */
export function apiClient(url, token) {
	async function send(method, path, body, headers) {
		const isJson = body !== undefined && !(body instanceof FormData);
		const response = await fetch(url + path, {
			method,
			headers: {
				...(token && { Authorization: `Bearer ${token}` }),
				...(isJson && { "Content-Type": "application/json" }),
				...headers,
			},
			body: isJson ? JSON.stringify(body) : body,
		});
		const bytes = Buffer.from(await response.arrayBuffer());
		const answer = response.headers.get("content-type")?.includes("json") ? JSON.parse(bytes) : bytes;
		return { status: response.status, body: answer, headers: response.headers };
	}

	const succeed = method => async (path, body) => {
		const answer = await send(method, path, body);
		if (answer.status >= 300)
			assert.fail(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
		return answer.body;
	};

	return {
		url,
		token,
		send,
		get: succeed("GET"),
		post: succeed("POST"),
		put: succeed("PUT"),
		patch: succeed("PATCH"),
		delete: succeed("DELETE"),
	};
}
