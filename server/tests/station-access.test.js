// The route table again, for the four kinds of caller at a station.
import assert from "node:assert/strict";
import { test } from "node:test";
import { openBusyShop } from "./support/busy-shop.js";
import { callText, goodCall, ROUTES } from "./support/route-table.js";
import { useServer } from "./support/server.js";
import { enrol, setOwnPin } from "./support/stations.js";

const server = useServer();

// What a member can do on their own device, and nobody on a station.
const PERSONAL = [
	/^POST \/auth\/(totp\/(enable|disable|recovery-codes)|password)$/,
	/^(PATCH \/me|PUT \/me\/email|POST \/workshops|PUT \/workshops\/:id\/handle)$/,
	/^POST \/workshops\/:id\/threads$/,
	/^\w+ \/threads\//,
];

let world;

async function buildWorld() {
	const shop = await openBusyShop(server);
	const [station, revoked] = [await enrol(server, shop), await enrol(server, shop)];
	await Promise.all([setOwnPin(shop.an), setOwnPin(shop.admin)]);

	const callers = {
		revokedStation: revoked,
		onRevokedStation: await revoked.signIn(shop.an),
		station,
		admin: await station.signIn(shop.admin),
		worker: await station.signIn(shop.an),
	};
	await shop.owner.call(`DELETE /stations/${revoked.id}`);
	world = { shop, callers };
}

/** The status that a caller gets, or "through" for the route's own answer. */
function expected(name, signature, { who, bearer }) {
	if (who.includes("signedOut")) return "through";
	if (bearer) return name === bearer ? "through" : 401;
	if (name !== "admin" && name !== "worker") return 401;
	if (!who.includes("an") || PERSONAL.some((pattern) => pattern.test(signature))) return 403;

	// An wrote the shop's comment, file and hours, and on a station an admin cannot change another's.
	const isOnAnsWork = /^(PATCH|DELETE) .*(comments|attachments|time-logs)/.test(signature);
	return name === "admin" && isOnAnsWork ? 403 : "through";
}

for (const [signature, route] of Object.entries(ROUTES)) {
	test(`${signature} at a station`, async () => {
		for (const name of ["revokedStation", "onRevokedStation", "station", "admin", "worker"]) {
			if (!world) await buildWorld();
			const { shop, callers } = world;
			const call = goodCall(signature, shop, callers[name]);
			const { status, body } = await callers[name].attempt(callText(signature, call), call.body);
			if (status === 200 && route.spoils) world = null;

			const isThrough = (body?.reason ?? status) === (route.answers ?? 200);
			assert.equal(
				isThrough ? "through" : status,
				expected(name, signature, route),
				`${name}: ${body?.message}`,
			);
			assert.doesNotMatch(JSON.stringify(body), /Private word/, name);
		}
	});
}
