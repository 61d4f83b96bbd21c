import { searchableCode, searchableProse } from "../../rules/text.js";
import { numberRanges } from "../cards/number-ranges.js";
import { sql } from "../database/sql.js";
import { tryEach } from "../try-each.js";

// One transaction's worth, which others then wait for.
const ORDERS_AT_ONCE = 50;
const CHARACTERS_AT_ONCE = 100_000;

// What PostgreSQL is sure to index of one order. Only its different words count towards this.
const MOST_CHARACTERS = 60_000;

const PROSE = /^(title|customer|description|comment)/;

/** The job, which keeps a search from having much to index first. */
export async function indexAllWorkshops({ database }) {
	const workshopIds = await database.job.value(sql`select app.workshops_to_index()`);
	await tryEach(workshopIds, (workshopId) => indexChangedOrders(database.job, workshopId));
}

/** After an upgrade or a restore. `db` is the operator's. */
export async function indexOldOrders(db, workshopId) {
	for await (const { after, upTo } of numberRanges(db, workshopId)) {
		await db.json(sql`
			insert into card_texts (card_id, workshop_id, number)
			select id, workshop_id, number from cards
			where workshop_id = ${workshopId} and number > ${after} and number <= ${upTo}
			on conflict do nothing`);
	}

	await indexChangedOrders(db, workshopId);
}

/** So that a search finds what was written a moment ago. `db` is the searcher's. */
export async function indexBeforeSearch(database, db, workshopId) {
	const isNeeded = await db.value(sql`select to_json(app.has_stale_texts(${workshopId}))`);
	if (isNeeded) await indexChangedOrders(database.job, workshopId);
}

async function indexChangedOrders(db, workshopId) {
	for (let hasMore = true; hasMore;) {
		hasMore = await db.transaction((tx) => indexSome(tx, workshopId));
	}
}

async function indexSome(tx, workshopId) {
	const taken = await tx.value(sql`select app.take_stale_texts(${workshopId}, ${ORDERS_AT_ONCE})`);
	const texts = [];
	let characters = 0;

	for (const order of taken) {
		texts.push(asSearched(order));
		characters += texts.at(-1).text.length;
		if (characters > CHARACTERS_AT_ONCE) break;
	}
	if (texts.length > 0) await tx.json(sql`select app.store_texts(${JSON.stringify(texts)})`);

	return texts.length < taken.length || taken.length === ORDERS_AT_ONCE;
}

function asSearched({ id, parts }) {
	const searched = Object.entries(parts)
		.map(([name, written]) => [
			name,
			(PROSE.test(name) ? searchableProse : searchableCode)(String(written ?? "")),
		])
		.filter(([, text]) => text !== "")
		.sort(([a], [b]) => a.startsWith("comment") - b.startsWith("comment"));

	const words = new Set(searched.flatMap(([, text]) => text.split(" ")));
	const text = [...words].join(" ").slice(0, MOST_CHARACTERS).toWellFormed();

	return { id, text, parts: Object.fromEntries(searched) };
}
