import { MEMBERS, SIGNED_IN } from "../callers.js";

export const ROUTES = {
	"GET /me/reminders": { who: SIGNED_IN },
	"GET /notices": { who: SIGNED_IN, query: () => ({ cursor: 999999 }) },
	"POST /notices/read": { who: SIGNED_IN, body: () => ({}) },
};

export const EVENTS = {
	"notice.new": MEMBERS,
	"notices.read": SIGNED_IN,
	"notices.withdrawn": MEMBERS,
};
