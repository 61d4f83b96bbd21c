import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { fileForm } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";
import { readRows } from "./support/workbook.js";

process.env.TZ = "America/Los_Angeles";
const server = useServer();

test("hours: one row a stage, minutes summed first, inclusive days in workshop time, deleted stages named", async () => {
	server.setTime("2026-03-20T00:00:00Z");
	const { owner, board, cut, weld, paint, addCard } = await openShop(server, {
		zone: "Asia/Kathmandu",
	});
	const cards = [await addCard(), await addCard()];
	const log = (card, stage, minutes, endedAt) =>
		owner.call(`POST /cards/${card.id}/time-logs`, {
			id: randomUUID(),
			stage_id: stage.id,
			minutes,
			ended_at: endedAt,
		});
	for (const card of [...cards, cards[0]]) await log(card, cut, 20, "2026-03-10T00:00:00+05:45");
	await log(cards[1], weld, 90, "2026-03-11T23:59:59.999+05:45");
	await log(cards[1], weld, 600, "2026-03-12T00:00:00+05:45");
	await log(cards[1], cut, 600, "2026-03-09T23:59:59.999+05:45");
	await owner.editBoard(board, { stages: [cut, paint] });

	const exported = `GET /boards/${board.id}/exports/hours`;
	assert.deepEqual(await readRows(await owner.call(`${exported}?from=2026-03-10&to=2026-03-11`)), [
		["Stage", "Hours"],
		["Cut", 1],
		["Paint", 0],
		["Weld", 1.5],
	]);
	await owner.refused("400 invalid range_reversed", `${exported}?from=2026-03-11&to=2026-03-10`);
	await owner.refused("400 invalid not_a_date", `${exported}?from=2026-02-30`);
});

test("orders: numbers and dates are real cells in workshop time, and text is never a formula", async () => {
	server.setTime("2026-03-10T09:15:00Z");
	const fields = ["text", "number", "date", "choice", "file"].map((type) => ({
		label: type,
		type,
		options: ["Steel"],
	}));
	const { owner, board, weld, addCard } = await openShop(server, {
		zone: "Asia/Kathmandu",
		fields,
	});
	const [text, number, date, choice, file] = board.fields.map(({ id }) => id);
	const card = await addCard({
		title: '=HYPERLINK("x")',
		customer: "Đức <&> _x000A_ \u0007",
		customer_phone: "+49 030 1",
		values: { [text]: "@SUM(1)\nline", [number]: "2,5", [date]: "25/03/2026", [choice]: "STEEL" },
		schedule: [{ stage_id: weld.id, due_at: "2026-03-12T03:15:00Z" }],
	});
	await owner.edit(card, { holder_id: owner.id });
	await owner.call(
		`POST /cards/${card.id}/attachments?field_id=${file}`,
		fileForm("plan.pdf", "a"),
	);
	await owner.editBoard(board, { name: 'Sắt/thép: [a]*?"\n' + "x".repeat(50) });

	const reply = await owner.attempt(
		`GET /boards/${board.id}/exports/orders?from=2026-03-10&to=2026-03-10`,
	);
	const [header, row, ...more] = await readRows(reply.body);
	assert.deepEqual(more, []);
	assert.deepEqual(
		Object.fromEntries(
			header.map((title, n) => [title, row[n]]).filter(([, cell]) => cell !== undefined),
		),
		{
			Number: 1,
			Title: card.title,
			Customer: card.customer,
			Phone: "+49 030 1",
			Status: "Open",
			Stage: "Cut",
			Holder: "Olga Owner",
			Created: new Date("2026-03-10T15:00:00Z"),
			"Hours logged": 0,
			text: "@SUM(1)\nline",
			number: 2.5,
			date: new Date("2026-03-25T00:00:00Z"),
			choice: "Steel",
			file: "plan.pdf",
			"Weld due": new Date("2026-03-12T09:00:00Z"),
		},
	);
	assert.match(reply.headers.get("content-disposition"), /^attachment; .*\.xlsx$/);
	assert.equal(
		(await readRows(await owner.call(`GET /boards/${board.id}/exports/orders?from=2026-03-11`)))
			.length,
		1,
	);
});

test("orders: a board's orders from many slices of numbers come out whole and in order", async () => {
	const { id, owner, board, addCard, addBoard } = await openShop(server);
	const other = await addBoard();
	const numbers = [];
	for (const last of [0, 998, 999, 1_000, 4_000, 4_001]) {
		await server.sql("update workshops set last_card_number = $1 where id = $2", last, id);
		numbers.push((await addCard()).number);
	}
	await owner.call(`POST /boards/${other.id}/cards`, { title: "Elsewhere" });

	const [, ...rows] = await readRows(await owner.call(`GET /boards/${board.id}/exports/orders`));
	assert.deepEqual(numbers, [1, 999, 1_000, 1_001, 4_001, 4_002]);
	assert.deepEqual(
		rows.map(([number]) => number),
		numbers,
	);
});

const byHeading = ([header, ...rows]) =>
	rows.map((row) => Object.fromEntries(header.map((title, n) => [title, row[n]])));

const logTime = (person, card, stage, minutes, endedAt) =>
	person.call(`POST /cards/${card.id}/time-logs`, {
		id: randomUUID(),
		stage_id: stage.id,
		minutes,
		ended_at: endedAt,
	});

