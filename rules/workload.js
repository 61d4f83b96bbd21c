import { addWorkingDays, isWorkingDay } from "./calendar.js";
import { countStates, deadlineState } from "./deadlines.js";
import { byUrgency, isBehind } from "./standing.js";
import { toMillis } from "./time.js";
import { addDays, dayOf, instantAt } from "./zones.js";

const DAYS_AHEAD = 10;
const FEWEST_DAYS_TO_LEARN_FROM = 3;

/** Stands among the days ahead for all the time that has gone. */
export const PASSED = "passed";

/** Open cards that are late, behind, and due today and tomorrow, each most urgent first. */
export function agenda(cards, now, today, zone) {
	const [tomorrowStarts, tomorrowEnds] = [1, 2].map((days) =>
		instantAt(addDays(today, days), 0, zone),
	);
	const groups = { late: [], behind: [], today: [], tomorrow: [] };

	for (const card of [...cards].sort(byUrgency)) {
		const due = toMillis(card.due_at) ?? Infinity;

		if (isBehind(card, now)) groups.behind.push(card);
		if (deadlineState(card.due_at, now) === "late") groups.late.push(card);
		else if (due < tomorrowStarts) groups.today.push(card);
		else if (due < tomorrowEnds) groups.tomorrow.push(card);
	}

	return groups;
}

/** For each value of a card's `key`, how many cards are normal, due soon, late and behind. */
export function countBy(cards, key, now) {
	const groups = new Map(cards.map((card) => [card[key], []]));
	for (const card of cards) groups.get(card[key]).push(card);

	const count = (group) => ({
		...countStates(
			group.map((card) => card.due_at),
			now,
		),
		behind: group.filter((card) => isBehind(card, now)).length,
		all: group.length,
	});
	return new Map([...groups].map(([value, group]) => [value, count(group)]));
}

/** The next ten working days, today included. */
export const daysAhead = (today, calendar) =>
	Array.from({ length: DAYS_AHEAD }, (_, index) =>
		addWorkingDays(addDays(today, -1), index + 1, calendar),
	);

/**
 * Which of `days` a deadline weighs on: PASSED if it has, and null if it is beyond them. One on
 * a closed day needs its work done on the working day before.
 */
export function dayOfWork(dueAt, days, now, zone) {
	if (deadlineState(dueAt, now) === "late") return PASSED;

	const day = dayOf(dueAt, zone);
	return day > days.at(-1) ? null : (days.findLast((each) => each <= day) ?? days[0]);
}

/** How many orders a stage gets done in a working day, from those it has `finished` `since` then. */
export function usualPerDay(finished, since, now, calendar) {
	if (finished === 0) return null;

	const today = dayOf(now, calendar.time_zone);
	let days = 0;
	for (let day = dayOf(since, calendar.time_zone); day <= today; day = addDays(day, 1)) {
		if (isWorkingDay(day, calendar)) days += 1;
	}

	return days < FEWEST_DAYS_TO_LEARN_FROM ? null : Math.round((10 * finished) / days) / 10;
}

/** A stage that finishes an order every other day is not overloaded by one. */
export const isOverloaded = (due, usual) => usual !== null && due > Math.ceil(usual);
