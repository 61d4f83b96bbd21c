import { countStates } from "../../rules/deadlines.js";
import { sql } from "../database/sql.js";

/** The deadlines go out too, so that the app's counts turn by themselves, by the same rule. */
export async function listBoards(db, workshopId, includeArchived, now) {
	const boards = await db.value(sql`
		select to_json(array(
			select json_build_object('layout', layout, 'deadlines', array(
				select (date_part('epoch', due_at) * 1000)::bigint from cards
				where board_id = b.id and status = 'open' and not b.archived))
			from boards b, app.board_layout(b) layout
			where workshop_id = w and (${includeArchived} or not archived) order by position))
		from app.require_role(${workshopId}, 'member') w`);

	const items = boards.map(({ layout, deadlines }) => {
		const { soon, late } = countStates(deadlines, now());
		return {
			...layout,
			card_count: deadlines.length,
			overdue_count: late,
			due_soon_count: soon,
			deadlines: deadlines.filter((dueAt) => dueAt !== null),
		};
	});
	return { items, next: null };
}
