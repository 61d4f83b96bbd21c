import { CLOCK_TOLERANCE, HOUR, toMillis } from "./time.js";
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
		const morning = morningOf(deadline);
		if (since < morning && morning <= due) reminders.push({ kind: "due_morning", at: morning });
	}
	if (!deadline.reminded_6h) reminders.push({ kind: "due_6h", at: Math.max(final, since) });
	return reminders.sort((a, b) => a.at - b.at);
}

/** The reminders that count as sent although their time lies ahead, as a wrong clock leaves them. */
export function prematureReminders(deadline, now) {
	return [
		deadline.reminded_morning && { kind: "due_morning", at: morningOf(deadline) },
		deadline.reminded_6h && { kind: "due_6h", at: toMillis(deadline.due_at) - FINAL_REMINDER_LEAD },
	].filter((reminder) => reminder && reminder.at > now + CLOCK_TOLERANCE);
}

const morningOf = ({ due_at: dueAt, time_zone: zone }) =>
	instantAt(dayOf(dueAt, zone), MORNING_HOUR, zone);
