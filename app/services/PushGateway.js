import { http } from "./http";
import { onLive } from "./socket";

/** The local gateway: no vendor, so a push is a notice that arrives while the app is connected. */
export const PushGateway = {
	register: (token) => http.post("/me/push-token", { token }),
	/** Gives a function that stops listening. */
	onReceive: (handler) => onLive("notice.new", (notice) => notice.push && handler(notice)),
};
