import assert from "node:assert/strict";
import { test } from "node:test";
import "moment-timezone";
import { nextCrossing } from "../deadlines.js";
import { toIso } from "../time.js";
import { dayOf, daysBetween, instantAt, inZone, isKnownZone } from "../zones.js";

const BERLIN = "Europe/Berlin";
const onBerlinClock = (instant) => inZone(instant, BERLIN).format("MM-DD HH:mm");

test("15:00 in Kathmandu is 09:15Z", () =>
	assert.equal(toIso(instantAt("2026-03-10", 15, "Asia/Kathmandu")), "2026-03-10T09:15:00.000Z"));

test("amber starts 24 elapsed hours ahead, over a clock change too", () => {
	const turnsAmber = (day) => onBerlinClock(nextCrossing(instantAt(day, 12, BERLIN), 0));
	assert.equal(turnsAmber("2026-03-29"), "03-28 11:00");
	assert.equal(turnsAmber("2026-10-25"), "10-24 13:00");
});

test("an hour that does not exist becomes the next", () =>
	assert.equal(onBerlinClock(instantAt("2026-03-29", 2, BERLIN)), "03-29 03:00"));

test("an hour that happens twice is the first", () =>
	assert.equal(toIso(instantAt("2026-10-25", 2, BERLIN)), "2026-10-25T00:00:00.000Z"));

test("an instant's day is the workshop's", () => {
	assert.equal(dayOf("2026-03-10T23:30:00Z", BERLIN), "2026-03-11");
	assert.equal(dayOf("2026-03-11T01:00:00Z", "America/Los_Angeles"), "2026-03-10");
});

test("days are counted by the calendar", () => {
	assert.equal(daysBetween("2026-03-28", "2026-03-30"), 2);
	assert.equal(daysBetween("2026-03-01", "2026-02-27"), -2);
});

test("only IANA zones are known", () =>
	assert.deepEqual([BERLIN, "UTC", "Mars/Olympus"].map(isKnownZone), [true, true, false]));
