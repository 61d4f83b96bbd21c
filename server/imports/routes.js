import { randomUUID } from "node:crypto";
import { importQuery } from "../../rules/inputs/imports.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { count, list, object } from "../http/shapes.js";
import { indexAllWorkshops } from "../search/indexing.js";
import { createTurns } from "../turns.js";
import { previewImport } from "./preview.js";
import { receiveFile } from "./read-file.js";
import { importShape, outcomeShape } from "./shapes.js";
import { storeImport, undoImport } from "./store.js";

export function importRoutes(route, { database, now, log }) {
	// A workshop's imports take turns, so that their number adds nothing to the server's memory.
	const inTurn = createTurns();

	route(
		"POST /boards/:id/imports",
		{
			summary: "Import .xlsx, CSV or pasted rows, as the multipart part `file` (admins)",
			query: importQuery,
			gives: outcomeShape,
		},
		async (request) => {
			const { db, params, query } = request;
			const readSetting = () => db.value(sql`select app.board_for_import(${params.id})`);
			const { workshop } = await readSetting();

			return inTurn(workshop.id, async () => {
				const bytes = await receiveFile(request);
				const setting = { ...(await readSetting()), now: now() };
				const outcome = await runImport({ db, database }, setting, bytes, query);

				// So that the next search need not wait for it.
				if (outcome.created > 0) {
					indexAllWorkshops({ database }).catch((error) =>
						log.warn({ err: error }, "Indexing failed"),
					);
				}

				const [stored] = await db.rows(sql`select card_ids from imports where id = ${outcome.id}`);
				return { ...outcome, card_ids: stored?.card_ids ?? [] };
			});
		},
	);

	route(
		"GET /boards/:id/imports",
		{
			summary: "The latest imports that are running or can be undone (admins)",
			gives: list(importShape),
		},
		async ({ db, params }) => ({
			items: await db.rows(sql`
				select i.id, i.by_user_id, app.iso(i.at) as at, i.state, i.total, i.created
				from app.visible_board(${params.id}) b, app.require_role(b.workshop_id, 'admin') w, imports i
				where i.board_id = b.id and i.workshop_id = w and i.state in ('running', 'done')
				order by i.arrival desc limit 5`),
			next: null,
		}),
	);

	route(
		"DELETE /imports/:id",
		{
			summary: "Undo an import, for the orders that nobody has touched (admins)",
			gives: object({ removed: count }),
		},
		async ({ db, params }) => ({ removed: await undoImport({ db, database }, params.id) }),
	);
}

async function runImport(scopes, setting, bytes, query) {
	const { db } = scopes;
	const { orders, ...report } = await previewImport(db, setting, bytes, query);
	if (query.dry_run) return { id: null, created: 0, ...report, orders };

	const id = query.id ?? randomUUID();
	const earlier = await db.value(sql`select app.created_by_import(${id}, ${setting.board.id})`);
	if (earlier !== null) return { id, created: earlier, ...report, problems: [], skipped: [] };

	if (report.problems.length > 0) {
		const [{ row, column, message }] = report.problems;
		throw new Refusal("import_problems", { row, column, detail: message, ...report });
	}

	const preview = { orders, columns: orders.length > 0 ? report.columns : [] };
	return {
		id,
		created: await storeImport(scopes, id, setting.board, preview, query.admins_only),
		...report,
	};
}
