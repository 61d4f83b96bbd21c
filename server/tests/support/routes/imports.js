import { ADMINS, MEMBERS, onBoard } from "../callers.js";
import { fileForm } from "../client.js";

export const ROUTES = {
	"POST /boards/:id/imports": onBoard(ADMINS, () => fileForm("orders.csv", "Title\nShelf")),
	"GET /boards/:id/imports": onBoard(ADMINS),
	"DELETE /imports/:id": { who: ADMINS, id: (shop) => shop.imported.id, spoils: true },
};

export const EVENTS = { "import.changed": MEMBERS };
