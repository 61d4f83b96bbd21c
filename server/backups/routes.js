import { sql } from "../database/sql.js";
import { wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";

const { id, instant, object, text } = shapes;

export function backupRoutes(route) {
	route(
		"GET /workshops/:id/backups",
		{
			summary: "When backups were taken, newest first (admins)",
			gives: shapes.list(object({ id, taken_at: instant, status: text })),
		},
		async ({ db, params }) =>
			wholeList(
				await db.json(sql`
					select to_json(array(
						select json_build_object('id', id, 'taken_at', app.iso(taken_at), 'status', status)
						from backups where workshop_id = w order by taken_at desc))
					from app.require_role(${params.id}, 'admin') w`),
			),
	);
}
