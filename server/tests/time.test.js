import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { HOUR, MINUTE, toIso } from "../../rules/time.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();
const logged = async (person, card) =>
	(await person.list(`/cards/${card.id}/time-logs`)).map(({ stage_id, minutes, ended_at }) => [
		stage_id,
		ended_at ? minutes : "running",
	]);

async function shopWithTimer() {
	server.setTime("2026-03-01T08:00:00Z");
	const shop = await openShop(server);
	const an = await shop.hire("An", { stages: [shop.cut] });
	const card = await shop.addCard();
	return { ...shop, an, card, timer: await an.call(`POST /cards/${card.id}/timer`, {}) };
}

for (const [name, end] of Object.entries({
	stopping: ({ an, card }) => an.call(`DELETE /cards/${card.id}/timer`),
	"a colleague's move": ({ owner, card, cut, weld }) => owner.move(card, cut, weld),
	"a hold": ({ owner, card }) => owner.call(`POST /cards/${card.id}/hold`, { reason: "No steel" }),
	cancelling: ({ owner, card }) => owner.call(`POST /cards/${card.id}/cancel`),
	archiving: ({ owner, board }) => owner.editBoard(board, { archived: true }),
	"losing access": ({ owner, an }) =>
		owner.call(`PATCH /members/${an.membership.id}`, { stage_ids: [] }),
	"starting another": async ({ an, addCard }) =>
		an.call(`POST /cards/${(await addCard()).id}/timer`, {}),
})) {
	test(`${name} closes a timer, rounded up and logged to its stage`, async () => {
		const shop = await shopWithTimer();
		server.advance(10 * MINUTE + 1);
		await end(shop);
		assert.deepEqual(await logged(shop.owner, shop.card), [[shop.cut.id, 11]]);
	});
}

test("a user has one running timer, however they race", async () => {
	const { an, addCard } = await shopWithTimer();
	const cards = await Promise.all([1, 2, 3, 4].map(() => addCard()));
	await Promise.all(cards.map(({ id }) => an.call(`POST /cards/${id}/timer`, {})));
	assert.equal(
		await server.sql(
			"select count(*) from time_logs where user_id = $1 and ended_at is null",
			an.id,
		),
		1,
	);
});

test("a stop that waited in a queue counts from when it was pressed", async () => {
	const { owner, an, card, cut, weld, timer } = await shopWithTimer();
	const pressed = toIso(server.now() + 20 * MINUTE);
	server.advance(3 * HOUR);
	await owner.move(card, cut, weld);
	await an.call(`DELETE /cards/${card.id}/timer?entry_id=${timer.id}&ended_at=${pressed}`);
	assert.deepEqual(await logged(owner, card), [[cut.id, 20]]);
});

test("an entry over 12 h is flagged, and its author or an admin corrects it", async () => {
	const { owner, an, card, cut, hire } = await shopWithTimer();
	const bao = await hire("Bảo", { stages: [cut] });
	server.advance(12 * HOUR + 1);
	const entry = await an.call(`DELETE /cards/${card.id}/timer`);
	assert.equal(entry.flagged, true);
	await bao.refused("403 no_access not_yours", `PATCH /time-logs/${entry.id}`, { minutes: 1 });
	assert.equal((await an.call(`PATCH /time-logs/${entry.id}`, { minutes: 720 })).flagged, false);
	assert.equal((await owner.call(`PATCH /time-logs/${entry.id}`, { minutes: 90 })).minutes, 90);
});

test("hours are never stranded once a card has moved out of sight", async () => {
	const { owner, an, card, path, cut, weld } = await shopWithTimer();
	await owner.move(card, cut, weld);
	await owner.call(`POST /cards/${card.id}/time-logs`, {
		id: randomUUID(),
		stage_id: weld.id,
		minutes: 5,
	});
	const post = `POST /cards/${card.id}/time-logs`;
	const queued = { id: randomUUID(), stage_id: cut.id, minutes: 90 };
	await Promise.all([an.call(post, queued), an.call(post, queued)]);
	await an.refused("403 no_access card_hidden", post, {
		...queued,
		id: randomUUID(),
		stage_id: weld.id,
	});

	await an.call(`PATCH /time-logs/${queued.id}`, { minutes: 75 });
	assert.deepEqual(await logged(an, card), [
		[cut.id, 75],
		[cut.id, 1],
	]);
	const [latest] = await an.list(`${path}/my-time-logs`);
	assert.deepEqual([latest.card_number, latest.title], [1, null]);
});

