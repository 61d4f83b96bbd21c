import { randomUUID } from "node:crypto";
import { ADMINS, onCard, READERS } from "../callers.js";

export const ROUTES = {
	"GET /cards/:id/customer": onCard(READERS),
	"POST /cards/:id/customer-link": onCard(ADMINS, () => ({ title: "Classified" })),
	"PATCH /cards/:id/customer-link": onCard(ADMINS, (shop) => ({ show_file_ids: [shop.file.id] })),
	"DELETE /cards/:id/customer-link": { ...onCard(ADMINS), spoils: true },
	"POST /cards/:id/approvals": onCard(ADMINS, () => ({ id: randomUUID(), text: "Classified" })),
	"DELETE /cards/:id/approvals/:approval_id": {
		...onCard(ADMINS),
		approval_id: (shop) => shop.customer.questions[0].id,
	},
};