test("orders: the open ones are counted and listed, with promise, hold, Behind and hours", async () => {
	server.setTime("2026-03-09T08:00:00Z");
	const { owner, board, cut, paint, addCard } = await openShop(server);
	const missed = await addCard({
		reference: "00741",
		description: "Two\nlines",
		promised_at: "2026-03-10",
	});
	await addCard({ schedule: [{ stage_id: paint.id, due_at: "2026-03-10T08:00:00Z" }] });
	await addCard({ promised_at: "2026-04-10" });
	await owner.move(await addCard({ promised_at: "2026-03-10" }), cut, null);
	await owner.call(`POST /cards/${missed.id}/hold`, { reason: "No steel" });
	for (const minutes of [20, 70]) await logTime(owner, missed, cut, minutes);

	server.setTime("2026-03-12T08:00:00Z");
	const path = `GET /boards/${board.id}/exports/orders`;
	assert.deepEqual(await owner.call(`${path}/count?status=open`), { count: 3 });
	assert.deepEqual(await owner.call(`${path}/count?from=2026-03-09`), { count: 4 });

	const orders = byHeading(await readRows(await owner.call(`${path}?status=open`)));
	assert.deepEqual(
		orders.map((order) => order.Behind),
		["Promise missed", "Later deadline passed", undefined],
	);
	assert.deepEqual(
		["Job number", "Description", "Promised", "On hold", "Hours logged"].map(
			(key) => orders[0][key],
		),
		["00741", "Two\nlines", new Date("2026-03-10T17:00:00Z"), "No steel", 1.5],
	);
});

test("orders: what the table shows comes in its order, and boards share like columns", async () => {
	const fields = [{ label: "Size", type: "number" }];
	const { path, owner, board, addBoard } = await openShop(server, { fields });
	const repairs = await addBoard({ name: "Repairs", fields });
	const add = ({ id, fields: [size] }, title, customer, value) =>
		owner.call(`POST /boards/${id}/cards`, { title, customer, values: { [size.id]: value } });
	await add(board, "Pump", "Mill", 1);
	await add(repairs, "Gate", "Mill", 2);
	await add(repairs, "Door", "Farm", 3);

	const file = await owner.call(
		`GET ${path}/exports/orders?customer=mill&sort=title&direction=asc`,
	);
	assert.deepEqual(
		byHeading(await readRows(file)).map((order) => [order.Title, order.Board, order.Size]),
		[
			["Gate", "Repairs", 2],
			["Pump", "Orders", 1],
		],
	);
});

test("time: every entry of every board, by person and day, and by order, across a clock change", async () => {
	server.setTime("2026-04-01T08:00:00Z");
	const { path, owner, cut, addCard, addBoard, hire } = await openShop(server);
	const anna = await hire("Anna", { stages: [cut] });
	const gate = await addCard();
	const repairs = await addBoard({ name: "Repairs" });
	const pump = await owner.call(`POST /boards/${repairs.id}/cards`, { title: "Pump" });

	await logTime(owner, gate, cut, 600, "2026-03-28T23:59:59+01:00");
	await logTime(owner, pump, repairs.stages[1], 20, "2026-03-29T00:00:00+01:00");
	await logTime(anna, gate, cut, 45, "2026-03-29T12:00:00+02:00");
	await logTime(owner, gate, cut, 40, "2026-03-29T23:59:00+02:00");
	await logTime(owner, gate, cut, 5, "2026-03-30T00:30:00+02:00");
	await logTime(owner, gate, cut, 600, "2026-03-31T00:00:00+02:00");

	const file = await owner.call(`GET ${path}/exports/time?from=2026-03-29&to=2026-03-30`);
	const [sunday, monday] = [new Date("2026-03-29"), new Date("2026-03-30")];
	assert.deepEqual(
		byHeading(await readRows(file)).map((row) => [row.Day, row.Board, row.Stage, row.Minutes]),
		[
			[sunday, "Repairs", "Weld", 20],
			[sunday, "Orders", "Cut", 45],
			[sunday, "Orders", "Cut", 40],
			[monday, "Orders", "Cut", 5],
		],
	);
	assert.deepEqual(await readRows(file, 1), [
		["Person", "Day", "Hours"],
		["Anna", sunday, 0.75],
		["Olga Owner", sunday, 1],
		["Olga Owner", monday, 5 / 60],
	]);
	assert.deepEqual(
		byHeading(await readRows(file, 2)).map((row) => [row.Title, row.Hours]),
		[
			["Gate", 1.5],
			["Pump", 20 / 60],
		],
	);
});

test("pages are joined whole, for exports at once and after one that was abandoned", async () => {
	const { path, owner, cut, addCard } = await openShop(server);
	const entry = await logTime(owner, await addCard(), cut, 1);
	await server.sql(
		`insert into time_logs (
			id, workshop_id, card_id, card_number, stage_id, user_id, started_at, ended_at, minutes)
		select gen_random_uuid(), workshop_id, card_id, 1, stage_id, user_id, started_at, ended_at, n
		from time_logs, generate_series(2, 3000) n where id = $1`,
		entry.id,
	);

	const headers = { authorization: `Bearer ${owner.token}` };
	await (await fetch(`${server.url}${path}/exports/time`, { headers })).body.cancel();
	const files = await Promise.all([1, 2].map(() => owner.call(`GET ${path}/exports/time`)));

	for (const file of files) {
		const rows = byHeading(await readRows(file));
		assert.deepEqual(
			rows.map((row) => row.Minutes),
			Array.from({ length: 3_000 }, (_, n) => n + 1),
		);
		assert.ok(rows.every((row) => row.Day instanceof Date && row.Ended instanceof Date));
	}
});
