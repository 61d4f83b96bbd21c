import { calendarOf } from "../../rules/calendar.js";
import { DAY, toIso } from "../../rules/time.js";
import { usualPerDay } from "../../rules/workload.js";
import { sql } from "../database/sql.js";

const LOOKING_BACK = 28 * DAY;

/** For each stage of the live boards, the deadlines that still lie on it, and what it gets done. */
export async function readWeekAhead(db, workshopId, now) {
	const { workshop, stages } = await db.value(sql`
		select app.stage_loads(${workshopId}, ${toIso(now - LOOKING_BACK)})`);
	const calendar = calendarOf(workshop);

	const items = stages.map(({ finished, since, ...stage }) => ({
		...stage,
		usual_per_day: usualPerDay(finished, since, now, calendar),
	}));
	return { items, next: null };
}
