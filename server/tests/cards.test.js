import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { byDeadline, countStates } from "../../rules/deadlines.js";
import { DAY, HOUR, toIso } from "../../rules/time.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();
const numbers = (cards) => cards.map(({ number }) => number);

test("20 cards created at once get 1 to 20, and a refused one leaves no gap", async () => {
	const { owner, board, addCard } = await openShop(server);
	await owner.refused("400 invalid unknown_stage", `POST /boards/${board.id}/cards`, {
		title: "X",
		stage_id: randomUUID(),
	});
	const cards = await Promise.all(Array.from({ length: 20 }, () => addCard()));
	assert.deepEqual(
		numbers(cards).sort((a, b) => a - b),
		Array.from({ length: 20 }, (_, n) => n + 1),
	);
	assert.match(cards[0].qr_token, /^[\w-]{22}$/);
});

test("a double tap creates one card", async () => {
	const { owner, board, addCard } = await openShop(server);
	const id = randomUUID();
	assert.deepEqual(
		numbers(await Promise.all([addCard({ id }), addCard({ id }), addCard({ id })])),
		[1, 1, 1],
	);
	assert.equal((await owner.call(`GET /boards/${board.id}`)).cards.length, 1);
});

test("a member creates cards only in their own stages", async () => {
	const { board, cut, weld, hire } = await openShop(server);
	const bao = await hire("Bảo", { stages: [weld] });
	const create = `POST /boards/${board.id}/cards`;
	await bao.refused("403 no_access stage_hidden", create, { title: "X", stage_id: cut.id });
	assert.equal((await bao.call(create, { title: "X" })).stage_id, weld.id);
});

test("a change touches only what it names, and a stale one is refused", async () => {
	const { owner, cut, weld, addCard, hire } = await openShop(server);
	const an = await hire("An");
	const card = await addCard({
		customer: "Müller",
		schedule: [
			{ stage_id: cut.id, due_at: "2031-03-10T15:00:00+05:45" },
			{ stage_id: weld.id, due_at: "2031-03-11T00:00:00Z", holder_id: an.id },
		],
	});
	assert.equal(card.due_at, "2031-03-10T09:15:00.000Z");

	const changed = await owner.edit(card, {
		schedule: [
			{ stage_id: cut.id, holder_id: an.id },
			{ stage_id: weld.id, due_at: null },
		],
	});
	assert.equal(changed.customer, "Müller");
	assert.equal(changed.holder_id, an.id);
	assert.deepEqual(changed.schedule, [
		{ stage_id: cut.id, due_at: "2031-03-10T09:15:00.000Z", holder_id: an.id, by_hand: true },
		{ stage_id: weld.id, due_at: null, holder_id: an.id, by_hand: false },
	]);
	await owner.refused("409 stale changed_meanwhile", `PATCH /cards/${card.id}`, {
		version: 1,
		title: "X",
	});
	await owner.refused("400 invalid unknown_member", `PATCH /cards/${card.id}`, {
		version: 2,
		holder_id: randomUUID(),
	});
});

test("only the current holder gains access by holding, and may hand the card away", async () => {
	const { owner, cut, weld, addCard, hire } = await openShop(server);
	const [an, bao] = [await hire("An"), await hire("Bảo")];
	const card = await addCard({
		schedule: [
			{ stage_id: cut.id, holder_id: an.id },
			{ stage_id: weld.id, holder_id: bao.id },
		],
	});
	await bao.refused("403 no_access card_hidden", `GET /cards/${card.id}`);
	assert.deepEqual(await an.edit(card, { holder_id: owner.id }), { id: card.id, hidden: true });
	await an.refused("403 no_access card_hidden", `GET /cards/${card.id}`);
});

test("a card names the earliest deadline of a later stage, also after the stages are reordered", async () => {
	const { owner, board, cut, weld, paint, addCard } = await openShop(server);
	const schedule = [
		{ stage_id: cut.id, due_at: "2031-01-01T00:00:00.000Z" },
		{ stage_id: paint.id, due_at: "2031-01-05T00:00:00.000Z" },
	];
	assert.deepEqual((await addCard({ stage_id: weld.id, schedule })).later, schedule[1]);
	const [card] = (await owner.editBoard(board, { stages: [weld, cut, paint] })).cards;
	assert.deepEqual([card.due_at, card.later], [null, schedule[0]]);
});

