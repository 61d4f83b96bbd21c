import { ADMINS, ANYONE, inWorkshop } from "../callers.js";

export const ROUTES = {
	"GET /health": { who: ANYONE },
	"GET /workshops/:id/backups": inWorkshop(ADMINS),
};
