import { applyEvent, eventRefusal } from "@docktally/rules/stopOrder";

/** The routes that tracking calls, on the real stop order. `signal()` gives "good", "none" or "losesReply". */
export function pretendServer() {
	const server = {
		loads: [],
		events: [],
		refusals: [],
		bodies: [],
		phone: {},
		signal: () => "good",
		request,
	};

	function record(event) {
		const load = server.loads.find(({ stops }) => stops.some(({ id }) => id === event.stopId));
		if (load.events.some(({ id }) => id === event.id)) return [200, load];
		const message = eventRefusal(load, event);
		if (message) {
			server.refusals.push(message);
			return [409, { message }];
		}
		server.events.push(event);
		return [200, Object.assign(load, applyEvent(load, event), { events: [...load.events, event] })];
	}

	function answer(url, body) {
		if (url === "/me/loads") return [200, { items: server.loads }];
		server.bodies.push(body);
		if (url === "/me/phone") return [200, Object.assign(server.phone, body)];
		return record({ ...body, stopId: url.split("/")[2] });
	}

	function request({ url, data }) {
		const signal = server.signal();
		if (signal === "none") throw new Error("Network request failed");
		const [status, body] = answer(url, data);
		if (signal === "losesReply") throw new Error("Connection reset");
		return {
			status,
			data: JSON.parse(JSON.stringify(body)),
			headers: { "content-type": "application/json" },
		};
	}

	return server;
}
