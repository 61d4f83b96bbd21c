import { ANYONE, onCard, READERS } from "../callers.js";
import { fileForm } from "../client.js";

export const ROUTES = {
	"GET /cards/:id/attachments": onCard(READERS),
	"POST /cards/:id/attachments": onCard(READERS, () => fileForm("Classified.txt", "a")),
	"GET /files/:id": { who: ANYONE, id: (shop) => shop.file.id, answers: "link_expired" },
};

export const EVENTS = {
	"attachment.new": READERS,
};
