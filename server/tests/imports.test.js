import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY } from "../../rules/time.js";
import { ask, customerAt, linkFor } from "./support/customers.js";
import { importing } from "./support/imports.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const rowsOf = (count) =>
	`Job no.,Part,Size\n${Array.from({ length: count }, (_, n) => `J${n},Door,${n}`).join("\n")}`;

async function openImportingShop(options) {
	server.setTime("2027-03-08T06:00:00Z");
	const shop = await openShop(server, options);

	return {
		...shop,
		run: (bytes, query) => shop.owner.call(...importing(shop.board, bytes, query)),
		read: (person = shop.owner) => person.call(`GET /boards/${shop.board.id}`),
	};
}

test("orders arrive planned and held, with their history, and each person gets one notice", async () => {
	const { owner, cut, weld, hire, run, read } = await openImportingShop();
	const bao = await hire("Bảo Trần", { stages: [weld] });
	const listener = await bao.listen({ workshop_id: bao.membership.workshop_id });

	const file = `Part,Due,Stage,Holder,Price,Size
Door,2027-03-12,Cut,bao tran,900,2
Frame,2027-03-01,weld,@bao,80,3
Bench,,,,,`;
	assert.equal((await run(file, { dry_run: true })).created, 0);
	assert.deepEqual((await read()).fields, []);
	assert.equal((await run(file, { admins_only: ["Price"] })).created, 3);

	const { cards, fields } = await read();
	const [door, frame, bench] = cards.sort((a, b) => a.number - b.number);
	assert.deepEqual(
		[door, frame, bench].map((card) => [card.number, card.stage_id, card.holder_id, card.due_at]),
		[
			[1, cut.id, bao.id, "2027-03-09T13:00:00.000Z"],
			[2, weld.id, bao.id, null],
			[3, cut.id, null, null],
		],
	);

	const [price, size] = fields;
	const valuesFor = async (person) => (await person.call(`GET /cards/${door.id}`)).values;
	assert.deepEqual(await valuesFor(owner), { [price.id]: 900, [size.id]: 2 });
	assert.deepEqual(await valuesFor(bao), { [size.id]: 2 });

	const history = await owner.list(`/cards/${door.id}/history`);
	assert.deepEqual(history.map(({ kind }) => kind).sort(), ["create", "promise"]);

	await server.restart();
	assert.deepEqual(
		(await bao.list("/notices")).map(({ text }) => text),
		["2 orders have come to you: #1, #2"],
	);
	assert.deepEqual(await owner.list("/notices"), []);
	assert.ok((await listener.drain()).some(({ name }) => name === "import.changed"));
});

test("with problems nothing is imported, unless their rows are left out", async () => {
	const { owner, board, run, read } = await openImportingShop();
	const file = "Part,Stage,Size\nDoor,Cut,1\nFrame,Sanding,2";

	const refusal = await owner.refused("400 invalid import_problems", ...importing(board, file));
	assert.match(refusal.message, /Row 3, Stage: The board has no stage/);
	assert.equal(refusal.problems.length, 1);
	assert.deepEqual([(await read()).cards, (await read()).fields], [[], []]);

	const { created, skipped } = await run(file, { skip_problems: true });
	assert.deepEqual([created, skipped], [1, [{ row: 3, reason: "problem" }]]);
});

test("a job number on the board is skipped, also for imports at once, and a repeat adds nothing", async () => {
	const { run, read, addCard } = await openImportingShop();
	await addCard({ reference: "j1" });

	const outcomes = await Promise.all([run(rowsOf(150)), run(rowsOf(150))]);
	assert.deepEqual(outcomes.map(({ created }) => created).sort(), [0, 149]);

	const id = randomUUID();
	for (let tries = 0; tries < 2; tries++)
		assert.equal((await run("Part\nDoor", { id })).created, 1);

	const { cards, fields } = await read();
	assert.deepEqual([cards.length, fields.length], [151, 1]);
});

test("an undo removes the orders that nobody has touched, once", async () => {
	const { owner, board, cut, weld, run, read } = await openImportingShop();
	const { id } = await run(rowsOf(120));
	const [moved, edited, discussed, timed] = (await read()).cards;
	await owner.move(moved, cut, weld);
	await owner.edit(edited, { title: "Hatch" });
	await owner.comment(discussed, "Oak");
	await owner.call(`POST /cards/${timed.id}/timer`, {});

	const [listed] = await owner.list(`/boards/${board.id}/imports`);
	assert.deepEqual([listed.id, listed.state, listed.created], [id, "done", 120]);

	for (let tries = 0; tries < 2; tries++) {
		assert.deepEqual(await owner.call(`DELETE /imports/${id}`), { removed: 116 });
	}
	const { cards, fields } = await read();
	assert.deepEqual(
		cards.map((card) => card.id).sort(),
		[moved, edited, discussed, timed].map((card) => card.id).sort(),
	);
	assert.equal(fields.length, 1);
	assert.deepEqual(await owner.list(`/boards/${board.id}/imports`), []);
});

