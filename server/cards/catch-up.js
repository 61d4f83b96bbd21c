import { sql } from "../database/sql.js";
import { indexOldOrders } from "../search/indexing.js";
import { numberRanges } from "./number-ranges.js";

// Other workshops wait for a slice during a restore.
const SLICE = 50;

/**
 * Works out again all that is derived from a workshop's orders, after an upgrade or a restore.
 * Each step may run any number of times.
 */
export async function catchUp(db, workshopId) {
	for await (const { after, upTo } of numberRanges(db, workshopId, SLICE)) {
		await db.json(sql`
			select count(app.record_earlier_moves(id)) from cards
			where workshop_id = ${workshopId} and number > ${after} and number <= ${upTo}`);

		await db.json(sql`select app.tie_files_to_fields(${workshopId}, ${after}, ${upTo})`);

		// Writing a card makes its trigger derive the summary.
		await db.json(sql`
			update cards set version = version
			where workshop_id = ${workshopId} and number > ${after} and number <= ${upTo}`);
	}

	await indexOldOrders(db, workshopId);
}
