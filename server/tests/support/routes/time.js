import { randomUUID } from "node:crypto";
import { inWorkshop, MEMBERS, onCard, READERS } from "../callers.js";

export const ROUTES = {
	"POST /cards/:id/timer": onCard(READERS, () => ({})),
	"DELETE /cards/:id/timer": onCard(READERS),
	"GET /cards/:id/time-logs": onCard(READERS),
	"POST /cards/:id/time-logs": onCard(READERS, (shop) => ({
		id: randomUUID(),
		stage_id: shop.cut.id,
		minutes: 5,
	})),
	"GET /workshops/:id/my-time-logs": inWorkshop(MEMBERS),
	"GET /workshops/:id/handed-on": inWorkshop(MEMBERS),
	"DELETE /time-logs/:id": { who: READERS, id: (shop) => shop.entry.id, spoils: true },
	"PATCH /time-logs/:id": {
		who: READERS,
		id: (shop) => shop.entry.id,
		body: () => ({ minutes: 5 }),
	},
};

export const EVENTS = {
	"time.changed": READERS,
	"time.removed": READERS,
};
