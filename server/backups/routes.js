import { sql } from "../database/sql.js";
import { wholeList } from "../http/lists.js";
import { count, id, instant, list, named, text } from "../http/shapes.js";

const backupShape = named("Backup", {
	id,
	taken_at: instant,
	status: text.describe("`ok` or `failed`. One that lacks files has failed"),
	kind: text.describe("`weekly`, `nightly` or `before_restore`"),
	missing_files: count,
});

export function backupRoutes(route) {
	route(
		"GET /workshops/:id/backups",
		{ summary: "When backups were taken, newest first (admins)", gives: list(backupShape) },
		async ({ db, params }) =>
			wholeList(
				await db.json(sql`
					select to_json(array(
						select app.backup_json(b) from backups b where workshop_id = w order by arrival desc))
					from app.require_role(${params.id}, 'admin') w`),
			),
	);
}
