import { randomUUID } from "node:crypto";
import { ADMINS, inWorkshop, MEMBERS, onBoard, onCard, READERS, SIGNED_IN } from "../callers.js";
import { moveInput } from "../client.js";

export const ROUTES = {
	"POST /me/visible-cards": { who: SIGNED_IN, body: (shop) => ({ ids: [shop.card.id] }) },
	"GET /workshops/:id/numbered": inWorkshop(READERS, undefined, () => ({ number: 1 })),
	"POST /boards/:id/cards": onBoard(READERS, (shop) => ({
		title: "Classified too",
		stage_id: shop.cut.id,
		values: { [shop.board.fields[0].id]: 1 },
		schedule: [{ stage_id: shop.cut.id, due_at: "2031-01-01T00:00:00Z", holder_id: shop.an.id }],
	})),
	"GET /cards/:id": onCard(READERS),
	"PATCH /cards/:id": {
		...onCard(READERS, () => ({ version: 1, customer: "Classified", holder_id: null })),
		spoils: true,
	},
	"GET /cards/:id/history": onCard(READERS),
	"POST /cards/:id/postponements": {
		...onCard(READERS, (shop) => ({
			steps: [{ stage_id: shop.cut.id, from: "2020-01-01T00:00:00Z", to: "2031-01-01T00:00:00Z" }],
		})),
		spoils: true,
	},
	"POST /cards/:id/hold": {
		...onCard(READERS, () => ({ reason: "Classified steel" })),
		spoils: true,
	},
	"DELETE /cards/:id/hold": onCard(READERS),
	"POST /workshops/:id/bulk-changes": {
		...inWorkshop(MEMBERS, (shop) => ({
			id: randomUUID(),
			cards: [{ id: shop.card.id, version: 1 }],
			change: { kind: "hold", reason: "Steel" },
		})),
		spoils: true,
	},
	"GET /qr/:token": { who: READERS, token: (shop) => shop.card.qr_token },
	"POST /cards/:id/moves": {
		...onCard(READERS, (shop) => moveInput(shop.cut, shop.weld)),
		spoils: true,
	},
	"POST /cards/:id/moves/:move_id/undo": {
		...onCard(MEMBERS),
		move_id: (shop) => shop.card.moves[0].id,
		answers: "missing",
	},
	"POST /cards/:id/cancel": { ...onCard(ADMINS), spoils: true },
	"POST /cards/:id/reopen": {
		...onCard(ADMINS, (shop) => ({ stage_id: shop.cut.id })),
		answers: "card_open",
	},
};

export const EVENTS = {
	"card.created": READERS,
	"card.changed": READERS,
	"card.moved": READERS,
};