test("search ignores case and accents, takes wildcards as text, and puts an exact number first", async () => {
	const { owner, path, cut, addCard } = await openShop(server);
	await addCard({ title: "Cổng sắt", customer: "Đức Müller" });
	await owner.move(await addCard({ title: "100% steel, 1 m" }), cut, null);
	const third = await addCard({ title: "Rack for 1" });
	const find = async (q) =>
		numbers(await owner.list(`${path}/search?${new URLSearchParams({ q })}`));

	assert.deepEqual(await find("CONG sat"), [1]);
	assert.deepEqual(await find("muller duc"), [1]);
	assert.deepEqual(await find("%"), [2]);
	assert.deepEqual(await find("_"), []);
	assert.deepEqual(await find("#1"), [1, 3, 2]);
	await owner.edit(third, { customer: "Żółć" });
	assert.deepEqual(await find("zolc rack"), [3]);
});

test("finished orders and search results come in pages without gaps or repeats", async () => {
	const { owner, board, path, cut, addCard } = await openShop(server);
	for (let n = 0; n < 60; n++) await owner.move(await addCard(), cut, null);
	for (const list of [`/boards/${board.id}/finished?`, `${path}/search?q=gate&`]) {
		const first = await owner.call(`GET ${list}`);
		const second = await owner.call(`GET ${list}cursor=${first.next}`);
		assert.equal(second.next, null);
		assert.deepEqual(
			numbers([...first.items, ...second.items]),
			Array.from({ length: 60 }, (_, n) => 60 - n),
		);
	}
});

test("the Boards tab's counts are the rule's, over the cards that each user can see", async () => {
	const start = Date.parse("2026-03-10T15:00:00Z");
	server.setTime(start);
	const { owner, board, path, cut, weld, addCard, hire } = await openShop(server);
	const bao = await hire("Bảo", { stages: [weld] });
	const offset = fc.oneof(
		fc.constantFrom(-1, 0, 1, DAY - 1, DAY, DAY + 1),
		fc.integer({ min: -2 * DAY, max: 3 * DAY }),
	);
	const card = fc.record({
		stage: fc.constantFrom(cut, weld),
		due: fc.option(offset),
		done: fc.boolean(),
	});
	for (const { stage, due, done } of fc.sample(card, { seed: 3, numRuns: 80 })) {
		const made = await addCard({
			stage_id: stage.id,
			schedule: [{ stage_id: stage.id, due_at: due === null ? null : toIso(start + due) }],
		});
		if (done) await owner.move(made, stage, null);
	}

	const agrees = async (person, shift) => {
		server.setTime(start + shift);
		const { cards } = await person.call(`GET /boards/${board.id}`);
		const { soon, late } = countStates(
			cards.sort(byDeadline).map(({ due_at }) => due_at),
			server.now(),
		);
		const [listed] = await person.list(`${path}/boards`);
		assert.deepEqual(
			[listed.card_count, listed.due_soon_count, listed.overdue_count],
			[cards.length, soon, late],
		);
	};
	const shift = fc.oneof(offset, fc.constantFrom(-HOUR, 2));
	await fc.assert(fc.asyncProperty(fc.constantFrom(owner, bao), shift, agrees), {
		seed: 3,
		numRuns: 60,
	});
});

test("an instant needs no seconds, and an empty cursor is the first page", async () => {
	const { path, owner, cut, addCard } = await openShop(server);
	const card = await addCard({
		schedule: [{ stage_id: cut.id, due_at: "2030-05-01T15:00+02:00" }],
	});
	assert.equal(card.due_at, "2030-05-01T13:00:00.000Z");
	assert.equal((await owner.call(`GET ${path}/search?cursor=`)).items.length, 1);
});
