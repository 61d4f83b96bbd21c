import { searchWords } from "../../rules/text.js";
import { sql } from "../database/sql.js";
import { indexQuery, likePatterns } from "./words.js";

// As many as can be acted on at once.
const ROWS_A_PAGE = 200;

/** A page of the table. Its cursor is the number of rows before it. */
export async function listOrders(db, workshopId, { cursor, ...filters }) {
	const { ids, total } = await findOrderIds(db, workshopId, filters, cursor, ROWS_A_PAGE);

	const items = await db.value(sql`
		select to_json(array(
			select (
				select summary::jsonb || jsonb_build_object(
					'created_at', app.iso(created_at), 'values', app.visible_values(id))
				from cards where id = wanted)
			from unnest(${ids}::uuid[]) wanted))`);

	const reached = cursor + ids.length;
	return { items: items.filter(Boolean), next: reached < total ? String(reached) : null, total };
}

/** `{ ids, total }` of the orders that `filters` (see tableInput) choose, in the table's order. */
export function findOrderIds(db, workshopId, { q, customer, ...filters }, skip = 0, most = null) {
	const ofCustomer = searchWords(customer);
	const words = [...searchWords(q), ...ofCustomer];
	const wanted = {
		...filters,
		keys: indexQuery(words),
		patterns: likePatterns(words),
		customer_patterns: likePatterns(ofCustomer),
	};

	return db.value(sql`select app.table_orders(${workshopId}, ${wanted}, ${skip}, ${most})`);
}