test("a corrected timer keeps its start, and corrected hours keep their end", async () => {
	server.setTime("2026-03-31T12:00:00Z");
	const { owner, cut, addCard } = await openShop(server);
	const card = await addCard();
	const timer = await owner.call(`POST /cards/${card.id}/timer`);
	server.setTime("2026-04-01T08:00:00Z");
	await owner.call(`DELETE /cards/${card.id}/timer`);
	const typed = await owner.call(`POST /cards/${card.id}/time-logs`, {
		id: randomUUID(),
		stage_id: cut.id,
		minutes: 1_200,
	});

	const correct = async ({ id }) => {
		const entry = await owner.call(`PATCH /time-logs/${id}`, { minutes: 120 });
		return [entry.started_at, entry.ended_at];
	};
	assert.deepEqual(await correct(timer), ["2026-03-31T12:00:00.000Z", "2026-03-31T14:00:00.000Z"]);
	assert.deepEqual(await correct(typed), ["2026-04-01T06:00:00.000Z", "2026-04-01T08:00:00.000Z"]);
});

test("whoever's timer is stopped by someone else is told", async () => {
	const { owner, an, card, cut, weld } = await shopWithTimer();
	const told = async () =>
		(await an.list("/notices"))
			.filter(({ kind }) => kind === "timer_stopped")
			.map(({ text }) => text);

	await an.call(`DELETE /cards/${card.id}/timer`);
	assert.deepEqual(await told(), []);

	await an.call(`POST /cards/${card.id}/timer`);
	server.advance(25 * MINUTE);
	await owner.move(card, cut, weld);
	assert.deepEqual(await told(), ["Your timer on order #1 was stopped after 25 min"]);
});

test("a board shows whose timer runs, also while two people swap orders", async () => {
	const { owner, an, board, card, addCard } = await shopWithTimer();
	const other = await addCard();
	const timing = async () =>
		(await owner.call(`GET /boards/${board.id}`)).cards
			.sort((a, b) => a.number - b.number)
			.map((each) => each.timing_ids);
	const start = (person, { id }) => person.call(`POST /cards/${id}/timer`);
	assert.deepEqual(await timing(), [[an.id], []]);

	for (let round = 0; round < 10; round++) {
		await Promise.all([start(an, card), start(owner, other)]);
		await Promise.all([start(an, other), start(owner, card)]);
	}
	assert.deepEqual(await timing(), [[owner.id], [an.id]]);

	await an.call(`DELETE /cards/${other.id}/timer`);
	assert.deepEqual(await timing(), [[owner.id], []]);
});

test("Start takes an unheld order once, and never from a colleague or in another stage", async () => {
	const { owner, cut, weld, addCard, hire } = await openShop(server);
	const workers = [
		await hire("An", { stages: [cut, weld] }),
		await hire("Bảo", { stages: [cut, weld] }),
	];
	const card = await addCard();
	const start = [`POST /cards/${card.id}/timer`, { take_in_stage_id: cut.id }];

	const replies = await Promise.all(workers.map((worker) => worker.attempt(...start)));
	const [winner, loser] = replies[0].status === 200 ? workers : workers.toReversed();
	const { message } = await loser.refused("409 stale taken_meanwhile", ...start);
	assert.equal(message, `${winner.name} has just taken this order`);

	await winner.call(...start);
	assert.equal((await owner.call(`GET /cards/${card.id}`)).holder_id, winner.id);
	assert.deepEqual(await logged(owner, card), [[cut.id, "running"]]);

	await winner.move(card, cut, weld);
	await loser.refused("409 stale moved_meanwhile", ...start);
});

test("an entry moves to another day, and to a stage that takes its author's hours", async () => {
	const { owner, an, card, cut, weld, paint, timer } = await shopWithTimer();
	server.advance(HOUR);
	await owner.move(card, cut, weld);
	const correct = `PATCH /time-logs/${timer.id}`;

	const dated = await an.call(correct, { ended_at: "2026-02-27T15:00:00Z" });
	assert.deepEqual([dated.started_at, dated.minutes], ["2026-02-27T14:00:00.000Z", 60]);

	await an.refused("403 no_access card_hidden", correct, { stage_id: paint.id });
	await owner.refused("400 invalid unknown_stage", correct, { stage_id: randomUUID() });
	assert.deepEqual(await owner.call(correct, { stage_id: weld.id }), {
		...dated,
		stage_id: weld.id,
	});
});

test("an order that was handed on is offered for hours, by its number and one's own stages", async () => {
	const { owner, an, card, path, cut, weld, paint, hire } = await shopWithTimer();
	const painter = await hire("Bảo", { stages: [paint] });
	await an.move(card, cut, weld);
	await owner.move(card, weld, paint);

	assert.deepEqual(await an.list(`${path}/handed-on`), [
		{
			card_id: card.id,
			card_number: 1,
			title: null,
			stage_id: cut.id,
			stages: [{ id: cut.id, name: "Cut" }],
		},
	]);
	assert.deepEqual(await painter.list(`${path}/handed-on`), []);
});
