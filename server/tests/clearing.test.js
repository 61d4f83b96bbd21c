import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, MINUTE } from "../../rules/time.js";
import { clearExpired } from "../clearing/clear-expired.js";
import { ownServer } from "./support/backups.js";
import { openShop } from "./support/shop.js";

async function shopWithOldThings(t) {
	const server = await ownServer(t);
	const shop = await openShop(server, { fields: [{ label: "Size", type: "number" }] });
	const an = await shop.hire("An", { stages: [shop.cut] });
	const card = await shop.addCard();

	await shop.invite("late@example.com");
	await shop.owner.editBoard(shop.board, { fields: [] });
	await an.comment(card, "@olga read");
	await server.sql("with read as (update notices set read = true) select 1");
	await an.comment(card, "@olga unread");

	const counts = () =>
		server.sql(`select json_build_object(
			'sessions', (select count(*) from sessions), 'invites', (select count(*) from invites),
			'read', (select count(*) from notices where read),
			'unread', (select count(*) from notices where not read),
			'fields', (select count(*) from field_defs))`);
	return { server, counts };
}

test("a clock that is a year ahead for a while destroys nothing", async (t) => {
	const { server, counts } = await shopWithOldThings(t);
	const before = await counts();

	for (const step of [365 * DAY, 5 * MINUTE, -365 * DAY, 3 * DAY, 365 * DAY]) {
		server.advance(step);
		await server.restart();
	}
	assert.deepEqual(await counts(), before);
});

test("once the clock has gone on for a day, read notices, dead invites and ended sessions go", async (t) => {
	const { server, counts } = await shopWithOldThings(t);
	const before = await counts();
	async function clearAfter(days) {
		for (const step of [days - 1, 1]) {
			server.advance(step * DAY);
			await clearExpired(server.services);
		}
		const { sessions, invites, read, unread } = await counts();
		return [sessions, invites, read, unread];
	}

	assert.deepEqual(await clearAfter(36), [2, 2, before.read, 1]);
	assert.deepEqual(await clearAfter(53), [2, 0, before.read, 1]);
	assert.deepEqual(await clearAfter(92), [0, 0, 0, 1]);
});
