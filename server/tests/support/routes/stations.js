import { ADMINS, ANYONE, email, inWorkshop } from "../callers.js";
import { PASSWORD } from "../client.js";

const ofMember = (name, who, body) => ({ who, id: (shop) => shop[name].membership.id, body });

export const ROUTES = {
	"POST /workshops/:id/stations": inWorkshop(ADMINS, () => ({ name: "Saw" })),
	"GET /workshops/:id/stations": inWorkshop(ADMINS),
	"DELETE /stations/:id": { who: ADMINS, id: (shop) => shop.station.id, spoils: true },

	"GET /station": { who: [], bearer: "station" },
	"POST /station/sign-in": {
		who: [],
		bearer: "station",
		body: (shop) => ({ user_id: shop.an.id, pin: shop.pin }),
	},

	"POST /workshops/:id/workers": {
		...inWorkshop(ADMINS, (shop) => ({
			display_name: "Tam",
			pin: "0042",
			stage_ids: [shop.cut.id],
		})),
		spoils: true,
	},
	"PUT /members/:id/name": {
		...ofMember("bao", ADMINS, () => ({ display_name: "Tam" })),
		answers: "has_own_account",
	},
	"PUT /members/:id/pin": ofMember("bao", ["bao", ...ADMINS], () => ({ pin: "1234" })),
	"DELETE /members/:id/pin": ofMember("bao", ["bao", ...ADMINS]),
	"POST /members/:id/account-link": { ...ofMember("bao", ADMINS), answers: "has_own_account" },
	"GET /auth/claim/:token": { who: ANYONE, token: () => "t", answers: "reset_link_expired" },
	"POST /auth/claim": {
		who: ANYONE,
		body: () => ({ token: "t", email: email(), password: PASSWORD }),
		answers: "reset_link_expired",
	},
};

export const EVENTS = { "devices.changed": ADMINS };
