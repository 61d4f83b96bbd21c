import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	activeDeadline,
	byDeadline,
	countStates,
	deadlineState,
	distance,
	lastCrossing,
	nextCrossing,
} from "../deadlines.js";
import { DAY } from "../time.js";

const DUE = "2026-03-10T15:00:00.000Z";
const at = Date.parse;

for (const [now, state] of [
	["2026-03-09T14:59:59.999Z", "normal"],
	["2026-03-09T15:00:00.000Z", "soon"],
	["2026-03-10T15:00:00.000Z", "soon"],
	["2026-03-10T15:00:00.001Z", "late"],
]) {
	test(`a deadline of 10 March 15:00 is ${state} at ${now}`, () =>
		assert.equal(deadlineState(DUE, at(now)), state));
}

test("only an open card's deadline on a live board has a colour", () => {
	const colour = (status, dueAt, archived) =>
		deadlineState(activeDeadline({ status, due_at: dueAt }, { archived }), at("2026-04-01"));
	assert.equal(colour("open", DUE, false), "late");
	assert.equal(colour("open", null, false), "normal");
	assert.equal(colour("done", DUE, false), "normal");
	assert.equal(colour("cancelled", DUE, false), "normal");
	assert.equal(colour("open", DUE, true), "normal");
});

test("the colour holds from the last crossing to the next, and changes at both", () => {
	const nearAnEdge = fc
		.tuple(fc.constantFrom(-DAY, 0), fc.integer({ min: -2, max: 2 }))
		.map(([edge, step]) => edge + step);
	const offset = fc.oneof(nearAnEdge, fc.integer({ min: -3 * DAY, max: 3 * DAY }));
	const property = fc.property(fc.integer({ min: 0, max: 4e12 }), offset, (due, fromDue) => {
		const now = due + fromDue;
		const stateAt = (instant) => deadlineState(new Date(due).toISOString(), instant);
		const [last, next] = [lastCrossing(due, now), nextCrossing(due, now)];
		assert.ok(last <= now && now < next);
		assert.equal(stateAt(last), stateAt(now));
		assert.equal(stateAt(next - 1), stateAt(now));
		if (stateAt(now) === "normal") assert.equal(last, -Infinity);
		else assert.notEqual(stateAt(last - 1), stateAt(now));
		if (stateAt(now) === "late") assert.equal(next, Infinity);
		else assert.notEqual(stateAt(next), stateAt(now));
	});
	fc.assert(property, { seed: 20260310, numRuns: 2_000 });
});

test("no deadline has no crossings", () => {
	assert.equal(nextCrossing(null, at(DUE)), Infinity);
	assert.equal(lastCrossing(null, at(DUE)), -Infinity);
});

test("counts follow the colours", () => {
	const deadlines = [null, DUE, "2026-03-10T14:00:00.000Z", "2026-03-12T15:00:00.000Z"];
	assert.deepEqual(countStates(deadlines, at(DUE)), { normal: 2, soon: 1, late: 1 });
});

test("a distance never overstates, and a plain card never reads 24 h", () => {
	const said = (gap) => (gap ? `${gap.amount} ${gap.unit} ${said(gap.rest)}`.trim() : "");
	for (const [from, words] of [
		["2026-03-10T15:00:00.001Z", "1 min"],
		["2026-03-10T14:00:20Z", "59 min"],
		["2026-03-10T14:00:00Z", "1 h"],
		["2026-03-10T13:29:00Z", "1 h 31 min"],
		["2026-03-10T09:01:00Z", "5 h"],
		["2026-03-10T17:00:00Z", "2 h"],
		["2026-03-09T15:00:01Z", "23 h"],
		["2026-03-09T14:40:00Z", "1 d"],
		["2026-03-08T16:00:00Z", "1 d 23 h"],
		["2026-03-07T16:00:00Z", "2 d"],
	])
		assert.equal(said(distance(from, DUE)), words, from);
});

test("a column sorts by deadline, undated cards last, then by number", () => {
	const cards = [
		{ number: 10, due_at: null },
		{ number: 4, due_at: DUE },
		{ number: 2, due_at: null },
		{ number: 3, due_at: DUE },
		{ number: 9, due_at: "2026-03-09T23:00:00.000Z" },
	];
	assert.deepEqual(
		cards.sort(byDeadline).map(({ number }) => number),
		[9, 3, 4, 2, 10],
	);
});
