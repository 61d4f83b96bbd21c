import { Server } from "socket.io";
import { emitWithCare } from "../stations/events.js";

// Every room belongs to one user. The database names an event's readers as it happens, so sitting
// in a room gives nobody a thing that they may no longer read.
export const userRoom = (userId) => `user:${userId}`;
export const scopeRoom = (scopeId, userId) => `${scopeId}:${userId}`;
export const sessionRoom = (tokenHash) => `session:${tokenHash}`;

export function createLive() {
	const io = new Server({
		transports: ["websocket"],
		serveClient: false,
		maxHttpBufferSize: 10_000,
		// On bad Wi-Fi a connection dies without a word, and these find that out within 18 s.
		pingInterval: 10_000,
		pingTimeout: 8_000,
	});

	let isShared = false;

	const actions = {
		deliver(events) {
			for (const [name, scopes, readers, payload] of events) {
				const rooms = scopes.length
					? scopes.flatMap((scopeId) => readers.map((userId) => scopeRoom(scopeId, userId)))
					: readers.map(userRoom);
				emitWithCare(io.local, rooms, readers, name, payload);
				if (name === "access.changed" && payload.removed) {
					actions.disconnect(readers.map((userId) => scopeRoom(payload.workshop_id, userId)));
				}
			}
		},
		disconnect: (rooms) => io.local.in(rooms).disconnectSockets(),
	};

	// This server's own sockets come first, so that they wait for no database round trip.
	function everywhere(action, list) {
		if (list.length === 0) return;
		actions[action](list);
		if (isShared) io.serverSideEmit(action, list);
	}

	return {
		io,
		send: (events) => everywhere("deliver", events),
		endSessions: (tokenHashes) => everywhere("disconnect", tokenHashes.map(sessionRoom)),
		shareThrough(adapter) {
			io.adapter(adapter);
			for (const [name, action] of Object.entries(actions)) io.on(name, action);
			isShared = true;
		},
		reconnectAll() {
			for (const socket of io.sockets.sockets.values()) socket.conn.close();
		},
		close: () => io.sockets.adapter.close(),
	};
}
