import { createAdapter } from "@socket.io/postgres-adapter";
import { plainPool } from "./config/database.js";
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

// The adapter never gives back a connection that died, so each outage would cost its pool a slot for good.
function selfHealingPool(url) {
	const held = new Set();
	return plainPool(url, 3)
		.on("acquire", client => held.add(client))
		.on("release", (error, client) => held.delete(client))
		.on("connect", client => client.on("end", () => held.has(client) && client.release(true)));
}

/**
 * Signed-in apps listen here, and PostgreSQL carries each message to the other processes.
 * Returns a function that closes the sockets and then the HTTP server.
 */
export function attachSockets(httpServer, databaseUrl) {
	const pool = selfHealingPool(databaseUrl);
	io.attach(httpServer);
	io.adapter(createAdapter(pool, { errorHandler: err => logger.warn({ err }, "A socket message failed") }));
	io.use((socket, next) => admitSocket(socket).then(() => next(), next));
	return () => io.close().then(() => pool.end());
}
