import * as z from "zod";
import { text } from "../../rules/inputs/basics.js";
import { tableInput } from "../../rules/inputs/table.js";
import { LIMITS } from "../../rules/limits.js";
import { summaryShape } from "../cards/shapes.js";
import { pageQuery } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { listFinished } from "./finished.js";
import { indexBeforeSearch } from "./indexing.js";
import { searchOrders } from "./search.js";
import { listOrders } from "./table.js";

const match = shapes.object({
	in: z.enum(["phone", "description", "field", "comment", "file"]),
	field_id: shapes.id.nullable(),
	text: shapes.text,
});

const foundShape = summaryShape.extend({
	matches: shapes.array(match).describe("Where it matched, if not in its summary"),
});

const rowShape = summaryShape.extend({
	created_at: shapes.instant,
	values: z.record(shapes.id, z.union([shapes.text, z.number()])),
});

const rowsBefore = z.coerce.number().pipe(z.int32().min(0)).default(0);

export function searchRoutes(route, { database }) {
	route(
		"GET /workshops/:id/search",
		{
			summary: "Find any order by its numbers, texts, fields, comments or file names",
			query: pageQuery.extend({ q: text(LIMITS.title).default("") }),
			gives: shapes.list(foundShape),
		},
		async ({ db, params, query }) => {
			await indexBeforeSearch(database, db, params.id);
			return searchOrders(db, params.id, query.q, query.cursor);
		},
	);

	route(
		"GET /workshops/:id/orders",
		{
			summary: "Orders as a table, filtered and sorted, with their fields",
			query: tableInput.extend({ cursor: rowsBefore }),
			gives: shapes.list(rowShape).extend({ total: shapes.count }),
		},
		async ({ db, params, query }) => {
			if (query.q || query.customer) await indexBeforeSearch(database, db, params.id);
			return listOrders(db, params.id, query);
		},
	);

	route(
		"GET /boards/:id/finished",
		{
			summary: "Done and cancelled orders, last finished first",
			query: pageQuery,
			gives: shapes.list(summaryShape.extend({ arrival: shapes.count })),
		},
		({ db, params, query }) => listFinished(db, params.id, query.cursor),
	);
}
