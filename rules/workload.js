import { byDeadline, countStates, deadlineState } from "./deadlines.js";
import { toMillis } from "./time.js";
import { addDays, instantAt } from "./zones.js";

/** Open cards that are late, due today and due tomorrow by the workshop's calendar, most urgent first. */
export function agenda(cards, now, today, zone) {
	const [tomorrowStarts, tomorrowEnds] = [1, 2].map((days) =>
		instantAt(addDays(today, days), 0, zone),
	);
	const groups = { late: [], today: [], tomorrow: [] };
	for (const card of cards
		.filter(({ due_at: dueAt }) => dueAt && toMillis(dueAt) < tomorrowEnds)
		.sort(byDeadline)) {
		const day = toMillis(card.due_at) < tomorrowStarts ? "today" : "tomorrow";
		groups[deadlineState(card.due_at, now) === "late" ? "late" : day].push(card);
	}
	return groups;
}

/** For each value of a card's `key`, how many cards are normal, due soon and late. */
export function countBy(cards, key, now) {
	const groups = new Map(cards.map((card) => [card[key], []]));
	for (const card of cards) groups.get(card[key]).push(card.due_at);
	return new Map(
		[...groups].map(([value, deadlines]) => [
			value,
			{ ...countStates(deadlines, now), all: deadlines.length },
		]),
	);
}
