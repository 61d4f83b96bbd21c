import { io } from "socket.io-client";
import { apiSettings } from "./http";

const ANSWER_TIME = 5_000;

const listeners = new Map();
let socket = null;

/** Listens for a live event, or for "connect" and "disconnect", over all later connections. */
export function onLive(name, listener) {
	listeners.set(name, [...(listeners.get(name) ?? []), listener]);
	return () =>
		listeners.set(
			name,
			listeners.get(name).filter((other) => other !== listener),
		);
}

export const dispatchLive = (name, payload) =>
	listeners.get(name)?.forEach((listener) => listener(payload));

export function openSocket() {
	const own = io(apiSettings.serverUrl, {
		auth: { token: apiSettings.token },
		transports: ["websocket"],
		forceNew: true,
		reconnectionDelay: 500,
		reconnectionDelayMax: 10_000,
		timeout: 8_000,
	});
	socket = own;
	// Socket.IO gives up where the server itself closed or refused the connection.
	const retry = (delay) => setTimeout(() => socket === own && !own.active && own.connect(), delay);
	own.onAny(dispatchLive);
	own.on("connect", () => dispatchLive("connect"));
	own.on("disconnect", () => retry(0));
	own.on("connect_error", (error) => {
		if (error.data?.reason === "signed_out") return apiSettings.onSignedOut();
		dispatchLive("disconnect");
		retry(ANSWER_TIME);
	});
}

export function closeSocket() {
	const own = socket;
	socket = null;
	own?.close();
}

export const isLive = () => Boolean(socket?.connected);

export function reopenSocket() {
	if (!socket) return;
	closeSocket();
	openSocket();
}

/** A join that goes unanswered shows a connection that died silently, which is then replaced. */
export async function joinWorkshops(ids) {
	const own = socket;
	if (!own?.connected) return;
	try {
		await Promise.all(
			ids.map((id) => own.timeout(ANSWER_TIME).emitWithAck("join", { workshop_id: id })),
		);
	} catch {
		if (socket === own) reopenSocket();
	}
}
