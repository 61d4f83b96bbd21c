import { Server } from "socket.io";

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

	function send(events) {
		for (const [name, scopes, readers, payload] of events) {
			const rooms = scopes.length
				? scopes.flatMap((scopeId) => readers.map((userId) => scopeRoom(scopeId, userId)))
				: readers.map(userRoom);
			io.to(rooms).emit(name, payload);
			if (name === "access.changed" && payload.removed) {
				io.in(readers.map((userId) => scopeRoom(payload.workshop_id, userId))).disconnectSockets();
			}
		}
	}

	return {
		io,
		send,
		endSessions(tokenHashes) {
			if (tokenHashes.length) io.in(tokenHashes.map(sessionRoom)).disconnectSockets();
		},
		async close() {
			await io.sockets.adapter.close();
		},
	};
}
