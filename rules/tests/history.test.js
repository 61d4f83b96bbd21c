import assert from "node:assert/strict";
import { test } from "node:test";
import { stageRecords } from "../history.js";

const STAGES = ["cut", "weld", "paint"];
const [EARLY, DUE, LATE, NEXT_DAY] = [
	"10T09:00:00.000",
	"10T15:00:00.000",
	"10T15:00:00.001",
	"11T15:00:00.000",
].map((time) => `2026-03-${time}Z`);

const move = (from, to, at, dueAt = DUE, kind = "move") => ({
	kind,
	at,
	details: {
		from_stage_id: from,
		to_stage_id: to,
		due_at: dueAt,
		backwards: kind === "move" && STAGES.slice(0, STAGES.indexOf(from) + 1).includes(to),
	},
});
const change = (stage, from, to, at) => ({
	kind: "deadline",
	at,
	details: { stage_id: stage, from, to },
});

/** Each stage as a tick or a dash, with its outcome, after `events` in the order that they happened. */
function line(...events) {
	const history = [move(null, "cut", EARLY, null, "create"), ...events].reverse();
	const records = stageRecords(
		history,
		STAGES.map((id) => ({ id })),
	);
	return STAGES.map((id) => `${records[id].isDone ? "✓" : "-"}${records[id].outcome ?? ""}`).join(
		" ",
	);
}

test("a stage is met up to the instant of its deadline, and undated it is only done", () => {
	assert.equal(line(move("cut", "weld", DUE)), "✓met - -");
	assert.equal(line(move("cut", "weld", LATE)), "✓missed - -");
	assert.equal(line(move("cut", "paint", LATE, null), move("paint", null, DUE)), "✓ - ✓met");
});

test("a deadline that has passed stays missed, and one postponed in time does not", () => {
	const leave = move("cut", "weld", LATE, NEXT_DAY);

	assert.equal(line(change("cut", DUE, NEXT_DAY, LATE)), "-missed - -");
	assert.equal(line(change("cut", DUE, NEXT_DAY, LATE), leave), "✓missed - -");
	assert.equal(line(change("cut", DUE, NEXT_DAY, EARLY), leave), "✓met - -");
	assert.equal(line(change("weld", DUE, null, LATE)), "- -missed -");
});

test("changing the deadline of a stage that is done changes nothing", () => {
	assert.equal(line(move("cut", "weld", EARLY), change("cut", DUE, EARLY, LATE)), "✓met - -");
	assert.equal(line(move("cut", "weld", LATE), change("cut", DUE, NEXT_DAY, LATE)), "✓missed - -");
});

test("an undone move never happened, whatever came between it and its undo", () => {
	const undo = (from, to) => move(from, to, LATE, DUE, "undo");
	const held = { kind: "hold", at: DUE, details: { from: null, to: "Steel" } };

	assert.equal(line(move("cut", "weld", DUE), held, undo("weld", "cut")), "- - -");
	assert.equal(
		line(move("cut", "weld", DUE), undo("weld", "cut"), move("cut", "paint", DUE)),
		"✓met - -",
	);
	assert.equal(
		line(move("cut", "weld", DUE), move("weld", "cut", LATE), undo("cut", "weld")),
		"✓met - -",
	);
});

test("rework opens the stages again, and cancelling finishes none", () => {
	const toPaint = [move("cut", "weld", DUE), move("weld", "paint", LATE)];

	assert.equal(line(...toPaint, move("paint", "cut", DUE)), "- -missed -");
	assert.equal(line(...toPaint, move("paint", "weld", DUE)), "✓met -missed -");
	assert.equal(line(move("cut", null, DUE, DUE, "cancel")), "- - -");
});

test("a stage that has since been deleted is passed over", () => {
	assert.equal(line(move("cut", "gone", DUE), move("gone", "paint", DUE)), "✓met - -");
});
