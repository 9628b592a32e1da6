import { io } from "socket.io-client";

/** A person's socket, open until the server stops. `changed` gathers the ids of the loads that it hears of. */
export async function openSocket({ url, token }) {
	const socket = io(url, { auth: { token }, transports: ["websocket"], reconnection: false });
	const changed = [];
	socket.on("loads:changed", ({ ids }) => changed.push(...ids));
	await new Promise((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
	return { socket, changed };
}

/** The same, for the length of one test. */
export async function listen(t, person) {
	const listener = await openSocket(person);
	t.after(() => listener.socket.close());
	return listener;
}
