import assert from "node:assert/strict";
import { test } from "node:test";
import "moment-timezone";
import {
	addWorkingDays,
	calendarOf,
	closingTime,
	DEFAULT_CALENDAR,
	nextWorkingDay,
	workingTimeBetween,
} from "../calendar.js";
import { check } from "../inputs/basics.js";
import { calendarInput } from "../inputs/calendar.js";
import { HOUR, toIso } from "../time.js";

const berlin = (calendar) => calendarOf({ calendar, time_zone: "Europe/Berlin" });

test("working days pass over weekends and closed days", () => {
	assert.equal(nextWorkingDay("2027-03-11", berlin()), "2027-03-12");
	assert.equal(nextWorkingDay("2027-03-12", berlin()), "2027-03-15");
	assert.equal(nextWorkingDay("2027-03-13", berlin({ days: [7] })), "2027-03-14");
	assert.equal(
		addWorkingDays("2027-03-12", 2, berlin({ closed_days: ["2027-03-15"] })),
		"2027-03-17",
	);
});

test("closing time is on the workshop's clock", () => {
	assert.equal(toIso(closingTime("2027-03-26", berlin())), "2027-03-26T16:00:00.000Z");
	assert.equal(toIso(closingTime("2027-03-29", berlin())), "2027-03-29T15:00:00.000Z");
});

test("working time counts the open hours alone, as they elapse", () => {
	const hours = (from, to, calendar) => workingTimeBetween(from, to, calendar) / HOUR;
	const always = berlin({ days: [1, 2, 3, 4, 5, 6, 7], opens: "00:00", closes: "24:00" });

	assert.equal(hours("2027-03-12T15:00Z", "2027-03-15T08:30Z", berlin()), 2.5);
	assert.equal(hours("2027-03-15T08:30Z", "2027-03-12T15:00Z", berlin()), 0);
	assert.equal(hours("2027-03-27T23:00Z", "2027-03-28T22:00Z", always), 23);
});

test("a calendar needs a working day, and closes after it opens", () => {
	const checked = (changes) => check(calendarInput, { ...DEFAULT_CALENDAR, ...changes });
	const reason = (changes) => checked(changes).problems[0].reason;

	assert.deepEqual(checked({ days: [6, 1, 6] }).value.days, [1, 6]);
	assert.equal(reason({ days: [] }), "no_working_days");
	assert.equal(reason({ opens: "8 am" }), "not_a_time");
	assert.equal(reason({ closes: "08:00" }), "closes_too_early");
	assert.equal(reason({ closed_days: ["2027-02-30"] }), "not_a_date");
});
