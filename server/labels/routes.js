import * as z from "zod";
import { requiredText } from "../../rules/inputs/basics.js";
import { LIMITS } from "../../rules/limits.js";
import { readOrderName } from "../../rules/links.js";
import { summaryShape } from "../cards/shapes.js";
import { sql } from "../database/sql.js";
import { wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";

export function labelRoutes(route) {
	route(
		"GET /workshops/:id/lookup",
		{
			summary: "The cards whose number or job number is `name`",
			query: z.object({ name: requiredText(LIMITS.title) }),
			gives: shapes.list(summaryShape),
		},
		async ({ db, params, query }) => {
			const { number, reference } = readOrderName(query.name);
			return wholeList(
				await db.json(sql`select app.cards_numbered(${params.id}, ${number}, ${reference})`),
			);
		},
	);
}
