import assert from "node:assert/strict";
import { test } from "node:test";
import "moment-timezone";
import { LONGEST_REMINDER_LEAD, pendingReminders } from "../reminders.js";
import { toIso } from "../time.js";
import { instantAt, inZone } from "../zones.js";

const ZONE = "Europe/Berlin";
const DAYS_BEFORE = instantAt("2026-03-05", 10, ZONE);
const thatDay = (hour) => instantAt("2026-03-10", hour, ZONE);

const pending = (due, since, { now = since, ...flags } = {}) =>
	pendingReminders({ due_at: due, due_since: since, time_zone: ZONE, ...flags }, now).map(
		({ kind, at }) => `${kind} ${inZone(at, ZONE).format("D HH:mm")}`,
	);

for (const [name, due, since, notices] of [
	["18:00, set days before", 18, DAYS_BEFORE, ["due_morning 10 07:00", "due_6h 10 12:00"]],
	["13:00, set days before", 13, DAYS_BEFORE, ["due_morning 10 07:00", "due_6h 10 07:00"]],
	["09:00, set days before", 9, DAYS_BEFORE, ["due_6h 10 03:00", "due_morning 10 07:00"]],
	["06:00, set days before", 6, DAYS_BEFORE, ["due_6h 10 00:00"]],
	["18:00, set at 09:00 that day", 18, thatDay(9), ["due_6h 10 12:00"]],
	["18:00, set 5 h ahead", 18, thatDay(13), ["due_6h 10 13:00"]],
	["10:00, set 5 h ahead and so before 07:00", 10, thatDay(5), ["due_6h 10 05:00"]],
	["09:00, set in the past", 9, thatDay(11), ["due_6h 10 11:00"]],
]) {
	test(`the reminders of a deadline at ${name}`, () =>
		assert.deepEqual(pending(thatDay(due), since), notices));
}

test("the morning is the workshop's", () => {
	const deadline = {
		due_at: "2026-03-11T01:00:00.000Z",
		due_since: DAYS_BEFORE,
		time_zone: "America/Los_Angeles",
	};
	assert.deepEqual(
		pendingReminders(deadline, DAYS_BEFORE).map(({ kind, at }) => [kind, toIso(at)]),
		[
			["due_morning", "2026-03-10T14:00:00.000Z"],
			["due_6h", "2026-03-10T19:00:00.000Z"],
		],
	);
});

test("a reminder that was sent is no longer pending", () => {
	assert.deepEqual(pending(thatDay(18), DAYS_BEFORE, { reminded_morning: true }), [
		"due_6h 10 12:00",
	]);
	assert.deepEqual(
		pending(thatDay(18), DAYS_BEFORE, { reminded_morning: true, reminded_6h: true }),
		[],
	);
});

test("a deadline that has passed gets no morning reminder", () =>
	assert.deepEqual(pending(thatDay(18), DAYS_BEFORE, { now: thatDay(18) + 1 }), [
		"due_6h 10 12:00",
	]));

test("the last instant of a day reminds within the longest lead", () => {
	const due = instantAt("2026-10-26", 0, ZONE) - 1;
	const [first] = pendingReminders(
		{ due_at: due, due_since: DAYS_BEFORE, time_zone: ZONE },
		DAYS_BEFORE,
	);
	assert.equal(toIso(first.at), "2026-10-25T06:00:00.000Z");
	assert.ok(due - first.at <= LONGEST_REMINDER_LEAD);
});
