// What is the same for a member as for an admin. Any other event may carry a private message, a
// field for admins or another workshop's news, so a station hears only that it should look again.
const SAME_FOR_ALL = /^(card|comment|time|member|plan|workshop)\./;

/** A user's connections on any station, and those on the stations of one workshop. */
export const stationRoom = (userId, workshopId = "") => `station:${userId}:${workshopId}`;

/** Sends an event to its `readers` in `rooms`, without telling a shared device too much. */
export function emitWithCare(io, rooms, readers, name, payload) {
	if (SAME_FOR_ALL.test(name)) return io.to(rooms).emit(name, payload);

	const stationsOf = (workshopId) => readers.map((userId) => stationRoom(userId, workshopId));
	io.to(rooms).except(stationsOf()).emit(name, payload);

	if (name !== "notice.new") io.to(stationsOf()).emit("refresh");
	else if (payload.kind !== "dm") io.to(stationsOf(payload.workshop_id)).emit(name, payload);
}
