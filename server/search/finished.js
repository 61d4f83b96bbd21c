import { sql } from "../database/sql.js";
import { page, PAGE_SIZE } from "../http/lists.js";

/** Only the user's own stages and cards are read, however many orders others have finished since. */
export async function listFinished(db, boardId, cursor) {
	const cards = await db.value(sql`
		select to_json(array(
			select (select summary::jsonb from cards where id = latest.id)
				|| jsonb_build_object('arrival', closed_order)
			from (
				select in_stage.* from stages s, lateral (
					select id, closed_order from cards
					where board_id = b.id and stage_id = s.id and status <> 'open'
						and closed_order < ${cursor}
					order by closed_order desc limit ${PAGE_SIZE + 1}) in_stage
				where s.board_id = b.id and app.works_in_stage(b.workshop_id, s.id)
				union (
					select id, closed_order from cards
					where holder_id = request.user_id() and board_id = b.id and closed_order < ${cursor}
					order by closed_order desc limit ${PAGE_SIZE + 1})
				order by closed_order desc limit ${PAGE_SIZE + 1}) latest
			order by closed_order desc))
		from app.visible_board(${boardId}) b`);

	return page(cards);
}
