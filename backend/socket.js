import { createAdapter } from "@socket.io/postgres-adapter";
import { logger } from "./config/logger.js";
import { findActor } from "./services/accounts/sessionService.js";
import { io, officeRoom, sessionRoom, userRoom } from "./services/broadcast.js";

async function admitSocket(socket) {
	const actor = await findActor(String(socket.handshake.auth.token)).catch(() => {
		throw new Error("unavailable");
	});
	if (!actor?.sessionId) throw new Error("unauthorized");
	socket.join([userRoom(actor.id), sessionRoom(actor.sessionId)]);
	if (actor.role === "dispatcher") socket.join(officeRoom(actor.companyId));
}

/** Signed-in apps listen here. PostgreSQL carries each message to the other processes. */
export function attachSockets(httpServer, pool) {
	io.attach(httpServer);
	io.adapter(createAdapter(pool, { errorHandler: err => logger.warn({ err }, "A socket message failed") }));
	io.use((socket, next) => admitSocket(socket).then(() => next(), next));
	return io;
}
