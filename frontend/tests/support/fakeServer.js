import { applyEvent, eventRefusal } from "@docktally/rules/stopOrder";
import { makeLoad, makeStop } from "@docktally/rules/tests/loadFixtures";

const FACILITY = {
	name: "Magnolia",
	address: "Olive Branch, MS",
	timeZone: "America/Chicago",
	approximate: true,
};

const findLoad = (server, stopId) => server.loads.find(({ stops }) => stops.some(({ id }) => id === stopId));

function recordEvent(server, event) {
	const load = findLoad(server, event.stopId);
	if (load.events.some(({ id }) => id === event.id)) return [200, load];
	const message = eventRefusal(load, event);
	if (message) {
		server.refusals.push(message);
		return [409, { message }];
	}
	server.events.push(event);
	return [200, Object.assign(load, applyEvent(load, event), { events: [...load.events, event] })];
}

async function storeDocument(server, { photo, ...fields }) {
	const response = await server.beforeUpload?.();
	if (response) return response;
	const load = findLoad(server, fields.stopId);
	const document = { ...fields, loadId: load.id, uploadState: "done" };
	if (!server.photos.has(document.id)) load.documents.push(document);
	server.photos.set(document.id, photo);
	return [201, document];
}

function routeRequest(server, { userId, url, body }) {
	if (url === "/me/loads") return [200, { items: server.loads.filter(load => load.driverId === userId) }];
	if (url === "/me/phone") return [200, Object.assign(server.phone, body)];
	if (url === "/documents") return storeDocument(server, body);
	const [, stopId] = /^\/stops\/(.+)\/events$/.exec(url);
	return recordEvent(server, { ...body, stopId });
}

/**
 * The routes that a driver's phone calls, on the real stop order. A token is its user's id.
 * `network` is "online", "offline" or "dropsResponse". `beforeUpload` may delay an upload, or return
 * `[status, body]` to reject it.
 */
export function createFakeServer() {
	const server = {
		network: "online",
		loads: [],
		events: [],
		refusals: [],
		photos: new Map(),
		phone: {},
		requests: [],

		assignLoad(driverId, id = "RF-1") {
			const stops = ["pickup", "delivery"].map((type, index) =>
				makeStop(`${id}-${type}`, { type, seq: index + 1, facility: FACILITY }),
			);
			server.loads.push(makeLoad({ id, reference: id, driverId, revision: 1, stops, notices: [] }));
			return server.loads.at(-1);
		},

		/** Takes an axios request config, and resolves to an axios response. */
		async handleRequest({ url, headers, data }) {
			const { network } = server;
			if (network === "offline") throw new Error("Network request failed");
			const request = { userId: headers.Authorization.replace("Bearer ", ""), url, body: data };
			server.requests.push(request);
			const [status, body] = await routeRequest(server, request);
			if (network === "dropsResponse") throw new Error("Connection reset");
			return {
				status,
				data: JSON.parse(JSON.stringify(body)),
				headers: { "content-type": "application/json" },
			};
		},
	};
	return server;
}
