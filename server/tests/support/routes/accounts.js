import { ANYONE, email, SIGNED_IN } from "../callers.js";
import { PASSWORD } from "../client.js";

export const ROUTES = {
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
	"GET /auth/reset/:token": { who: ANYONE, token: () => "t", answers: "reset_link_expired" },
	"POST /auth/totp/recovery-codes": {
		who: SIGNED_IN,
		body: () => ({ password: PASSWORD }),
		answers: "two_factor_not_started",
	},
	"PUT /me/email": {
		who: SIGNED_IN,
		body: (_shop, caller) => ({ email: caller.email ?? email(), password: PASSWORD }),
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
};
