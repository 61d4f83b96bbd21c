import { HOUR, toMillis } from "./time.js";
import { dayOf, instantAt } from "./zones.js";

export const FINAL_REMINDER_LEAD = 6 * HOUR;
const MORNING_HOUR = 7;

/** No reminder comes earlier than this: 07:00 to midnight, and an hour for a clock change. */
export const LONGEST_REMINDER_LEAD = (24 - MORNING_HOUR + 1) * HOUR;

/**
 * The reminders that a deadline has yet to send, as `{ kind, at }`.
 * `due_since` is when the deadline came into force, by a save or a move.
 */
export function pendingReminders(deadline, now) {
	const due = toMillis(deadline.due_at);
	const since = toMillis(deadline.due_since);
	const final = due - FINAL_REMINDER_LEAD;
	const reminders = [];

	// A deadline that arrives inside the last six hours gets one notice, which stands for both.
	if (!deadline.reminded_morning && since < final && now <= due) {
		const morning = instantAt(dayOf(due, deadline.time_zone), MORNING_HOUR, deadline.time_zone);
		if (since < morning && morning <= due) reminders.push({ kind: "due_morning", at: morning });
	}
	if (!deadline.reminded_6h) reminders.push({ kind: "due_6h", at: Math.max(final, since) });
	return reminders.sort((a, b) => a.at - b.at);
}
