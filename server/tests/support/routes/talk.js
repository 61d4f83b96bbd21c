import { inThread, inWorkshop, MEMBERS, message, onCard, READERS, TALKERS } from "../callers.js";

export const ROUTES = {
	"GET /cards/:id/comments": onCard(READERS),
	"POST /cards/:id/comments": onCard(READERS, () => ({
		...message(),
		body: "Classified, @bao",
		created_at: "2026-01-01T00:00:00Z",
	})),
	"PATCH /cards/:id/comments/:comment_id": {
		...onCard(["an"], () => ({ body: "Classified" })),
		comment_id: (shop) => shop.comment.id,
	},
	"DELETE /cards/:id/comments/:comment_id": {
		...onCard(READERS),
		comment_id: (shop) => shop.comment.id,
		spoils: true,
	},
	"GET /workshops/:id/lookup": inWorkshop(READERS, undefined, () => ({ name: "#1" })),
	"GET /workshops/:id/threads": inWorkshop(MEMBERS),
	"POST /workshops/:id/threads": inWorkshop(MEMBERS, (shop, caller) => ({
		user_id: (caller === shop.bao ? shop.an : shop.bao).id,
	})),
	"GET /threads/:id/messages": inThread(),
	"POST /threads/:id/messages": inThread(() => ({ ...message(), body: "Private word" })),
	"POST /threads/:id/read": inThread(),
};

export const EVENTS = {
	"comment.new": READERS,
	"comment.changed": READERS,
	"comment.removed": READERS,
	"dm.new": TALKERS,
	"dm.read": TALKERS,
};
