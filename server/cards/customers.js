import { searchableProse, searchWords } from "../../rules/text.js";
import { sql } from "../database/sql.js";
import { findLatest } from "../search/search.js";

const ORDERS_SEARCHED = 200;
const MOST_SUGGESTED = 4;

/** Each comes once, with the last phone that was given for them. */
export async function findCustomers(db, workshopId, query) {
	const words = searchWords(query);
	const ids = await findLatest(db, workshopId, words, ORDERS_SEARCHED);
	const orders = await db.rows(sql`
		select customer as name, customer_phone as phone
		from unnest(${ids}::uuid[]) found
		join cards on id = found
		where customer <> '' order by number desc`);

	const customers = new Map();

	for (const { name, phone } of orders) {
		if (!words.every((word) => searchableProse(name).includes(word))) continue;

		const known = customers.get(name.toLowerCase());
		customers.set(name.toLowerCase(), { name: known?.name ?? name, phone: known?.phone || phone });
	}

	return { items: [...customers.values()].slice(0, MOST_SUGGESTED), next: null };
}
