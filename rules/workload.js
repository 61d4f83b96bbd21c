import { byDeadline, deadlineState } from "./deadlines.js";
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
	const counts = new Map();
	for (const card of cards) {
		if (!counts.has(card[key])) counts.set(card[key], { normal: 0, soon: 0, late: 0, all: 0 });
		counts.get(card[key])[deadlineState(card.due_at, now)] += 1;
		counts.get(card[key]).all += 1;
	}
	return counts;
}
