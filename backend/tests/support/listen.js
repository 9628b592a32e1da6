import { io } from "socket.io-client";

/** Opens a person's socket for the length of a test. `changed` gathers the ids of the loads that it hears of. */
export async function listen(t, { url, token }) {
	const socket = io(url, { auth: { token }, transports: ["websocket"], reconnection: false });
	t.after(() => socket.close());
	const changed = [];
	socket.on("loads:changed", ({ ids }) => changed.push(...ids));
	await new Promise((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject));
	return { socket, changed };
}
