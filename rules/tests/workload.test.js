import assert from "node:assert/strict";
import { test } from "node:test";
import "moment-timezone";
import { calendarOf } from "../calendar.js";
import { agenda, countBy, dayOfWork, daysAhead, PASSED } from "../workload.js";

// Noon in Berlin, on the day before one of 23 hours.
const NOW = Date.parse("2026-03-28T11:00:00Z");
const CARDS = [
	["2026-03-29T22:00:00.000Z", "an"],
	["2026-03-29T21:59:59.999Z", "an"],
	["2026-03-28T23:00:00.000Z", "an"],
	["2026-03-28T22:59:59.999Z", "bao"],
	["2026-03-28T10:00:00.000Z", "bao"],
	["2026-03-20T10:00:00.000Z", null],
	[null, null],
].map(([dueAt, holder], index) => ({ number: index + 1, due_at: dueAt, holder_id: holder }));

test("the agenda's days end at the workshop's midnight", () => {
	const { late, today, tomorrow } = agenda(CARDS, NOW, "2026-03-28", "Europe/Berlin");
	const numbers = (cards) => cards.map(({ number }) => number);
	assert.deepEqual([late, today, tomorrow].map(numbers), [[6, 5], [4], [3, 2]]);
});

test("each holder's cards are counted by colour, and those that nobody holds too", () =>
	assert.deepEqual(
		[...countBy(CARDS, "holder_id", NOW)],
		[
			["an", { normal: 2, soon: 1, late: 0, behind: 0, all: 3 }],
			["bao", { normal: 0, soon: 1, late: 1, behind: 0, all: 2 }],
			[null, { normal: 1, soon: 0, late: 1, behind: 0, all: 2 }],
		],
	));

test("the days ahead skip closed ones, whose deadlines weigh on the working day before", () => {
	const calendar = calendarOf({
		time_zone: "Europe/Berlin",
		calendar: { closed_days: ["2026-04-03"] },
	});
	const days = daysAhead("2026-03-28", calendar);
	assert.deepEqual([days[0], days[4], days[9]], ["2026-03-30", "2026-04-06", "2026-04-13"]);

	for (const [dueAt, day] of [
		["2026-03-28T10:00:00Z", PASSED],
		["2026-03-29T10:00:00Z", "2026-03-30"],
		["2026-03-30T22:00:00Z", "2026-03-31"],
		["2026-04-04T10:00:00Z", "2026-04-02"],
		["2026-04-13T22:00:00Z", null],
	])
		assert.equal(dayOfWork(dueAt, days, NOW, "Europe/Berlin"), day, dueAt);
});
