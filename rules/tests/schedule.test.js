import assert from "node:assert/strict";
import { test } from "node:test";
import "moment-timezone";
import { calendarOf } from "../calendar.js";
import { postpone, scheduleWarnings, shiftDeadline } from "../schedule.js";

const CALENDAR = calendarOf({ time_zone: "Europe/Berlin" });
const SCHEDULE = [
	{ stage_id: "cut", due_at: "2026-03-26T23:00:00.000Z", holder_id: "an" },
	{ stage_id: "weld", due_at: "2026-03-28T11:00:00.000Z" },
	{ stage_id: "paint", due_at: null },
	{ stage_id: "deliver", due_at: "2026-03-30T10:00:00.000Z" },
];

const shifted = (dueAt, amount, unit, calendar = CALENDAR) =>
	shiftDeadline(dueAt, { amount, unit }, calendar);

test("over a clock change, a day keeps the hour and 24 hours do not", () => {
	assert.equal(shifted("2026-03-27T11:00:00.000Z", 1, "days"), "2026-03-30T10:00:00.000Z");
	assert.equal(shifted("2026-03-28T11:00:00.000Z", 24, "hours"), "2026-03-29T11:00:00.000Z");
});

test("days pass over closed ones", () => {
	const withHoliday = { ...CALENDAR, closed_days: ["2026-03-16"] };

	assert.equal(
		shifted("2026-03-13T11:00:00.000Z", 1, "days", withHoliday),
		"2026-03-17T11:00:00.000Z",
	);
});

test("postponing moves the dated stages of the route", () => {
	const route = ["weld", "paint", "deliver"].map((id) => ({ id }));

	assert.deepEqual(postpone(SCHEDULE, route, { amount: 2, unit: "days" }, CALENDAR), [
		{ stage_id: "weld", from: SCHEDULE[1].due_at, to: "2026-03-31T10:00:00.000Z" },
		{ stage_id: "deliver", from: SCHEDULE[3].due_at, to: "2026-04-01T10:00:00.000Z" },
	]);
});

test("a deadline after the promise draws a warning", () => {
	assert.deepEqual(scheduleWarnings(["2026-03-12", "2026-03-14"], 0, "2026-03-12"), [
		null,
		"after_promise",
	]);
});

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
