import { numberRanges } from "../cards/number-ranges.js";
import { sql } from "../database/sql.js";

/** One row for each stage. A deleted stage has one only where it has hours. */
export async function hoursSheet(db, board, range) {
	const minutes = new Map();

	for await (const { after, upTo } of numberRanges(db, board.workshop_id)) {
		const totals = await db.rows(sql`
			select t.stage_id, sum(t.minutes) from cards c join time_logs t on t.card_id = c.id
			where c.workshop_id = ${board.workshop_id} and c.number > ${after} and c.number <= ${upTo}
				and (c.board_id = ${board.id}) is true
				and t.ended_at >= ${range.start} and t.ended_at < ${range.end}
			group by t.stage_id`);
		for (const { stage_id: id, sum } of totals) minutes.set(id, (minutes.get(id) ?? 0) + sum);
	}

	const stages = [...board.stages, ...board.deleted_stages.filter(({ id }) => minutes.has(id))];
	return {
		name: "Hours",
		columns: [
			{ title: "Stage", of: ({ name }) => name },
			{ title: "Hours", kind: "hours", of: ({ id }) => (minutes.get(id) ?? 0) / 60 },
		],
		pages: [stages].values(),
	};
}
