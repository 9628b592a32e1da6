import { applyEvent } from "@docktally/rules/stopOrder";
import { makeLoad, makeStop } from "@docktally/rules/tests/loadFixtures";

const facility = {
	name: "Magnolia",
	address: "Olive Branch, MS",
	timeZone: "America/Chicago",
	approximate: true,
};

/**
 * The few routes that a phone's queues call, where a token is its user's id. `beforeUpload` may
 * hold an upload up, or give `[status, body]` in place of taking it.
 */
export function fakeServer() {
	const routes = {
		"GET /me/loads": userId => [200, { items: server.loads.filter(load => load.driverId === userId) }],
		"PATCH /me/phone": (userId, phone) => (Object.assign(server.phone, phone), [204]),
		"POST /stops/events"(userId, event, stopId) {
			const load = server.loads.find(({ stops }) => stops.some(({ id }) => id === stopId));
			load.events.push({ ...event, stopId });
			return [200, Object.assign(load, applyEvent(load, load.events.at(-1)))];
		},
		async "POST /documents"(userId, { photo, ...fields }) {
			const refusal = await server.beforeUpload?.();
			if (refusal) return refusal;
			const load = server.loads.find(({ stops }) => stops.some(({ id }) => id === fields.stopId));
			const document = { ...fields, loadId: load.id, uploadState: "done" };
			if (!server.photos.has(document.id)) load.documents.push(document);
			server.photos.set(document.id, photo);
			if (server.losesUploadReplies) throw new Error("Connection reset");
			return [201, document];
		},
	};

	const server = {
		reachable: true,
		loads: [],
		photos: new Map(),
		phone: {},
		requests: [],

		assign(driverId, id = "RF-1") {
			const stops = ["pickup", "delivery"].map((type, index) =>
				makeStop(`${id}-${type}`, { type, seq: index + 1, facility }),
			);
			server.loads.push(makeLoad({ id, reference: id, driverId, revision: 1, stops, notices: [] }));
			return server.loads.at(-1);
		},

		async answer(address, headers, body) {
			if (!server.reachable) throw new Error("Network request failed");
			const userId = headers.Authorization.replace("Bearer ", "");
			const stopId = /stops\/(.+)\/events/.exec(address)?.[1];
			server.requests.push(`${userId}: ${address}`);
			const route = routes[address.replace(`/${stopId}`, "")];
			return JSON.parse(JSON.stringify(await route(userId, body, stopId)));
		},
	};
	return server;
}
