import { excerpt, searchableCode, searchWords } from "../../rules/text.js";
import { sql } from "../database/sql.js";
import { page, PAGE_SIZE } from "../http/lists.js";
import { indexQuery, likePatterns } from "./words.js";

const LARGEST_NUMBER = 2 ** 31 - 1;

/** Newest first, after the orders whose number or job number is exactly what was typed. */
export async function searchOrders(db, workshopId, query, cursor) {
	const words = searchWords(query);
	const patterns = likePatterns(words);
	const number = Number(/^#?(\d{1,9})$/.exec(query)?.[1] ?? 0);

	const { exact, others, matched } = await db.value(sql`
		select json_build_object(
			'exact', array(
				select (select summary::json from cards where id = hit) from unnest(exact) hit),
			'others', array(
				select (select summary::json from cards where id = hit) from unnest(others) hit),
			'matched', app.matched_parts(${workshopId}, others, ${patterns}))
		from app.exactly_numbered(${workshopId}, ${number}, ${searchableCode(query)}) exact,
			app.search_cards(${workshopId}, ${indexQuery(words) || null}::tsquery, ${patterns},
				${Math.min(cursor, LARGEST_NUMBER)}, ${PAGE_SIZE + 1}) others`);

	const first = exact.filter(Boolean);
	const { items, next } = page(others.filter(Boolean), "number");
	const rest = items.filter((card) => !first.some(({ id }) => id === card.id));

	return {
		items: [...(cursor > LARGEST_NUMBER ? first : []), ...rest].map((card) => ({
			...card,
			matches: (matched[card.id] ?? []).map((match) => describeMatch(match, words)),
		})),
		next,
	};
}

/** The ids of the latest orders that have all the `words`. */
export const findLatest = (db, workshopId, words, most) =>
	db.value(sql`
		select to_json(app.search_cards(${workshopId}, ${indexQuery(words) || null}::tsquery,
			${likePatterns(words)}, ${LARGEST_NUMBER}, ${most}))`);

function describeMatch([part, written], words) {
	const kind = /^(phone|description|comment|file)/.exec(part)?.[1] ?? "field";

	return {
		in: kind,
		field_id: kind === "field" ? part : null,
		text: excerpt(written ?? "", words),
	};
}
