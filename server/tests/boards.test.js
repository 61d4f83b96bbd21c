import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY } from "../../rules/time.js";
import { clearExpired } from "../jobs.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();
const names = (items) => items.map(({ name }) => name);
const stagesNamed = (...stages) => stages.map((name) => ({ name }));

test("stage names are trimmed, composed, bounded and unique ignoring case", async () => {
	const { owner, path, addBoard } = await openShop(server);
	const board = await addBoard({ stages: stagesNamed("  Ha\u0300n ", "🔧".repeat(40)) });
	assert.deepEqual(names(board.stages), ["Hàn", "🔧".repeat(40)]);

	const refuse = (reason, stages) =>
		owner.refused(`400 invalid ${reason}`, `POST ${path}/boards`, { name: "B", stages });
	assert.equal(
		(await refuse("duplicate_name", stagesNamed("Hàn", "HA\u0300N "))).field,
		"stages.1.name",
	);
	await refuse("too_long", stagesNamed("x".repeat(41)));
	await refuse("required", stagesNamed("  "));
	await refuse("required", []);
	await refuse("too_many_items", stagesNamed(...Array.from({ length: 31 }, (_, n) => `S${n}`)));
});

test("two stages swap names in one save, and cards stay where they are", async () => {
	const { owner, board, cut, weld, paint, addCard } = await openShop(server);
	await addCard();
	const saved = await owner.editBoard(board, {
		stages: [{ ...cut, name: "Weld" }, { ...weld, name: "Cut" }, paint],
	});
	assert.deepEqual(names(saved.stages), ["Weld", "Cut", "Paint"]);
	assert.equal(saved.cards[0].stage_id, cut.id);
});

test("a stale save is refused, and a repeated id creates one board", async () => {
	const { owner, board, path, addBoard } = await openShop(server);
	await owner.editBoard(board, { name: "New" });
	await owner.refused("409 stale changed_meanwhile", `PATCH /boards/${board.id}`, {
		version: 1,
		name: "Old",
	});
	const id = randomUUID();
	await Promise.all([addBoard({ id }), addBoard({ id })]);
	assert.deepEqual(names(await owner.list(`${path}/boards`)), ["New", "Orders"]);
});

test("a stage with open cards, or the only stage, cannot be deleted; a deleted one keeps its name", async () => {
	const { owner, board, cut, weld, paint, addCard } = await openShop(server);
	const cards = [await addCard(), await addCard()];
	const patch = `PATCH /boards/${board.id}`;
	const refusal = await owner.refused("409 conflict stage_has_cards", patch, {
		version: 1,
		stages: [weld, paint],
	});
	assert.equal(refusal.count, 2);
	await owner.refused("409 conflict last_stage", patch, { version: 1, stages: [] });

	await owner.move(cards[0], cut, weld);
	await owner.move(cards[1], cut, null);
	const saved = await owner.editBoard(board, { stages: [weld, paint] });
	assert.deepEqual(saved.deleted_stages, [{ id: cut.id, name: "Cut" }]);
	await owner.refused("400 invalid unknown_stage", `POST /cards/${cards[1].id}/reopen`, {
		stage_id: cut.id,
	});
});

test("naming a default assignee gives access, and taking the access away ends both", async () => {
	const { owner, board, cut, weld, paint, addCard, hire } = await openShop(server);
	const bao = await hire("Bảo");
	await bao.refused("403 no_access board_hidden", `GET /boards/${board.id}`);
	await owner.editBoard(board, { stages: [{ ...cut, assignee_ids: [bao.id] }, weld, paint] });
	assert.equal((await addCard()).holder_id, bao.id);
	assert.equal((await bao.call(`GET /boards/${board.id}`)).cards.length, 1);

	await owner.call(`PATCH /members/${bao.membership.id}`, { stage_ids: [] });
	assert.equal((await addCard()).holder_id, null);
});

