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
