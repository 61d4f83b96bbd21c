import { sql } from "../database/sql.js";
import { numberRanges } from "../cards/number-ranges.js";

/** One row for each stage. A deleted stage has one only where it has hours. */
export async function hoursSheet(db, { board, range }) {
	const minutes = new Map();
	for await (const { after, upTo } of numberRanges(db, board.workshop_id)) {
		const totals = await db.value(sql`
			select coalesce(json_object_agg(stage_id, minutes), '{}') from (
				select t.stage_id, sum(t.minutes) as minutes from cards c join time_logs t on t.card_id = c.id
				where c.workshop_id = ${board.workshop_id} and c.number > ${after} and c.number <= ${upTo}
					and c.board_id::text = ${board.id} and t.ended_at >= ${range.start} and t.ended_at < ${range.end}
				group by t.stage_id) totals`);
		for (const [id, sum] of Object.entries(totals)) minutes.set(id, (minutes.get(id) ?? 0) + sum);
	}

	const deleted = board.deleted_stages.filter(({ id }) => minutes.has(id));
	const rows = [...board.stages, ...deleted].map(({ id, name }) => [
		name,
		(minutes.get(id) ?? 0) / 60,
	]);
	return {
		name: "Hours",
		columns: [{ title: "Stage" }, { title: "Hours", kind: "hours" }],
		rowCount: rows.length,
		pages: [rows],
	};
}
