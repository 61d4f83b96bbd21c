import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, MINUTE, toIso } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { sendDueReminders } from "../notices/reminders.js";
import { CLUSTER_URL } from "./support/databases.js";
import { eventually } from "./support/eventually.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();
const runJob = () => sendDueReminders(server.services);
const remindersOf = async (person) =>
	(await person.list("/notices")).filter(({ details }) => details.wording !== "new_order");
const kinds = async (person) => (await remindersOf(person)).map(({ kind }) => kind).reverse();

async function shopWithDeadline(setAt, dueAt, zone = "UTC") {
	server.setTime(setAt);
	const shop = await openShop(server, { zone });
	const bao = await shop.hire("Bảo");
	const card = await shop.addCard({
		schedule: [{ stage_id: shop.cut.id, due_at: dueAt, holder_id: bao.id }],
	});
	return { ...shop, bao, card };
}

const DAYS_BEFORE = "2026-03-05T12:00:00Z";
const at = (time) => `2026-03-10T${time}:00.000Z`;

for (const [name, setAt, dueAt, expected, zone] of [
	[
		"18:00, set days before",
		DAYS_BEFORE,
		at("18:00"),
		{ due_morning: at("07:00"), due_6h: at("12:00") },
	],
	[
		"13:00, set days before",
		DAYS_BEFORE,
		at("13:00"),
		{ due_morning: at("07:00"), due_6h: at("07:00") },
	],
	[
		"09:00, set days before",
		DAYS_BEFORE,
		at("09:00"),
		{ due_6h: at("03:00"), due_morning: at("07:00") },
	],
	["06:00, set days before", DAYS_BEFORE, at("06:00"), { due_6h: at("00:00") }],
	["18:00, set at 09:00 that day", at("09:00"), at("18:00"), { due_6h: at("12:00") }],
	["set 5 h ahead, before the morning", at("04:00"), at("09:00"), { due_6h: at("04:00") }],
	["set in the past", at("04:00"), at("02:00"), { due_6h: at("04:00") }],
	[
		"18:00 in Los Angeles",
		DAYS_BEFORE,
		"2026-03-11T01:00:00Z",
		{ due_morning: at("14:00"), due_6h: at("19:00") },
		"America/Los_Angeles",
	],
]) {
	test(`reminders for a deadline: ${name}`, async () => {
		const { bao } = await shopWithDeadline(setAt, dueAt, zone);
		for (
			let hour = Math.max(Date.parse(setAt), Date.parse(at("00:00")) - 2 * HOUR);
			hour < Date.parse(dueAt) + 8 * HOUR;
		) {
			hour += HOUR;
			for (const instant of [hour - 1, hour]) {
				server.setTime(instant);
				await runJob();
			}
		}
		const notices = await remindersOf(bao);
		assert.equal(notices.length, Object.keys(expected).length);
		assert.deepEqual(
			Object.fromEntries(notices.map(({ kind, created_at }) => [kind, created_at])),
			expected,
		);
	});
}

test("a deadline in the past is worded as late", async () => {
	const { bao } = await shopWithDeadline(at("10:00"), at("09:00"));
	assert.equal((await bao.list("/notices"))[0].text, "Order #1 is late");
});

test("only a changed deadline reminds again", async () => {
	const { owner, bao, card, cut } = await shopWithDeadline(at("10:00"), at("15:00"));
	await owner.edit(card, {
		title: "Renamed",
		schedule: [{ stage_id: cut.id, due_at: "2026-03-10T16:00:00+01:00" }],
	});
	await runJob();
	assert.deepEqual(await kinds(bao), ["due_6h"]);
	await owner.edit(card, { schedule: [{ stage_id: cut.id, due_at: at("14:00") }] });
	assert.deepEqual(await kinds(bao), ["due_6h", "due_6h"]);
});

test("with no holder the assignees get it, with none the admins; a later stage waits for the move", async () => {
	server.setTime(at("10:00"));
	const { owner, board, cut, weld, paint, addCard, hire } = await openShop(server, { pro: true });
	const [an, bao, admin] = [
		await hire("An"),
		await hire("Bảo"),
		await hire("Ada", { role: "admin" }),
	];
	await owner.editBoard(board, {
		stages: [cut, { ...weld, assignee_ids: [an.id, bao.id] }, paint],
	});
	const card = await addCard({
		schedule: [cut, weld].map(({ id }) => ({ stage_id: id, due_at: at("12:00") })),
	});
	await runJob();
	const everyone = () => Promise.all([owner, admin, an, bao].map(kinds));
	assert.deepEqual(await everyone(), [["due_6h"], ["due_6h"], [], []]);
	await owner.move(card, cut, weld);
	assert.deepEqual(await everyone(), [["due_6h"], ["due_6h"], ["due_6h"], ["due_6h"]]);
});

