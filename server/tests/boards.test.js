import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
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

test("a preview counts the open orders that would lose a planned step or pass a stage by", async () => {
	const { owner, board, cut, weld, paint, addCard } = await openShop(server);
	const planned = { schedule: [{ stage_id: weld.id, due_at: "2030-01-01T00:00:00Z" }] };
	await addCard(planned);
	await addCard();
	await addCard({ ...planned, stage_id: paint.id });
	await owner.move(await addCard(planned), cut, null);

	async function effects(...stages) {
		const preview = await owner.call(`POST /boards/${board.id}/preview`, { version: 1, stages });
		return [preview.losing_a_step, preview.passing_a_stage, preview.repeating_a_stage];
	}

	assert.deepEqual(await effects(cut, paint), [1, 0, 0]);
	assert.deepEqual(await effects(weld, cut, paint), [0, 2, 0]);
	assert.deepEqual(await effects(cut, paint, weld), [0, 0, 1]);
	assert.deepEqual(await effects(cut, { name: "Grind" }, weld, paint), [0, 0, 0]);
	assert.equal((await owner.call(`GET /boards/${board.id}`)).version, 1);
});

test("a deleted stage's deadline and holder go into the order's history", async () => {
	const { owner, board, cut, weld, paint, addCard } = await openShop(server);
	const dueAt = "2030-01-01T00:00:00.000Z";
	const card = await addCard({
		schedule: [{ stage_id: weld.id, due_at: dueAt, holder_id: owner.id }],
	});

	const { cards } = await owner.editBoard(board, { stages: [cut, paint] });
	assert.deepEqual([cards[0].next_stage_id, cards[0].later], [paint.id, null]);

	const history = await owner.list(`/cards/${card.id}/history`);
	const dropped = (kind) => history.find((event) => event.kind === kind);
	assert.deepEqual(dropped("deadline").details, { stage_id: weld.id, from: dueAt, to: null });
	assert.equal(dropped("planned_holder").details.from, owner.id);
	assert.equal(dropped("deadline").by_user_id, owner.id);
});

test("usual hours stay until they are changed or cleared", async () => {
	const { owner, board, cut, weld } = await openShop(server);
	const save = async (...stages) =>
		(await owner.editBoard(board, { stages })).stages.map((stage) => stage.usual_hours);

	assert.deepEqual(await save({ ...cut, usual_hours: 1.5 }, { ...weld, usual_hours: 8 }), [1.5, 8]);
	assert.deepEqual(await save({ id: cut.id, name: "Saw" }, weld), [1.5, null]);
});
