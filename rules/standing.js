// Where an open order stands, beyond its colour. Cards are summaries, as a board lists them.
import { byDeadline, deadlineState } from "./deadlines.js";
import { toMillis } from "./time.js";

const hasPassed = (instant, now) => deadlineState(instant, now) === "late";

export const hasMissedPromise = (card, now) =>
	card.status === "open" && hasPassed(card.promised_at, now);

/** Its promise has passed, or a deadline still ahead on its route. It may be late as well. */
export const isBehind = (card, now) =>
	hasMissedPromise(card, now) || (card.status === "open" && hasPassed(card.later?.due_at, now));

/** What orders are filtered and counted by. `at` is `{ now, dayEnds }`, in milliseconds. */
export const CONCERNS = {
	late: (card, at) => hasPassed(card.due_at, at.now),
	soon: (card, at) => deadlineState(card.due_at, at.now) === "soon",
	behind: (card, at) => isBehind(card, at.now),
	risk: (card, at) => Boolean(card.at_risk) && !hasMissedPromise(card, at.now),
	today: (card, at) =>
		[card.due_at, card.promised_at].some(
			(instant) => instant && !hasPassed(instant, at.now) && toMillis(instant) < at.dayEnds,
		),
	unheld: (card) => card.holder_id === null,
	hold: (card) => Boolean(card.hold),
	rush: (card) => Boolean(card.rush),
	rework: (card) => Boolean(card.rework),
};

/** What an admin has to decide about today. */
export const DECISIONS = ["late", "behind", "risk", "today", "unheld"];

/** The concerns that a list with commas names, as in an address. */
export const concernsIn = (list = "") =>
	list.split(",").filter((name) => Object.hasOwn(CONCERNS, name));

export const hasAnyConcern = (card, names, at) => names.some((name) => CONCERNS[name](card, at));

/** The instants that can change how the order stands. */
export const turningPoints = (card) => [card.due_at, card.promised_at, card.later?.due_at];

/** Rush orders first, then by deadline. */
export const byUrgency = (a, b) => Boolean(b.rush) - Boolean(a.rush) || byDeadline(a, b);
