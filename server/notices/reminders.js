import { slicesOf } from "../../rules/lists.js";
import {
	LONGEST_REMINDER_LEAD,
	pendingReminders,
	prematureReminders,
} from "../../rules/reminders.js";
import { toIso } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { tryEach } from "../try-each.js";
import "../workshops/zones.js";

const BATCH = 20;
// iOS keeps 64 scheduled notifications for an app.
const MOST_SCHEDULED = 60;

/** The job. Each flag is set with its notice in one transaction, so a crash or a twin repeats none. */
export async function sendDueReminders({ database: { job }, now }) {
	// A board at a time, so that requests get their turn in between.
	const boardIds = await job.value(sql`select app.boards_with_open_orders()`);
	await tryEach(boardIds, (boardId) => remindOnBoard(job, boardId, now));
}

async function remindOnBoard(job, boardId, now) {
	const { waiting, sent, promises } = await job.value(
		sql`select app.reminder_work(${boardId}, ${toIso(now() + LONGEST_REMINDER_LEAD)})`,
	);

	for (const batch of batchesOf(remindersOf(sent, prematureReminders, now()))) {
		await job.json(sql`
			select count(app.arm_reminder(card_id, stage_id, due_at, kind))
			from json_to_recordset(${batch})
				as early (card_id uuid, stage_id uuid, due_at timestamptz, kind notice_kind)`);
	}

	const due = remindersOf(waiting, pendingReminders, now()).filter(({ at }) => at <= now());
	for (const batch of batchesOf(due)) {
		await job.json(sql`
			select count(app.send_due_reminder(card_id, stage_id, due_at, kind))
			from json_to_recordset(${batch})
				as due (card_id uuid, stage_id uuid, due_at timestamptz, kind notice_kind)`);
	}

	for (const batch of batchesOf(promises)) {
		await job.json(sql`
			select count(app.tell_of_promise(card_id))
			from json_to_recordset(${batch}) as promise (card_id uuid)`);
	}
}

const remindersOf = (deadlines, rule, now) =>
	deadlines.flatMap((deadline) =>
		rule(deadline, now).map((reminder) => ({ ...deadline, ...reminder })),
	);

/** As JSON. A batch locks its workshop, then its cards by id, as every other transaction does. */
function batchesOf(items) {
	const inOrder = items.toSorted((a, b) => a.card_id.localeCompare(b.card_id));
	return slicesOf(inOrder, BATCH).map((batch) => JSON.stringify(batch));
}

/** The user's coming reminders, for a phone to schedule, as nothing else wakes a closed app. */
export async function listComingReminders(db, now) {
	const { deadlines, muted } = await db.value(sql`
		select json_build_object(
			'muted', (select muted_kinds from users where id = request.user_id()),
			'deadlines', app.own_coming_deadlines(${MOST_SCHEDULED}))`);

	return remindersOf(deadlines, pendingReminders, now)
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
