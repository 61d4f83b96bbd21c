import assert from "node:assert/strict";
import { test } from "node:test";
import { byUrgency, CONCERNS, concernsIn, isBehind } from "../standing.js";

const NOON = "2027-03-10T12:00:00.000Z";
const AT = { now: Date.parse(NOON), dayEnds: Date.parse("2027-03-11T00:00:00Z") };
const JUST_PAST = "2027-03-10T11:59:59.999Z";
const order = (facts) => ({ status: "open", holder_id: "an", due_at: null, ...facts });
const concernsOf = (facts) =>
	Object.keys(CONCERNS).filter((name) => CONCERNS[name](order(facts), AT));

test("a missed promise or a passed later deadline makes an order behind, and never late", () => {
	assert.deepEqual(concernsOf({ promised_at: JUST_PAST }), ["behind"]);
	assert.deepEqual(concernsOf({ later: { due_at: JUST_PAST } }), ["behind"]);
	assert.deepEqual(concernsOf({ due_at: JUST_PAST }), ["late"]);
	assert.deepEqual(concernsOf({ due_at: JUST_PAST, promised_at: JUST_PAST }), ["late", "behind"]);
});

test("a promise is not missed at its own instant, and a finished order is not behind", () => {
	assert.deepEqual(concernsOf({ promised_at: NOON }), ["today"]);
	assert.equal(isBehind(order({ status: "done", promised_at: JUST_PAST }), AT.now), false);
});

test("an order is at risk only until its promise is missed", () => {
	assert.deepEqual(concernsOf({ at_risk: true, promised_at: "2027-03-12T12:00:00Z" }), ["risk"]);
	assert.deepEqual(concernsOf({ at_risk: true, promised_at: JUST_PAST }), ["behind"]);
});

test("today ends at the workshop's midnight", () => {
	assert.deepEqual(concernsOf({ due_at: "2027-03-10T23:59:59.999Z" }), ["soon", "today"]);
	assert.deepEqual(concernsOf({ due_at: "2027-03-11T00:00:00.000Z" }), ["soon"]);
});

test("rush orders sort to the top, by deadline among themselves", () => {
	const orders = [
		order({ number: 1, due_at: JUST_PAST }),
		order({ number: 2, rush: true }),
		order({ number: 3, rush: true, due_at: NOON }),
	];

	assert.deepEqual(
		orders.sort(byUrgency).map(({ number }) => number),
		[3, 2, 1],
	);
});

test("an address may name concerns that do not exist", () =>
	assert.deepEqual(concernsIn("late,,constructor,rush"), ["late", "rush"]));
