import { ADMINS, inWorkshop, MEMBERS, onBoard } from "../callers.js";

export const ROUTES = {
	"GET /boards/:id/finished": onBoard(MEMBERS),
	"GET /workshops/:id/search": inWorkshop(MEMBERS, undefined, () => ({ q: "gate" })),
	"GET /workshops/:id/orders": inWorkshop(MEMBERS, undefined, () => ({ q: "gate", state: "all" })),
	"GET /workshops/:id/week-ahead": inWorkshop(ADMINS),
};
