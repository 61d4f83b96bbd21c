import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const FRIDAY = "2027-03-12T14:00:00.000Z";
const MONDAY = "2027-03-15T14:00:00.000Z";

async function shopWithOrders(count) {
	server.setTime("2027-03-08T08:00:00Z");
	const shop = await openShop(server);
	const cards = [];
	while (cards.length < count) {
		cards.push(await shop.addCard({ schedule: [{ stage_id: shop.cut.id, due_at: FRIDAY }] }));
	}

	const changeAs = (person, ticked, change, id = randomUUID()) =>
		person.call(`POST ${shop.path}/bulk-changes`, {
			id,
			change,
			cards: ticked.map((card) => ({ id: card.id, version: card.version })),
		});
	return { ...shop, cards, changeAs, an: await shop.hire("An", { stages: [shop.cut] }) };
}

const cardsOf = ({ changed }) =>
	changed.map(({ card }) => card).sort((a, b) => a.number - b.number);
const kindsIn = async (person, card) =>
	(await person.list(`/cards/${card.id}/history`)).map(({ kind }) => kind);

test("many orders go to a colleague, each with its history, in one notice however often it is sent", async () => {
	const { owner, an, cards, changeAs } = await shopWithOrders(45);
	const hears = await an.listen();
	const id = randomUUID();
	const hand = () => changeAs(owner, cards, { kind: "holder", holder_id: an.id }, id);

	const result = await hand();
	assert.deepEqual(await hand(), result);
	assert.equal(cardsOf(result).filter((card) => card.holder_id === an.id).length, 45);
	assert.deepEqual(await kindsIn(owner, cards[44]), ["holder", "create"]);

	const text = "45 orders have come to you: #1, #2, #3, #4, #5, #6, #7, #8, #9, #10, …";
	assert.deepEqual(
		(await an.list("/notices")).map((notice) => notice.text),
		[text],
	);
	assert.deepEqual(
		(await hears.drain()).map(({ payload }) => payload.text),
		[text],
	);
});

test("a lone order gets its usual notice, and close deadlines are named in the one for many", async () => {
	const { owner, an, cards, changeAs } = await shopWithOrders(3);
	const handOver = { kind: "holder", holder_id: an.id };

	await changeAs(owner, cards.slice(0, 1), handOver);
	server.setTime("2027-03-12T10:00:00Z");
	await changeAs(owner, cards.slice(1), handOver);

	assert.deepEqual(
		(await an.list("/notices")).map(({ kind, text, card_id }) => [kind, text, card_id]),
		[
			["due_6h", "2 orders need you, 2 of them late or due within 6 hours: #2, #3", null],
			["stage_change", "Order #1 was handed to you in Cut", cards[0].id],
		],
	);
});

test("postponing goes by working days, once, also when two people do it", async () => {
	const { owner, an, cards, addCard, changeAs } = await shopWithOrders(2);
	const ticked = [...cards, await addCard({ title: "Undated" })];
	const byADay = { kind: "postpone", amount: 1, unit: "days" };
	const id = randomUUID();

	const [result] = await Promise.all([1, 2].map(() => changeAs(owner, ticked, byADay, id)));
	assert.deepEqual(
		cardsOf(result).map((card) => card.due_at),
		[MONDAY, MONDAY],
	);
	assert.deepEqual(
		result.refused.map(({ reason }) => reason),
		["nothing_to_postpone"],
	);

	const late = await changeAs(an, cards, byADay);
	assert.deepEqual(
		late.refused.map(({ reason }) => reason),
		["card_changed", "card_changed"],
	);
	assert.deepEqual(await kindsIn(owner, cards[0]), ["deadline", "create"]);
});

test("orders move along their own routes, are held and are cancelled", async () => {
	const { owner, weld, paint, cards, addCard, changeAs } = await shopWithOrders(1);
	const ticked = [...cards, await addCard({ skipped_stage_ids: [weld.id] })];

	const moved = cardsOf(await changeAs(owner, ticked, { kind: "move" }));
	assert.deepEqual(
		moved.map((card) => card.stage_id),
		[weld.id, paint.id],
	);

	const held = cardsOf(await changeAs(owner, moved, { kind: "hold", reason: "No paint" }));
	assert.deepEqual(
		held.map((card) => card.hold.reason),
		["No paint", "No paint"],
	);

	const cancelled = cardsOf(await changeAs(owner, held, { kind: "cancel" }));
	assert.deepEqual(
		cancelled.map((card) => card.status),
		["cancelled", "cancelled"],
	);
});

test("each order is refused or changed by the user's own rights, and the rest go on", async () => {
	const { an, weld, cards, addCard, changeAs } = await shopWithOrders(1);
	const hidden = await addCard({ stage_id: weld.id });
	const foreign = await (await openShop(server)).addCard();
	const reasons = ({ refused }) =>
		Object.fromEntries(refused.map((one) => [one.card_id, one.reason]));

	assert.deepEqual(reasons(await changeAs(an, cards, { kind: "cancel" })), {
		[cards[0].id]: "admins_only",
	});

	const result = await changeAs(an, [hidden, ...cards, foreign], {
		kind: "move",
		to_stage_id: weld.id,
	});
	assert.deepEqual(result.changed, [{ card_id: cards[0].id, card: null }]);
	assert.deepEqual(reasons(result), { [hidden.id]: "card_hidden", [foreign.id]: "card_hidden" });
});
