import { ANYONE, onCard, READERS } from "../callers.js";
import { fileForm } from "../client.js";

export const ROUTES = {
	"GET /cards/:id/attachments": onCard(READERS),
	"POST /cards/:id/attachments": onCard(READERS, () => fileForm("Classified.txt", "a")),
	"POST /cards/:id/attachments/copies": onCard(READERS, (shop) => ({
		attachment_ids: [shop.file.id],
	})),
	"DELETE /attachments/:id": { who: READERS, id: (shop) => shop.file.id, spoils: true },
	"GET /files/:id": { who: ANYONE, id: (shop) => shop.file.id, answers: "link_expired" },
};

export const EVENTS = {
	"attachment.new": READERS,
	"attachment.removed": READERS,
};
