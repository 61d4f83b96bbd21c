import assert from "node:assert/strict";
import { test } from "node:test";
import { stageRecords } from "../../rules/history.js";
import { HOUR, toIso } from "../../rules/time.js";
import { catchUp } from "../cards/catch-up.js";
import { moveInput } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const NOW = "2031-03-11T08:00:00.000Z";
const inHours = (hours) => toIso(Date.parse(NOW) + hours * HOUR);
const historyOf = (person, card) => person.list(`/cards/${card.id}/history`);

function openAtNow(options) {
	server.setTime(NOW);
	return openShop(server, options);
}

test("history holds each change with who, when, and the old and new value", async () => {
	const { owner, cut, weld, paint, addCard, hire } = await openAtNow();
	const an = await hire("An", { stages: [cut, weld] });
	const card = await addCard({ schedule: [{ stage_id: cut.id, due_at: inHours(30) }] });

	await an.edit(card, { title: "Renamed, which is no event" });
	await an.edit(card, { schedule: [{ stage_id: cut.id, due_at: inHours(40) }] });
	await an.edit(card, { holder_id: an.id });
	await an.edit(card, { skipped_stage_ids: [paint.id], rush: true });
	await an.edit(card, { promised_at: inHours(50), replan: false });
	await an.call(`POST /cards/${card.id}/hold`, { reason: "Steel" });
	await an.call(`DELETE /cards/${card.id}/hold`);
	server.advance(HOUR);
	const move = await an.move(card, cut, weld);

	const [moved, ...earlier] = await historyOf(owner, card);
	assert.deepEqual(moved, {
		kind: "move",
		by_user_id: an.id,
		at: inHours(1),
		details: {
			move_id: move.id,
			from_stage_id: cut.id,
			to_stage_id: weld.id,
			holder_id: null,
			due_at: inHours(40),
			backwards: false,
			reason: null,
		},
	});
	assert.equal(earlier.pop().kind, "create");
	assert.deepEqual(
		earlier.reverse().map(({ kind, details }) => [kind, details.from, details.to]),
		[
			["deadline", inHours(30), inHours(40)],
			["holder", null, an.id],
			["route", [], [paint.id]],
			["rush", false, true],
			["promise", null, inHours(50)],
			["hold", null, "Steel"],
			["hold", "Steel", null],
		],
	);
});

test("an order that is 3 h late, postponed and handed on has missed its stage", async () => {
	const { owner, board, cut, weld, addCard } = await openAtNow();
	const card = await addCard({ schedule: [{ stage_id: cut.id, due_at: inHours(-3) }] });

	await owner.call(`POST /cards/${card.id}/postponements`, {
		steps: [{ stage_id: cut.id, from: inHours(-3), to: inHours(21) }],
	});
	await owner.move(card, cut, weld);

	assert.deepEqual(stageRecords(await historyOf(owner, card), board.stages)[cut.id], {
		isDone: true,
		outcome: "missed",
	});
});

test("a postponement happens once, whoever repeats it, and not over another change", async () => {
	const { owner, cut, addCard, hire } = await openAtNow();
	const an = await hire("An", { stages: [cut] });
	const card = await addCard({ schedule: [{ stage_id: cut.id, due_at: inHours(30) }] });
	const route = `POST /cards/${card.id}/postponements`;
	const to = (hours) => ({ steps: [{ stage_id: cut.id, from: inHours(30), to: inHours(hours) }] });

	const replies = await Promise.all([owner, an, an].map((person) => person.call(route, to(54))));
	assert.deepEqual(new Set(replies.map(({ due_at }) => due_at)), new Set([inHours(54)]));
	await an.refused("409 stale deadlines_changed", route, to(31));

	assert.deepEqual(
		(await historyOf(owner, card)).map(({ kind }) => kind),
		["deadline", "create"],
	);
});

test("moves that have no event, as 1.0.0 stored them, get theirs once", async () => {
	const { id, owner, cut, weld, addCard } = await openAtNow();
	const card = await addCard({ schedule: [{ stage_id: cut.id, due_at: inHours(30) }] });
	await owner.move(card, cut, weld);
	await owner.move(card, weld, cut);
	const recorded = await historyOf(owner, card);

	await server.sql("delete from card_events where card_id = $1", card.id);
	for (const _round of [1, 2]) await catchUp(server.services.database.operator, id);

	assert.deepEqual(await historyOf(owner, card), recorded);
	assert.equal(recorded[0].details.backwards, true);
});

test("a move backwards is rework until the next move, and an undo puts that back", async () => {
	const { owner, cut, weld, addCard, hire } = await openAtNow();
	const an = await hire("An");
	const card = await addCard({
		stage_id: weld.id,
		schedule: [{ stage_id: cut.id, holder_id: an.id }],
	});

	const back = await owner.call(`POST /cards/${card.id}/moves`, {
		...moveInput(weld, cut),
		reason: "2 mm short",
	});
	assert.deepEqual(back.card.rework, { reason: "2 mm short" });
	assert.equal((await an.list("/notices"))[0].text, "Order #1 was sent back to Cut: 2 mm short");

	const onward = await owner.move(card, cut, weld);
	assert.equal(onward.card.rework, null);

	const undone = await owner.call(`POST /cards/${card.id}/moves/${onward.id}/undo`);
	assert.deepEqual(undone.card.rework, { reason: "2 mm short" });
});
