import { sql } from "../database/sql.js";
import { OperatorError } from "../errors.js";
import {
	ORDER_TABLES,
	ORDERS_A_SLICE,
	PAGED_TABLES,
	pagesOf,
	readTables,
	readTogether,
	SMALL_TABLES,
} from "./slices.js";

/** What was read so far no longer fits the workshop, so the backup has to start again. */
export class ChangedMeanwhile extends OperatorError {
	constructor() {
		super("The workshop's stages, fields, team or files kept changing during the backup.");
	}
}

/**
 * Copies a workshop's rows into `spool`, and describes them for the manifest. Each order is read
 * at one instant with all that hangs on it. What orders refer to is read last, so it is all there.
 */
export async function readWorkshop(db, workshopId, spool) {
	const describe = (tx) => tx.value(sql`select app.describe_for_backup(${workshopId})`);
	const keep = async (texts) => {
		for (const [name, text] of Object.entries(texts)) await spool.append(name, text);
	};
	const start = await describe(db);

	for await (const page of pagesOf(db, workshopId)) {
		await keep(await readTogether(db, (tx) => readTables(tx, PAGED_TABLES, page)));
	}

	for (let after = 0; ; after += ORDERS_A_SLICE) {
		const upTo = after + ORDERS_A_SLICE;
		const { texts, end } = await readTogether(db, async (tx) => {
			const { layout, last_card_number: lastNumber, description } = await describe(tx);
			if (layout !== start.layout) throw new ChangedMeanwhile();

			const orders = await readTables(tx, ORDER_TABLES, [workshopId, after, upTo]);
			if (upTo < lastNumber) return { texts: orders };

			const rest = await readTables(tx, SMALL_TABLES, [workshopId]);
			return { texts: { ...orders, ...rest }, end: description };
		});

		await keep(texts);
		if (end) return end;
	}
}
