import assert from "node:assert/strict";
import { test } from "node:test";
import { MINUTE } from "../../rules/time.js";
import { moveInput } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

test("the holder on entry is the planned one if active, else the only assignee, else nobody", async () => {
	const { owner, board, cut, weld, paint, addCard, hire } = await openShop(server, { pro: true });
	const [an, bao, chi] = [await hire("An"), await hire("Bảo"), await hire("Chi")];
	await owner.editBoard(board, {
		stages: [cut, { ...weld, assignee_ids: [bao.id] }, { ...paint, assignee_ids: [an.id, bao.id] }],
	});
	const card = await addCard({ schedule: [{ stage_id: weld.id, holder_id: chi.id }] });
	assert.deepEqual(card.holders_on_entry, { [cut.id]: null, [weld.id]: chi.id, [paint.id]: null });
	assert.equal((await owner.move(card, cut, weld)).holder_id, chi.id);
	assert.equal((await owner.move(card, weld, paint)).holder_id, null);
	await owner.call(`DELETE /members/${chi.membership.id}`);
	assert.equal((await owner.move(card, paint, weld)).holder_id, bao.id);
});

test("two people pressing Next at once make one move, and the other hears that it is stale", async () => {
	const { owner, cut, weld, addCard, hire } = await openShop(server);
	const cutters = [await hire("An", { stages: [cut] }), await hire("Bảo", { stages: [cut] })];
	const card = await addCard();
	const replies = await Promise.all(
		cutters.map((cutter) => cutter.attempt(`POST /cards/${card.id}/moves`, moveInput(cut, weld))),
	);
	assert.deepEqual(replies.map(({ body }) => body.code ?? "moved").sort(), ["moved", "stale"]);
	assert.deepEqual(
		(await owner.call(`GET /cards/${card.id}`)).moves.map(({ kind }) => kind),
		["create", "move"],
	);
});

test("a move out of sight succeeds, says where and to whom, and repeats as its first result", async () => {
	const { board, cut, weld, addCard, hire } = await openShop(server);
	const [an, bao] = [await hire("An", { stages: [cut] }), await hire("Bảo", { stages: [weld] })];
	const card = await addCard({ schedule: [{ stage_id: weld.id, holder_id: bao.id }] });
	const [anHears, baoHears] = await Promise.all(
		[an, bao].map((person) => person.listen({ workshop_id: board.workshop_id })),
	);

	const input = moveInput(cut, weld);
	const move = await an.call(`POST /cards/${card.id}/moves`, input);
	assert.deepEqual([move.to_stage_id, move.holder_id, move.card], [weld.id, bao.id, null]);
	assert.deepEqual(await an.call(`POST /cards/${card.id}/moves`, input), move);
	assert.deepEqual((await an.call(`GET /boards/${board.id}`)).cards, []);

	assert.deepEqual(await anHears.drain(), [{ name: "card.moved", payload: { card_id: card.id } }]);
	const [moved, notice] = await baoHears.drain();
	assert.deepEqual([moved.name, moved.payload.card.stage_id], ["card.moved", weld.id]);
	assert.deepEqual([notice.payload.text, notice.payload.push], ["Order #1 moved to Weld", true]);
});

test("a move notifies the new holder and the stage's assignees once each, but not the mover", async () => {
	const { owner, board, cut, weld, paint, addCard, hire } = await openShop(server);
	const [an, bao] = [await hire("An"), await hire("Bảo")];
	await owner.editBoard(board, {
		stages: [cut, { ...weld, assignee_ids: [an.id, bao.id, owner.id] }, paint],
	});
	await owner.move(
		await addCard({ schedule: [{ stage_id: weld.id, holder_id: an.id }] }),
		cut,
		weld,
	);
	const inboxes = await Promise.all([an, bao, owner].map((person) => person.list("/notices")));
	assert.deepEqual(
		inboxes.map((notices) => notices.map(({ kind }) => kind)),
		[["stage_change"], ["stage_change"], []],
	);
});

test("the mover can undo for 5 minutes, until the card moves again", async () => {
	server.setTime("2026-03-01T10:00:00Z");
	const { owner, cut, weld, paint, addCard, hire } = await openShop(server);
	const an = await hire("An");
	const card = await owner.edit(await addCard(), { holder_id: an.id });
	const undo = (move) => `POST /cards/${card.id}/moves/${move.id}/undo`;

	const first = await an.move(card, cut, weld);
	await owner.refused("403 no_access not_yours", undo(first));
	server.advance(5 * MINUTE);
	const undone = await an.call(undo(first));
	assert.deepEqual([undone.card.stage_id, undone.card.holder_id], [cut.id, an.id]);
	assert.deepEqual(await an.call(undo(first)), undone);

	const second = await an.move(card, cut, weld);
	const third = await owner.move(card, weld, paint);
	await an.refused("409 conflict undo_expired", undo(second));
	server.advance(5 * MINUTE + 1);
	await owner.refused("409 conflict undo_expired", undo(third));
});

test("past the last stage a card is done; admins cancel, and reopen where they pick", async () => {
	const { owner, board, cut, weld, paint, addCard, hire } = await openShop(server);
	const an = await hire("An", { stages: [cut, paint] });
	const card = await addCard({ stage_id: paint.id });

	const done = await an.move(card, paint, null);
	assert.deepEqual([done.to_stage_id, done.card.status], [null, "done"]);
	assert.deepEqual(
		(await an.list(`/boards/${board.id}/finished`)).map(({ id }) => id),
		[card.id],
	);
	await an.refused(
		"409 stale moved_meanwhile",
		`POST /cards/${card.id}/moves`,
		moveInput(paint, cut),
	);
	await an.refused("403 no_access admins_only", `POST /cards/${card.id}/reopen`, {
		stage_id: cut.id,
	});

	assert.equal(
		(await owner.call(`POST /cards/${card.id}/reopen`, { stage_id: weld.id })).card.stage_id,
		weld.id,
	);
	assert.equal((await owner.call(`POST /cards/${card.id}/cancel`)).card.status, "cancelled");
	const { moves } = await owner.call(`GET /cards/${card.id}`);
	assert.deepEqual(
		moves.map(({ kind }) => kind),
		["create", "move", "reopen", "cancel"],
	);
});

test("a card never lands in a stage that is being deleted", async () => {
	const { owner, addBoard } = await openShop(server, { pro: true });
	for (let round = 0; round < 8; round++) {
		const board = await addBoard();
		const [cut, weld, paint] = board.stages;
		const card = await owner.call(`POST /boards/${board.id}/cards`, { title: "Gate" });
		const replies = await Promise.all([
			owner.attempt(`PATCH /boards/${board.id}`, { version: 1, stages: [cut, paint] }),
			owner.attempt(`POST /cards/${card.id}/moves`, moveInput(cut, weld)),
		]);
		assert.equal(replies.filter(({ status }) => status === 200).length, 1);
	}
});
