import { LONGEST_REMINDER_LEAD, pendingReminders } from "../../rules/reminders.js";
import { toIso } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import "../workshops/zones.js";

const BATCH = 20;
// iOS keeps 64 scheduled notifications for an app.
const MOST_SCHEDULED = 60;

const remindersOf = (deadlines, now) =>
	deadlines.flatMap((deadline) =>
		pendingReminders(deadline, now).map((reminder) => ({ ...deadline, ...reminder })),
	);

/** The job. Each flag is set with its notice in one transaction, so a crash or a twin repeats none. */
export async function sendDueReminders({ database, now }) {
	const deadlines = await database.operator.value(sql`
		select to_json(array(
			select deadline from app.reminding_deadlines
			where due_at <= ${toIso(now() + LONGEST_REMINDER_LEAD)}))`);
	const due = remindersOf(deadlines, now())
		.filter(({ at }) => at <= now())
		// Servers lock cards in the same order, and so never wait for each other in a circle.
		.sort((a, b) => a.card_id.localeCompare(b.card_id));

	for (let start = 0; start < due.length; start += BATCH) {
		await database.operator.json(sql`
			select count(app.send_due_reminder(card_id, stage_id, due_at, kind))
			from json_to_recordset(${JSON.stringify(due.slice(start, start + BATCH))})
				as due (card_id uuid, stage_id uuid, due_at timestamptz, kind notice_kind)`);
	}
}

/** The user's coming reminders, for a phone to schedule, as nothing else wakes a closed app. */
export async function listComingReminders(db, now) {
	const { deadlines, muted } = await db.value(sql`
		select json_build_object(
			'muted', (select muted_kinds from users where id = request.user_id()),
			'deadlines', array(
				select r.deadline from boards b join app.reminding_deadlines r on r.board_id = b.id
				where b.workshop_id = any ((select request.workshop_ids())::uuid[]) and r.due_at > request.now()
					and (r.holder_id = request.user_id()
						or r.holder_id is null and request.user_id() = any (app.reminder_recipients(r.card)))
				order by r.due_at limit ${MOST_SCHEDULED}))`);
	return remindersOf(deadlines, now)
		.filter(({ kind, at }) => at > now && !muted.includes(kind))
		.sort((a, b) => a.at - b.at)
		.slice(0, MOST_SCHEDULED)
		.map(({ card_id, number, kind, at, due_at, time_zone }) => ({
			card_id,
			number,
			kind,
			at: toIso(at),
			due_at,
			time_zone,
		}));
}
