import { randomUUID } from "node:crypto";
import { ADMINS, ANYONE, email, inWorkshop, MEMBERS, SIGNED_IN } from "../callers.js";

export const ROUTES = {
	"GET /time-zones": { who: ANYONE },
	"GET /time-zones/places": { who: ANYONE },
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
};

export const EVENTS = {
	"member.changed": MEMBERS,
	"workshop.changed": MEMBERS,
	"plan.changed": MEMBERS,
	"access.changed": SIGNED_IN,
};
