import { sql } from "../database/sql.js";

const BATCH = 1_000;

/** In batches, between which other requests get their turn. */
export async function markAllRead(db) {
	let marked;
	do {
		marked = await db.value(sql`
			with changed as (
				update notices set read = true
				where id = any (array(
					select id from notices where user_id = request.user_id() and not read limit ${BATCH}))
				returning id)
			select count(*) from changed`);
	} while (marked === BATCH);

	return db.json(sql`select app.announce_notices_read(null)`);
}
