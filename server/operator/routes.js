import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { flag, object } from "../http/shapes.js";

export function serverRoutes(route, { database }) {
	route(
		"GET /health",
		{
			summary: "200 while the database answers and takes changes",
			open: true,
			gives: object({ ok: flag }),
		},
		async () => {
			const isReadOnly = await database.visitor.value(
				sql`select to_json(current_setting('transaction_read_only')::boolean)`,
			);
			if (isReadOnly) throw new Refusal(database.embedded ? "disk_full" : "database_down");
			return { ok: true };
		},
	);
}