test("an undo keeps an order whose customer was asked something", async () => {
	const { owner, run, read } = await openImportingShop();
	const { id } = await run(rowsOf(2));
	const [card] = (await read()).cards;
	await ask(owner, card);
	await owner.call(`DELETE /cards/${card.id}/customer-link`);

	assert.deepEqual(await owner.call(`DELETE /imports/${id}`), { removed: 1 });
});

test("the customer of an order imported halfway is not told that steps were left out", async () => {
	const { owner, run, read } = await openImportingShop();
	await run("Part,Stage\nDoor,Paint");
	const { url } = await linkFor(owner, (await read()).cards[0]);

	const { html } = await customerAt(url).open();
	assert.deepEqual(html.match(/earlier step|left out/g), ["earlier step", "earlier step"]);
});

test("an undo of everything takes the new fields and the notices too", async () => {
	const { owner, hire, run, read } = await openImportingShop();
	const an = await hire("An");
	const { id } = await run("Part,Holder,Size\nDoor,An,1\nFrame,An,2");
	assert.equal((await an.list("/notices")).length, 1);

	await owner.call(`DELETE /imports/${id}`);
	const { cards, fields } = await read();
	assert.deepEqual([cards, fields, await an.list("/notices")], [[], [], []]);
});

test("an import that fails midway, or is cut short, leaves nothing", async (t) => {
	const { owner, board, read, run } = await openImportingShop();
	const isEmpty = async () => {
		const { cards, fields } = await read();
		assert.deepEqual([cards.length, fields.length], [0, 0]);
	};

	await server.sql("alter table cards add constraint fault check (reference <> 'J130') not valid");
	t.mock.method(server.services.log, "error", () => {});
	assert.equal((await owner.attempt(...importing(board, rowsOf(150)))).status, 500);
	await server.sql("alter table cards drop constraint fault");
	await isEmpty();

	const { id } = await run(rowsOf(150));
	await server.sql(
		"update imports set state = 'running', active_at = now() - interval '2 minutes' where id = $1",
		id,
	);
	await server.restart();
	await isEmpty();
});

test("an ended plan and an archived board refuse an import", async () => {
	const { owner, board, addBoard } = await openImportingShop();
	const archived = await owner.editBoard(await addBoard(), { archived: true });
	await owner.refused("409 conflict board_archived", ...importing(archived, rowsOf(1)));

	await server.sql("update workshops set trial_ends_at = $1", new Date(server.now() - DAY));
	await owner.refused("402 plan_limit plan_expired", ...importing(board, rowsOf(1)));
});

test("the order export imports again, without its finished orders", async () => {
	const fields = ["text", "number", "date", "choice", "file"].map((type) => ({
		label: type === "text" ? "Description" : type,
		type,
		options: ["Steel"],
	}));
	const { owner, board, cut, weld, paint, addCard, addBoard } = await openImportingShop({ fields });
	const { id } = await addCard({
		title: "=Gate <&> _x000A_",
		customer: "Đức",
		customer_phone: "030 555",
		customer_note: "Next week",
		reference: "007",
		description: "Two\nlines",
		promised_at: "2027-03-19T09:30:00Z",
		rush: true,
		skipped_stage_ids: [weld.id],
		schedule: [{ stage_id: cut.id, holder_id: owner.id }],
		values: Object.fromEntries(
			["0042", 1.234, "2027-03-04", "Steel"].map((value, n) => [board.fields[n].id, value]),
		),
	});
	await owner.call(`POST /cards/${id}/hold`, { reason: "No steel" });
	await owner.move(await addCard({ stage_id: paint.id }), paint, null);

	const copy = await addBoard({ fields });
	const exported = await owner.call(`GET /boards/${board.id}/exports/orders`);
	const { skipped } = await owner.call(...importing(copy, exported));
	assert.deepEqual(skipped, [{ row: 3, reason: "finished" }]);

	async function contentOf(cardId) {
		const card = await owner.call(`GET /cards/${cardId}`);
		const same = "title customer customer_phone customer_note reference description promised_at";
		return [
			...`${same} holder_id due_at rush`.split(" ").map((key) => card[key]),
			card.hold.reason,
			card.board.fields.map((field) => [field.label, card.values[field.id]]),
			card.schedule.map((step) => step.due_at),
		];
	}
	const [imported] = (await owner.call(`GET /boards/${copy.id}`)).cards;
	assert.deepEqual(await contentOf(imported.id), await contentOf(id));
	assert.equal(imported.next_stage_id, copy.stages[2].id);
});
