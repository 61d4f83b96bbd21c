import { ADMINS, inWorkshop, onBoard } from "../callers.js";

export const ROUTES = {
	"GET /boards/:id/exports/hours": {
		...onBoard(ADMINS),
		query: () => ({ from: "2020-01-01", to: "2040-01-01" }),
	},
	"GET /boards/:id/exports/orders": onBoard(ADMINS),
	"GET /boards/:id/exports/orders/count": onBoard(ADMINS),
	"GET /workshops/:id/exports/orders": inWorkshop(ADMINS),
	"GET /workshops/:id/exports/time": inWorkshop(ADMINS),
};
