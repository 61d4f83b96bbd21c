import { sql } from "../database/sql.js";

/**
 * A workshop's card numbers in slices, for long reads. The embedded database has one
 * connection, on which other requests get their turn between slices.
 */
export async function* numberRanges(db, workshopId, size = 1_000) {
	const last = await db.value(sql`select last_card_number from workshops where id = ${workshopId}`);
	for (let after = 0; after < last; after += size) yield { after, upTo: after + size };
}
