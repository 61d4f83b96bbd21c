import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import moment from "moment-timezone";
import { calendarOf, isWorkingDay, sinceMidnight } from "../calendar.js";
import { planDeadlines, remainingRoute, shortfall } from "../planning.js";
import { DAY, HOUR, MINUTE } from "../time.js";

const ZONE = "Europe/Berlin";
const STAGES = [
	{ id: "cut", usual_hours: 4 },
	{ id: "weld", usual_hours: 8 },
	{ id: "paint", usual_hours: 8 },
];

const berlin = (time) => moment.tz(`2027-${time}`, ZONE).toISOString();

const ORDER = {
	route: STAGES,
	now: berlin("03-08 07:00"),
	promisedAt: berlin("03-12 17:00"),
	calendar: calendarOf({ time_zone: ZONE }),
};

const plan = (changes) =>
	planDeadlines({ ...ORDER, ...changes })
		.map(({ due_at }) => (due_at ? moment.tz(due_at, ZONE).format("ddd HH:mm") : "none"))
		.join(", ");

const withCalendar = (calendar) => ({ calendar: calendarOf({ calendar, time_zone: ZONE }) });

test("the time up to the promise is shared out by usual hours", () => {
	assert.equal(plan(), "Mon 17:00, Wed 17:00, Fri 17:00");
});

test("a closed day has no share", () => {
	assert.equal(
		plan(withCalendar({ closed_days: ["2027-03-10"] })),
		"Mon 15:00, Thu 11:00, Fri 17:00",
	);
});

test("a skipped stage has none, unless the order is in it", () => {
	assert.equal(plan({ route: remainingRoute(STAGES, "cut", ["weld"]) }), "Tue 14:00, Fri 17:00");
	assert.deepEqual(remainingRoute(STAGES, "weld", ["weld"]), STAGES.slice(1));
});

test("a stage without usual hours counts as the others' mean, or all count alike", () => {
	assert.equal(
		plan({ route: STAGES.map(({ id }) => ({ id })) }),
		"Tue 14:00, Thu 11:00, Fri 17:00",
	);
	assert.equal(plan({ route: STAGES.with(1, { id: "weld" }) }), "Tue 09:00, Wed 15:00, Fri 17:00");
});

test("the plan keeps to the workshop's clock over a clock change", () => {
	const easter = { now: berlin("03-27 07:00"), promisedAt: berlin("03-30 17:00") };

	assert.equal(plan(easter), "Mon 11:00, Tue 09:00, Tue 17:00");
	assert.equal(planDeadlines({ ...ORDER, ...easter })[0].due_at, "2027-03-29T09:00:00.000Z");
});

test("a deadline at an opening time becomes the closing time before", () => {
	assert.equal(plan({ promisedAt: berlin("03-15 10:00") }), "Mon 17:00, Thu 09:00, Mon 10:00");
});

test("a deadline that would have passed is the next whole working hour, up to the promise", () => {
	const now = berlin("03-08 10:05");

	assert.equal(plan({ now, promisedAt: berlin("03-08 12:00") }), "Mon 11:00, Mon 11:00, Mon 12:00");
	assert.equal(plan({ now, promisedAt: berlin("03-08 10:30") }), "Mon 10:30, Mon 10:30, Mon 10:30");
	assert.equal(plan({ promisedAt: berlin("03-08 11:00") }), "Mon 09:00, Mon 09:00, Mon 11:00");
});

test("with no working time before the promise, only the last stage is filled", () => {
	assert.equal(plan({ promisedAt: berlin("03-08 08:00") }), "none, none, Mon 08:00");
	assert.equal(plan({ promisedAt: berlin("03-05 17:00") }), "none, none, Fri 17:00");
});

test("deadlines set by hand stay, and the others are shared out between them", () => {
	assert.equal(plan({ byHand: { weld: berlin("03-09 17:00") } }), "Mon 14:00, Fri 17:00");
	assert.equal(plan({ byHand: { cut: berlin("03-10 17:00") } }), "Thu 17:00, Fri 17:00");
	assert.equal(plan({ byHand: { paint: berlin("03-19 17:00") } }), "Mon 17:00, Wed 17:00");
});

test("the shortfall is the usual hours that do not fit before the promise", () => {
	assert.equal(shortfall(ORDER), 0);
	assert.equal(shortfall({ ...ORDER, promisedAt: berlin("03-09 17:00") }), 2 * HOUR);
	assert.equal(shortfall({ ...ORDER, route: [{ id: "cut" }], promisedAt: ORDER.now }), 0);
});

const anyCalendar = fc.record({
	time_zone: fc.constantFrom(
		ZONE,
		"America/Santiago",
		"Asia/Kathmandu",
		"Australia/Lord_Howe",
		"America/St_Johns",
		"Africa/Cairo",
	),
	days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
	opens: fc.constantFrom("00:00", "06:00", "07:30", "08:00"),
	closes: fc.constantFrom("12:00", "16:45", "17:00", "24:00"),
	closed_days: fc.subarray(["2027-03-15", "2027-03-29", "2027-04-05", "2027-10-04"]),
});

// Each of these weeks leads up to a clock change in one of the zones.
const anyNow = fc
	.tuple(
		fc.constantFrom("03-08", "03-22", "03-29", "04-26", "08-30", "09-27", "10-25"),
		fc.nat(7 * 24 * 60),
	)
	.map(([monday, minutes]) => Date.parse(`2027-${monday}`) + minutes * MINUTE);

const anyRoute = fc
	.array(fc.option(fc.integer({ min: 1, max: 80 })), { minLength: 1, maxLength: 12 })
	.map((hours) => hours.map((usual_hours, index) => ({ id: `stage ${index}`, usual_hours })));

function isWorkingTime(deadline, calendar) {
	const justBefore = moment.tz(deadline - 1, calendar.time_zone);
	const time = sinceMidnight(justBefore.format("HH:mm"));

	return (
		isWorkingDay(justBefore.format("YYYY-MM-DD"), calendar) &&
		time >= sinceMidnight(calendar.opens) &&
		time < sinceMidnight(calendar.closes)
	);
}

test("filled deadlines are in order, ahead, never after the promise, and in working time", () => {
	const anyLead = fc.oneof(fc.nat(DAY / MINUTE), fc.nat((30 * DAY) / MINUTE));

	fc.assert(
		fc.property(anyCalendar, anyNow, anyLead, anyRoute, (calendar, now, lead, route) => {
			const promisedAt = now + lead * MINUTE;
			const deadlines = planDeadlines({ route, promisedAt, now, calendar })
				.filter(({ due_at }) => due_at)
				.map(({ due_at }) => Date.parse(due_at));

			assert.equal(deadlines.at(-1), promisedAt);
			assert.ok([1, route.length].includes(deadlines.length));
			assert.deepEqual(
				deadlines,
				deadlines.toSorted((a, b) => a - b),
			);
			for (const deadline of deadlines.slice(0, -1)) {
				assert.ok(deadline > now && isWorkingTime(deadline, calendar));
			}
		}),
		{ seed: 2027, numRuns: 3_000 },
	);
});
