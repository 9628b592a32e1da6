import { create } from "axios";
import { sessionStore } from "../stores/sessionStore";
import { device } from "./device";

const TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 300_000;
const UNREACHABLE = "Can't reach the server. Check your connection and try again.";

/** `status` is missing where Docktally's server gave no answer. */
class ApiError extends Error {
	constructor(status, body) {
		// A proxy or a truck stop's sign-in page may answer too, but never in this shape.
		const isOurs = typeof body?.message === "string";
		super(isOurs ? body.message : UNREACHABLE);
		if (isOurs) Object.assign(this, { status, fields: body.fields });
	}

	/** Whether sending the same thing again could never succeed. */
	get isFinal() {
		return [400, 403, 404, 409, 413].includes(this.status);
	}
}

export const authHeaders = (token = sessionStore.getState().token) =>
	token ? { Authorization: `Bearer ${token}` } : {};

const client = create({ timeout: TIMEOUT_MS, validateStatus: null });

const isJson = response => response?.headers["content-type"]?.includes("json");

const errorBody = response =>
	response?.data instanceof ArrayBuffer && isJson(response)
		? JSON.parse(new TextDecoder().decode(response.data))
		: response?.data;

/** The error for a failed request. A 401 also ends the session whose token it carried. */
export async function refusalOf(status, body, token) {
	const error = new ApiError(status, body);
	if (error.status === 401 && token === sessionStore.getState().token) await sessionStore.reset();
	return error;
}

async function request({ token = sessionStore.getState().token, headers, ...config }) {
	const response = await client
		.request({ ...config, baseURL: device.apiUrl, headers: { ...authHeaders(token), ...headers } })
		.catch(() => undefined);
	const isExpected = response?.status === 204 || config.responseType || isJson(response);
	if (response?.status < 300 && isExpected) return response;
	throw await refusalOf(response?.status, errorBody(response), token);
}

const withBody = method => async (url, data, config) =>
	(await request({ method, url, data, ...config })).data;

/** Each call resolves to the answer's body, or rejects with an ApiError. A 401 ends the session. */
export const api = {
	get: async (url, params, config) => (await request({ url, params, ...config })).data,
	post: withBody("post"),
	put: withBody("put"),
	patch: withBody("patch"),
	delete: withBody("delete"),

	/** Fetches a file and hands it to the user under this name. */
	async download(url, name, config) {
		const { data, headers } = await request({
			url,
			responseType: "arraybuffer",
			timeout: DOWNLOAD_TIMEOUT_MS,
			...config,
		});
		await device.files.save({
			name,
			type: headers["content-type"].split(";")[0],
			bytes: new Uint8Array(data),
		});
	},
};
