import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "../database/sql.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();
const operator = () => server.services.database.operator;

test("rows gives every row and column, also in a transaction and from a write", async () => {
	const query = sql`select n, n::text as text from generate_series(3, ${1}::int, -1) n -- a remark`;
	const expected = [3, 2, 1].map((n) => ({ n, text: String(n) }));
	assert.deepEqual(await operator().rows(query), expected);
	assert.deepEqual(await operator().transaction((tx) => tx.rows(query)), expected);

	assert.deepEqual(await operator().rows(sql`select 1 as n where false`), []);
	assert.deepEqual(
		await operator().rows(sql`insert into server_settings values ('a', 'b') returning value`),
		[{ value: "b" }],
	);
});

test("reading one value from more than one cell fails", async () => {
	for (const statement of [sql`select 1, 2`, sql`select null from generate_series(1, 2)`]) {
		await assert.rejects(operator().value(statement), /rows\(\), as it gives 2 cells/);
	}
	assert.equal(await operator().value(sql`select 1 where false`), null);
});

test("arrays, objects and dates arrive as they were sent", async () => {
	const texts = ['a "quote"', "back\\slash", "{a,b}", "NULL", "", null, " Đức\n"];
	const object = { texts };
	const date = new Date("2027-03-08T07:00:00.001Z");

	assert.deepEqual(
		await operator().rows(sql`
			select ${texts}::text[] as texts, ${object}::jsonb as object, ${[object]}::jsonb[] as objects,
				app.iso(${date}) as date`),
		[{ texts, object, objects: [object], date: date.toISOString() }],
	);
});

test("an order in tiny tables is still read by index, and a report may scan", async () => {
	const shop = await openShop(server);
	const schedule = [{ stage_id: shop.weld.id, due_at: "2040-01-01T10:00:00Z" }];
	const card = await shop.addCard({ schedule });
	await shop.owner.move(card, shop.cut, shop.weld);
	await operator().json(sql`analyze cards, stage_deadlines, stage_moves`);

	const scans = sql`
		select sum(seq_scan) from pg_stat_xact_user_tables
		where relname in ('cards', 'stage_deadlines', 'stage_moves')`;
	const scansBy = (scope, statement) =>
		scope.transaction(async (tx) => {
			const before = await tx.value(scans);
			await tx.json(statement);
			return (await tx.value(scans)) - before;
		});

	const owner = server.services.database.asUser(shop.owner.id);
	const reading = sql`select app.read_card(${card.id})`;
	assert.equal(await scansBy(owner, reading), 0);
	assert.equal(await scansBy(operator(), sql`select max(title) from cards`), 1);
});
