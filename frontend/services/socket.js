import { io } from "socket.io-client";
import { api } from "./api";
import { device } from "./device";

const GATHER_MS = 300;
const RETRY_MS = 5000;

const listeners = new Set();

/** Calls `listener(message)` for each socket message of this name, until the returned function is called. */
export function onSocketMessage(name, listener) {
	const entry = { name, listener };
	listeners.add(entry);
	return () => void listeners.delete(entry);
}

/** Calls `listener(ids)` when loads change, and with no ids after a gap in which any may have. */
export const onLoadsChanged = listener => onSocketMessage("loads:gathered", listener);

const pass = (name, message) => listeners.forEach(entry => entry.name === name && entry.listener(message));

/** Listens to the server until the returned function is called. */
export function openSocket(token) {
	const socket = io(device.apiUrl, {
		auth: { token },
		transports: ["websocket"],
		reconnectionDelayMax: 20_000,
	});
	const gathered = new Set();
	let gathering;
	let retrying;

	socket.onAny(pass);
	socket.on("connect", () => pass("loads:gathered"));
	socket.on("loads:changed", ({ ids }) => {
		ids.forEach(id => gathered.add(id));
		gathering ??= setTimeout(() => {
			pass("loads:gathered", [...gathered]);
			gathered.clear();
			gathering = undefined;
		}, GATHER_MS);
	});

	// The library gives up when the server turns it away. Any request then shows whether the session is over.
	function recheck() {
		if (socket.active) return;
		api.get("/config").catch(() => {});
		retrying = setTimeout(() => socket.connect(), RETRY_MS);
	}
	socket.on("connect_error", recheck).on("disconnect", recheck);

	return () => {
		socket.off().close();
		clearTimeout(gathering);
		clearTimeout(retrying);
	};
}
