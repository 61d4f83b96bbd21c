import { ADMINS, inWorkshop } from "../callers.js";

export const ROUTES = {
	"POST /workshops/:id/displays": inWorkshop(ADMINS, (shop) => ({
		name: "Hall",
		board_ids: [shop.board.id],
		view: "boards",
	})),
	"GET /workshops/:id/displays": inWorkshop(ADMINS),
	"DELETE /displays/:id": { who: ADMINS, id: (shop) => shop.display.id, spoils: true },
	"GET /display": { who: [], bearer: "display" },
};
