import { randomUUID } from "node:crypto";
import { fileForm, moveInput, PASSWORD } from "./client.js";

export const CALLERS = ["signedOut", "stranger", "removed", "bao", "an", "admin", "owner"];

// Who is let through. An works in the card's stage, and Bảo in another stage of its board.
const ANYONE = CALLERS;
const SIGNED_IN = CALLERS.slice(1);
const MEMBERS = ["bao", "an", "admin", "owner"];
const READERS = ["an", "admin", "owner"];
const ADMINS = ["admin", "owner"];
const TALKERS = ["an", "admin"];

const inWorkshop = (who, body, query) => ({ who, id: (shop) => shop.id, body, query });
const onBoard = (who, body) => ({ who, id: (shop) => shop.board.id, body });
const onCard = (who, body) => ({ who, id: (shop) => shop.card.id, body });
const inThread = (body) => ({ who: TALKERS, id: (shop) => shop.thread.id, body });
const message = () => ({ id: randomUUID(), body: "Hello" });
const email = () => `${randomUUID()}@example.com`;

/**
 * Every route: `who` may call it, and a good call to it in a busy shop. `answers` is the reason
 * given, in place of 200, to those who are let through, where the call cannot succeed as it stands.
 */
export const ROUTES = {
	"GET /health": { who: ANYONE },
	"GET /time-zones": { who: ANYONE },
	"POST /auth/signup": {
		who: ANYONE,
		body: () => ({ email: email(), password: PASSWORD, display_name: "New" }),
	},
	"POST /auth/login": {
		who: ANYONE,
		body: (shop) => ({ email: shop.bao.email, password: PASSWORD }),
	},
	"POST /auth/totp/verify": {
		who: ANYONE,
		body: () => ({ challenge: "c", code: "123456" }),
		answers: "challenge_expired",
	},
	"POST /auth/reset": {
		who: ANYONE,
		body: () => ({ token: "t", new_password: PASSWORD }),
		answers: "reset_link_expired",
	},
	"POST /auth/totp/enable": { who: SIGNED_IN, body: () => ({}) },
	"POST /auth/totp/disable": { who: SIGNED_IN, body: () => ({ password: PASSWORD }) },
	"POST /auth/password": {
		who: SIGNED_IN,
		body: () => ({ password: PASSWORD, new_password: PASSWORD }),
	},
	"POST /auth/logout": { who: SIGNED_IN, spoils: true },
	"GET /me": { who: SIGNED_IN },
	"PATCH /me": { who: SIGNED_IN, body: () => ({ display_name: "Renamed", muted_kinds: ["dm"] }) },
	"POST /me/push-token": { who: SIGNED_IN, body: () => ({ token: "t" }) },
	"POST /me/visible-cards": { who: SIGNED_IN, body: (shop) => ({ ids: [shop.card.id] }) },
	"GET /me/reminders": { who: SIGNED_IN },
	"GET /notices": { who: SIGNED_IN, query: () => ({ cursor: 999999 }) },
	"POST /notices/read": { who: SIGNED_IN, body: () => ({}) },

	"GET /workshops": { who: SIGNED_IN },
	"POST /workshops": { who: SIGNED_IN, body: () => ({ name: "Another", time_zone: "UTC" }) },
	"GET /workshops/:id": inWorkshop(MEMBERS),
	"PATCH /workshops/:id": inWorkshop(ADMINS, () => ({ name: "Test Works", time_zone: "UTC" })),
	"DELETE /workshops/:id": {
		...inWorkshop(["owner"], () => ({ name: "Test Works" })),
		spoils: true,
	},
	"POST /workshops/:id/owner": {
		...inWorkshop(["owner"], (shop) => ({ user_id: shop.admin.id })),
		spoils: true,
	},
	"GET /workshops/:id/plan": inWorkshop(MEMBERS),
	"POST /workshop/plan": {
		who: ADMINS,
		body: (shop) => ({ workshop_id: shop.id, plan_id: "pro_6m", receipt: randomUUID() }),
	},
	"GET /workshops/:id/purchases": inWorkshop(ADMINS),
	"GET /workshops/:id/backups": inWorkshop(ADMINS),

	"GET /workshops/:id/members": inWorkshop(MEMBERS),
	"PUT /workshops/:id/handle": inWorkshop(MEMBERS, () => ({ handle: randomUUID().slice(0, 8) })),
	"PATCH /members/:id": {
		who: ADMINS,
		id: (shop) => shop.an.membership.id,
		body: (shop) => ({ role: "member", stage_ids: [shop.cut.id] }),
	},
	"DELETE /members/:id": {
		who: ["bao", ...ADMINS],
		id: (shop) => shop.bao.membership.id,
		query: (shop) => ({ reassign_to: shop.an.id }),
		spoils: true,
	},
	"POST /workshops/:id/invites": inWorkshop(ADMINS, (shop) => ({
		email: email(),
		role: "member",
		stage_ids: [shop.cut.id],
	})),
	"GET /workshops/:id/invites": inWorkshop(ADMINS),
	"DELETE /workshops/:id/invites/:invite_id": {
		...inWorkshop(ADMINS),
		invite_id: (shop) => shop.pending.id,
		spoils: true,
	},
	"GET /invites/:token": { who: ANYONE, token: (shop) => shop.pending.token },
	"POST /invites/:token/accept": { who: [], token: (shop) => shop.pending.token, body: () => ({}) },

	"GET /workshops/:id/boards": inWorkshop(MEMBERS),
	"POST /workshops/:id/boards": inWorkshop(ADMINS, (shop) => ({
		name: "B",
		stages: [{ name: "S", assignee_ids: [shop.an.id] }],
		fields: [{ label: "F", type: "choice", options: ["A"], required: true }],
	})),
	"GET /boards/:id": onBoard(MEMBERS),
	"PATCH /boards/:id": {
		...onBoard(ADMINS, ({ board }) => ({
			version: board.version,
			name: "B",
			stages: board.stages,
			fields: board.fields,
		})),
		spoils: true,
	},
	"GET /boards/:id/finished": onBoard(MEMBERS),
	"GET /boards/:id/exports/hours": {
		...onBoard(ADMINS),
		query: () => ({ from: "2020-01-01", to: "2040-01-01" }),
	},
	"GET /boards/:id/exports/orders": onBoard(ADMINS),
	"GET /workshops/:id/open-cards": inWorkshop(MEMBERS),
	"GET /workshops/:id/search": inWorkshop(MEMBERS, undefined, () => ({ q: "gate" })),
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
	"GET /workshops/:id/threads": inWorkshop(MEMBERS),
	"POST /workshops/:id/threads": inWorkshop(MEMBERS, (shop, caller) => ({
		user_id: (caller === shop.bao ? shop.an : shop.bao).id,
	})),
	"GET /threads/:id/messages": inThread(),
	"POST /threads/:id/messages": inThread(() => ({ ...message(), body: "Private word" })),
	"POST /threads/:id/read": inThread(),

	"POST /cards/:id/timer": onCard(READERS, () => ({})),
	"DELETE /cards/:id/timer": onCard(READERS),
	"GET /cards/:id/time-logs": onCard(READERS),
	"POST /cards/:id/time-logs": onCard(READERS, (shop) => ({
		id: randomUUID(),
		stage_id: shop.cut.id,
		minutes: 5,
	})),
	"GET /workshops/:id/my-time-logs": inWorkshop(MEMBERS),
	"PATCH /time-logs/:id": {
		who: READERS,
		id: (shop) => shop.entry.id,
		body: () => ({ minutes: 5 }),
	},
	"GET /cards/:id/attachments": onCard(READERS),
	"POST /cards/:id/attachments": onCard(READERS, () => fileForm("Classified.txt", "a")),
	"GET /files/:id": { who: ANYONE, id: (shop) => shop.file.id, answers: "link_expired" },
};

/** The parts of a good call to `signature`. */
export function goodCall(signature, shop, caller) {
	const route = ROUTES[signature];
	const params = Object.fromEntries(
		[...signature.matchAll(/:(\w+)/g)].map(([, name]) => [name, route[name](shop)]),
	);
	return { params, query: route.query?.(shop), body: route.body?.(shop, caller) };
}

export const callText = (signature, { params, query }) =>
	signature.replace(/:(\w+)/g, (_, name) => params[name]) +
	(query ? `?${new URLSearchParams(query)}` : "");