for (const [name, end] of Object.entries({
	finished: ({ owner, card, cut }) => owner.move(card, cut, null),
	cancelled: ({ owner, card }) => owner.call(`POST /cards/${card.id}/cancel`),
	archived: ({ owner, board }) => owner.editBoard(board, { archived: true }),
})) {
	test(`an order that is ${name} never reminds`, async () => {
		const shop = await shopWithDeadline(DAYS_BEFORE, at("18:00"));
		await end(shop);
		assert.deepEqual(await shop.bao.list("/me/reminders"), []);
		server.setTime(at("13:00"));
		await runJob();
		assert.deepEqual(await kinds(shop.bao), []);
	});
}

test("jobs running side by side, or after a crash halfway, send each notice once", async () => {
	const { bao, cut, addCard } = await shopWithDeadline(DAYS_BEFORE, at("06:00"));
	for (let n = 1; n < 45; n++)
		await addCard({ schedule: [{ stage_id: cut.id, due_at: at("06:00"), holder_id: bao.id }] });
	server.setTime(at("00:00"));

	await server.sql(
		"create function crash() returns trigger language plpgsql as $$ begin raise 'crash'; end $$",
	);
	await server.sql(
		"create trigger crash before insert on notices for each row when (new.details ->> 'number' = '7') execute function crash()",
	);
	await assert.rejects(runJob, /crash/);
	await server.sql("drop function crash cascade");

	await Promise.all([runJob(), runJob(), runJob()]);
	const notices = await remindersOf(bao);
	assert.equal(notices.length, 45);
	assert.equal(new Set(notices.map(({ card_id }) => card_id)).size, 45);
});

test("reminders that a clock a year ahead used up come at their right times", async () => {
	const { bao } = await shopWithDeadline(DAYS_BEFORE, at("18:00"));

	for (const instant of [
		"2027-03-05T12:00:00Z",
		DAYS_BEFORE,
		at("07:00"),
		at("12:00"),
		at("11:59"),
	]) {
		server.setTime(instant);
		await runJob();
	}

	assert.deepEqual(
		(await remindersOf(bao)).map(({ kind, created_at }) => [kind, created_at]),
		[
			["due_6h", at("12:00")],
			["due_morning", at("07:00")],
		],
	);
});

test("a clock a year behind makes no reminder come twice", async () => {
	const { bao } = await shopWithDeadline(at("10:00"), at("15:00"));

	for (const instant of ["2025-03-10T10:00:00Z", at("10:05")]) {
		server.setTime(instant);
		await runJob();
	}

	assert.deepEqual(await kinds(bao), ["due_6h"]);
});

test(
	"the job takes no card while its workshop is being changed, so the two cannot deadlock",
	{ skip: !CLUSTER_URL },
	async () => {
		const { id, bao, card } = await shopWithDeadline(DAYS_BEFORE, at("06:00"));
		server.setTime(at("00:00"));
		let job;

		await server.services.database.operator.transaction(async (reordering) => {
			await reordering.json(sql`select app.lock_workshop(${id})`);
			job = runJob();
			await eventually(async () =>
				assert.ok(
					await server.sql(
						"select count(*) from pg_locks where locktype = 'advisory' and not granted and database = (select oid from pg_database where datname = current_database())",
					),
				),
			);
			await reordering.json(sql`select id from cards where id = ${card.id} for update nowait`);
		});

		await job;
		assert.deepEqual(await kinds(bao), ["due_6h"]);
	},
);

test("the job runs at start-up, and then on the clock's five minutes", async () => {
	const { bao } = await shopWithDeadline(DAYS_BEFORE, at("18:00"));
	server.setTime(at("08:00"));
	await server.restart();
	assert.deepEqual(await kinds(bao), ["due_morning"]);
	assert.equal(server.nextJobRun % (5 * MINUTE), 0);
});

test("a phone gets its user's coming reminders, without titles or muted kinds", async () => {
	const { owner, bao, card } = await shopWithDeadline(DAYS_BEFORE, at("18:00"));
	const reminder = { card_id: card.id, number: 1, due_at: at("18:00"), time_zone: "UTC" };
	const final = { ...reminder, kind: "due_6h", at: at("12:00") };
	assert.deepEqual(await bao.list("/me/reminders"), [
		{ ...reminder, kind: "due_morning", at: at("07:00") },
		final,
	]);
	assert.deepEqual(await owner.list("/me/reminders"), []);
	await bao.call("PATCH /me", { muted_kinds: ["due_morning"] });
	assert.deepEqual(await bao.list("/me/reminders"), [final]);
});

test("a muted kind still fills the inbox, where notices are counted and marked read", async () => {
	const { bao, cut, addCard } = await shopWithDeadline(at("10:00"), at("12:00"));
	await bao.call("PATCH /me", { muted_kinds: ["due_6h"] });
	const hears = await bao.listen();
	await addCard({
		schedule: [{ stage_id: cut.id, due_at: toIso(server.now() + HOUR), holder_id: bao.id }],
	});
	assert.equal((await hears.drain())[0].payload.push, false);

	const { items, unread } = await bao.call("GET /notices");
	assert.deepEqual([items.map(({ details }) => details.number), unread], [[2, 1], 2]);
	assert.equal((await bao.call("POST /notices/read", { ids: [items[0].id] })).unread, 1);
	assert.equal((await bao.call("POST /notices/read", {})).unread, 0);
});
