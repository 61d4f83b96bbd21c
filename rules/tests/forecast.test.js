import assert from "node:assert/strict";
import { test } from "node:test";
import { backtestShop } from "../../bench/forecast/backtest.js";
import { SHOPS } from "../../bench/forecast/shops.js";
import { calendarOf } from "../calendar.js";
import { forecast, learn } from "../forecast.js";
import { isAtRisk } from "../forecast/risk.js";
import { visitsOf } from "../forecast/visits.js";
import { DAY, HOUR, toIso } from "../time.js";

const NOW = Date.parse("2027-03-12T15:00:00Z");
const BERLIN = calendarOf({ time_zone: "Europe/Berlin" });

/** A finished visit to Cut for each of `hours`, one a day up to some days before now. */
const cuts = (hours, { daysAgo = 5, held = 0 } = {}) =>
	hours.map((length, index) => {
		const entered = NOW - (daysAgo + hours.length - index) * DAY;
		return {
			order: `${daysAgo} ${index}`,
			stage: "cut",
			entered,
			left: entered + length * HOUR + held,
			held,
		};
	});

const times = (count, hours) => Array(count).fill(hours);

function hoursToGo(history, order = {}) {
	const dates = forecast(learn({ now: NOW, calendar: null, ...history }), {
		route: ["cut"],
		entered: NOW,
		...order,
	});
	return dates && { likely: (dates.likely - NOW) / HOUR, safe: (dates.safe - NOW) / HOUR };
}

const isNear = (value, wanted) =>
	assert.ok(Math.abs(value / wanted - 1) < 0.12, `${value} for ${wanted}`);

test("likely is the middle stay, and safe the one that 85 in 100 keep to", () => {
	const hours = Array.from({ length: 100 }, (_, index) => 1 + ((index * 7) % 20));
	const { likely, safe } = hoursToGo({ visits: cuts(hours) });

	isNear(likely, 10.5);
	isNear(safe, 18);
});

test("a stage leans on its usual hours until it has history, and with neither there is no forecast", () => {
	const usualHours = { cut: 20 };

	isNear(hoursToGo({ visits: [], usualHours }).likely, 20);
	assert.ok(hoursToGo({ visits: cuts([4]), usualHours }).likely > 10);
	isNear(hoursToGo({ visits: cuts(times(40, 4)), usualHours }).likely, 4);
	assert.equal(hoursToGo({ visits: [] }), null);
	assert.equal(hoursToGo({ visits: cuts([4]) }, { route: ["cut", "weld"] }), null);
});

test("only working time counts, and no time on hold", () => {
	const model = learn({ visits: [], now: NOW, calendar: BERLIN, usualHours: { cut: 4 } });

	assert.match(
		toIso(forecast(model, { route: ["cut"], entered: NOW }).likely),
		/^2027-03-15T(09:5|10:0)/,
	);
	isNear(hoursToGo({ visits: cuts(times(40, 4), { held: 10 * HOUR }) }).likely, 4);
});

test("time already spent rules out the short stays, and never puts the finish in the past", () => {
	const visits = cuts(times(15, [2, 2, 20]).flat());

	isNear(hoursToGo({ visits }).likely, 2);
	isNear(hoursToGo({ visits }, { entered: NOW - 5 * HOUR }).likely, 15);
	assert.ok(hoursToGo({ visits }, { entered: NOW - 400 * DAY }).likely > 0);
});

test("orders that are still waiting, and recent weeks, count", () => {
	const waiting = cuts(times(12, 0), { daysAgo: 2 }).map((visit) => ({ ...visit, left: null }));
	assert.ok(hoursToGo({ visits: [...cuts(times(8, 4)), ...waiting] }).likely > 48);

	const visits = [...cuts(times(60, 4), { daysAgo: 40 }), ...cuts(times(30, 12))];
	isNear(hoursToGo({ visits }).likely, 12);
});

test("the same data gives the same answer in any order, and the future is not looked at", () => {
	const visits = cuts([3, 9, 4, 30, 7, 5]);
	const later = { order: "later", stage: "cut", entered: NOW + HOUR, left: NOW + 90 * DAY };

	assert.deepEqual(hoursToGo({ visits: [later, ...visits.toReversed()] }), hoursToGo({ visits }));
});

test("the stage with most time to go is named", () => {
	const model = learn({ visits: [], now: NOW, usualHours: { cut: 4, weld: 16, paint: 8 } });

	assert.equal(forecast(model, { route: ["cut", "weld", "paint"], entered: NOW }).longest, "weld");
});

test("in a simulated shop with queues, it is far nearer than the mean lead time", () => {
	const { error, yardstickError, safeHeld } = backtestShop(SHOPS["Line with a bottleneck"], {
		seed: "test",
		logs: 6,
		every: 25,
	});

	assert.ok(error < 0.7 * yardstickError, `${error} against ${yardstickError}`);
	assert.ok(safeHeld > 0.8 && safeHeld < 0.92, `${safeHeld}`);
});

test("an order is at risk while its promise is ahead and its likely finish after that", () => {
	assert.equal(isAtRisk(NOW + 2, NOW + 1, NOW), true);
	assert.equal(isAtRisk(NOW + 1, NOW + 1, NOW), false);
	assert.equal(isAtRisk(NOW + 2, NOW - 1, NOW), false);
	assert.equal(isAtRisk(NOW + 2, null, NOW), false);
});

test("an order's visits leave out an undone move, and share a hold between stages", () => {
	const events = [
		{ kind: "create", at: 10, stage: "cut" },
		{ kind: "move", at: 20, stage: "paint" },
		{ kind: "undo", at: 21, stage: "cut" },
		{ kind: "hold", at: 30, isHeld: true },
		{ kind: "move", at: 34, stage: "weld" },
	];

	assert.deepEqual(visitsOf(1, events, 40, null), [
		{ order: 1, stage: "cut", entered: 10, left: 34, held: 4 },
		{ order: 1, stage: "weld", entered: 34, left: null, held: 6 },
	]);
});
