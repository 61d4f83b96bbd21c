// The embedded database has one connection, so a workshop is read, written and erased in short
// transactions, between which other requests get their turn.
import { sql } from "../database/sql.js";
import { TABLES } from "./tables.js";

export const ORDERS_A_SLICE = 25;
const ARRIVALS_A_PAGE = 5_000;

/** The tables of which each slice holds some whole orders. */
export const ORDER_TABLES = TABLES.filter(({ sliced }) => sliced);

export const PAGED_TABLES = TABLES.filter(({ paged }) => paged);

/** The tables that are small enough for one transaction: the team, the boards and the like. */
export const SMALL_TABLES = TABLES.filter(({ sliced, paged }) => !sliced && !paged);

/** The values for each page of a paged table. */
export async function* pagesOf(db, workshopId) {
	const last = await db.value(sql`select last_value from arrival_order`);
	for (let after = 0; after < last; after += ARRIVALS_A_PAGE) {
		yield [workshopId, after, after + ARRIVALS_A_PAGE];
	}
}

/** A transaction that sees one instant, and writes times the same way on every server. */
export const readTogether = (db, work) =>
	db.transaction(
		async (tx) => {
			await tx.json(sql`select set_config('timezone', 'UTC', true)`);
			return work(tx);
		},
		{ snapshot: true },
	);

/** Each table's rows as text, a row a line, by the table's name. */
export async function readTables(tx, tables, values) {
	const texts = {};
	for (const { name, where, derived } of tables) {
		const row = derived ? `to_jsonb(t) - '{${derived}}'::text[]` : "to_json(t)";
		const text = `select string_agg((${row})::text || chr(10), '') from ${name} t where ${where}`;
		texts[name] = await tx.json({ text, values });
	}
	return texts;
}
