import assert from "node:assert/strict";
import { test } from "node:test";
import "moment-timezone";
import { postpone, restartSchedule, scheduleWarnings, shiftDeadline } from "../schedule.js";

const ZONE = "Europe/Berlin";
const STAGES = ["cut", "weld", "paint", "deliver"];
const SCHEDULE = [
	{ stage_id: "cut", due_at: "2026-03-26T23:00:00.000Z", holder_id: "an" },
	{ stage_id: "weld", due_at: "2026-03-28T11:00:00.000Z" },
	{ stage_id: "paint", due_at: null },
	{ stage_id: "deliver", due_at: "2026-03-30T10:00:00.000Z" },
];

test("over a clock change, a day keeps the hour and 24 hours do not", () => {
	const shifted = (amount, unit) =>
		shiftDeadline("2026-03-28T11:00:00.000Z", { amount, unit }, ZONE);
	assert.equal(shifted(1, "days"), "2026-03-29T10:00:00.000Z");
	assert.equal(shifted(24, "hours"), "2026-03-29T11:00:00.000Z");
});

test("postponing moves a stage and the dated ones after it", () =>
	assert.deepEqual(postpone(SCHEDULE, STAGES, "weld", { amount: 2, unit: "days" }, ZONE), [
		{ stage_id: "weld", due_at: "2026-03-30T10:00:00.000Z" },
		{ stage_id: "deliver", due_at: "2026-04-01T10:00:00.000Z" },
	]));

test("a repeated order keeps its hours, gaps and holders from a new first day", () =>
	assert.deepEqual(restartSchedule(SCHEDULE, "2026-06-01", ZONE), [
		{ stage_id: "cut", due_at: "2026-05-31T22:00:00.000Z", holder_id: "an" },
		{ stage_id: "weld", due_at: "2026-06-02T10:00:00.000Z" },
		{ stage_id: "paint", due_at: null },
		{ stage_id: "deliver", due_at: "2026-06-04T10:00:00.000Z" },
	]));

test("an undated order repeats undated", () =>
	assert.deepEqual(restartSchedule([SCHEDULE[2]], "2026-06-01", ZONE), [
		{ stage_id: "paint", due_at: null },
	]));

test("a deadline in the past, or before an earlier stage's, draws a warning", () => {
	const deadlines = ["2026-03-09", "2026-03-14", null, "2026-03-12", "2026-03-13", "2026-03-14"];
	assert.deepEqual(scheduleWarnings(deadlines, Date.parse("2026-03-10")), [
		"past",
		null,
		null,
		"out_of_order",
		"out_of_order",
		null,
	]);
});