test("an archived board is read-only and counts nowhere", async () => {
	const { owner, board, path, cut, weld, addCard, plan } = await openShop(server);
	const card = await addCard({ schedule: [{ stage_id: cut.id, due_at: "2020-01-01T00:00:00Z" }] });
	await owner.editBoard(board, { archived: true });

	assert.deepEqual(await owner.list(`${path}/boards`), []);
	assert.deepEqual(await owner.list(`${path}/open-cards`), []);
	assert.equal((await owner.list(`${path}/boards?include_archived=true`))[0].overdue_count, 0);
	assert.equal((await plan()).boards.used, 0);
	assert.equal((await owner.call(`GET /boards/${board.id}`)).cards.length, 1);
	for (const [call, input] of [
		[`PATCH /boards/${board.id}`, { version: 2, name: "X" }],
		[`POST /boards/${board.id}/cards`, { title: "X" }],
		[`PATCH /cards/${card.id}`, { version: 1, title: "X" }],
		[
			`POST /cards/${card.id}/moves`,
			{ id: randomUUID(), from_stage_id: cut.id, to_stage_id: weld.id },
		],
		[`POST /cards/${card.id}/comments`, { id: randomUUID(), body: "X" }],
		[`POST /cards/${card.id}/timer`, {}],
	]) {
		await owner.refused("409 conflict board_archived", call, input);
	}
});

test("a change of type says how many values it would clear, and guesses none", async () => {
	const { owner, board, addCard } = await openShop(server, {
		fields: [{ label: "Size", type: "text" }],
	});
	const [size] = board.fields;
	const typed = ["12", "2,5", "1,234", "big", "big"];
	const cards = await Promise.all(typed.map((value) => addCard({ values: { [size.id]: value } })));
	const values = () =>
		Promise.all(
			cards.map(async ({ id }) => (await owner.call(`GET /cards/${id}`)).values[size.id]),
		);

	const change = { version: 1, fields: [{ ...size, type: "number" }] };
	assert.equal(
		(await owner.refused("409 conflict values_cleared", `PATCH /boards/${board.id}`, change)).count,
		3,
	);
	assert.deepEqual(await values(), typed);
	await owner.editBoard(board, { ...change, clear_values: true });
	assert.deepEqual(await values(), [12, 2.5, undefined, undefined, undefined]);
	await owner.editBoard(board, { fields: [size] });
	assert.deepEqual(await values(), ["12", "2.5", undefined, undefined, undefined]);
});

test("a deleted field comes back with its values for 30 days, and is then removed", async () => {
	server.setTime("2026-03-01T00:00:00Z");
	const { owner, board, addCard } = await openShop(server, {
		fields: [{ label: "Colour", type: "text" }],
	});
	const [colour] = board.fields;
	const card = await addCard({ values: { [colour.id]: "RAL 5010" } });

	await owner.editBoard(board, { fields: [] });
	assert.deepEqual((await owner.edit(card, { title: "Edited meanwhile" })).values, {});
	server.advance(30 * DAY - 1);
	await clearExpired(server.services);
	await owner.editBoard(board, { fields: [colour] });
	assert.deepEqual((await owner.call(`GET /cards/${card.id}`)).values, { [colour.id]: "RAL 5010" });

	const { version } = await owner.editBoard(board, { fields: [] });
	server.advance(30 * DAY);
	await clearExpired(server.services);
	assert.deepEqual(await server.sql('select "values" from cards where id = $1', card.id), {});
	await owner.refused("400 invalid unknown_field", `PATCH /boards/${board.id}`, {
		version,
		fields: [colour],
	});
});

test("a newly required field blocks new cards only, and a required file blocks nothing", async () => {
	const { owner, board, cut, weld, addCard } = await openShop(server);
	const old = await addCard();
	const { fields } = await owner.editBoard(board, {
		fields: [
			{ label: "Quantity", type: "number", required: true },
			{ label: "Drawing", type: "file", required: true },
		],
	});
	await owner.move(old, cut, weld);
	await owner.edit(old, { title: "Still editable" });
	const refusal = await owner.refused("400 invalid required", `POST /boards/${board.id}/cards`, {
		title: "New",
	});
	assert.equal(refusal.label, "Quantity");
	assert.deepEqual((await addCard({ values: { [fields[0].id]: "0" } })).values, {
		[fields[0].id]: 0,
	});
});
