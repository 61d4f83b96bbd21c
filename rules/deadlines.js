import { DAY, HOUR, MINUTE, toMillis } from "./time.js";

const DUE_SOON_WINDOW = 24 * HOUR;
const UNITS = [
	{ unit: "d", length: DAY },
	{ unit: "h", length: HOUR },
	{ unit: "min", length: MINUTE },
];

/** The colour of a deadline: "normal", "soon" (amber) or "late" (red). */
export function deadlineState(dueAt, now) {
	if (dueAt == null) return "normal";
	const due = toMillis(dueAt);
	if (now > due) return "late";
	return now >= due - DUE_SOON_WINDOW ? "soon" : "normal";
}

/** The deadline that colours a card: its current stage's, while it is open on a live board. */
export const activeDeadline = (card, board) =>
	card.status === "open" && !board.archived ? card.due_at : null;

/** The first instant after `now` at which the colour differs. */
export function nextCrossing(dueAt, now) {
	const state = deadlineState(dueAt, now);
	if (dueAt == null || state === "late") return Infinity;
	return state === "soon" ? toMillis(dueAt) + 1 : toMillis(dueAt) - DUE_SOON_WINDOW;
}

/** The last instant up to `now` at which the colour changed. */
export function lastCrossing(dueAt, now) {
	const state = deadlineState(dueAt, now);
	if (state === "normal") return -Infinity;
	return state === "late" ? toMillis(dueAt) + 1 : toMillis(dueAt) - DUE_SOON_WINDOW;
}

export function countStates(deadlines, now) {
	const counts = { normal: 0, soon: 0, late: 0 };
	for (const dueAt of deadlines) counts[deadlineState(dueAt, now)] += 1;
	return counts;
}

/**
 * The time between two instants, rounded down. A lone hour or day would hide too much, so what is
 * over comes with it as `rest`.
 */
export function distance(from, to) {
	const span = Math.max(MINUTE, Math.abs(toMillis(to) - toMillis(from)));
	const [largest, next] = UNITS.filter(({ length }) => length <= span);
	const amount = Math.floor(span / largest.length);
	const over = next && amount === 1 ? Math.floor((span - largest.length) / next.length) : 0;

	return { amount, unit: largest.unit, rest: over ? { amount: over, unit: next.unit } : null };
}

/** Earliest deadline first, undated cards last, then by number. */
export function byDeadline(a, b) {
	if (a.due_at === b.due_at) return a.number - b.number;
	if (a.due_at == null) return 1;
	if (b.due_at == null) return -1;
	// The server writes every instant in one format, in which text order is time order.
	return a.due_at < b.due_at ? -1 : 1;
}
