import { Server } from "socket.io";
import { runtime } from "../config/runtime.js";

// WebSocket only, so any process can take any connection. Apps only listen, so what they send is kept small.
export const io = new Server({ transports: ["websocket"], serveClient: false, maxHttpBufferSize: 4096 });

export const userRoom = userId => `user:${userId}`;
export const sessionRoom = sessionId => `session:${sessionId}`;
export const officeRoom = companyId => `office:${companyId}`;

function emitToRooms(rooms, name, message) {
	if (runtime.forwardBroadcast) runtime.forwardBroadcast(rooms, name, message);
	else io.to(rooms).emit(name, message);
}

/** Sends to these rooms, on every process, once the scope's transaction has committed. */
export const broadcast = (scope, rooms, name, message) =>
	scope.afterCommit(() => emitToRooms(rooms, name, message));

export const disconnect = (scope, rooms) => scope.afterCommit(() => io.in(rooms).disconnectSockets(true));
