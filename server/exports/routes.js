import contentDisposition from "content-disposition";
import { XLSX_TYPE } from "../../rules/files.js";
import { exportRangeInput } from "../../rules/inputs/workshops.js";
import { toIso } from "../../rules/time.js";
import { addDays, instantAt } from "../../rules/zones.js";
import { sql } from "../database/sql.js";
import * as shapes from "../http/shapes.js";
import { hoursSheet } from "./hours.js";
import { ordersSheet } from "./orders.js";
import { writeWorkbook } from "./workbook.js";

const EXPORTS = {
	hours: {
		summary: "Hours per stage, of entries that ended in the range (admins)",
		sheet: hoursSheet,
	},
	orders: { summary: "The orders created in the range (admins)", sheet: ordersSheet },
};

export function exportRoutes(route) {
	for (const [kind, { summary, sheet }] of Object.entries(EXPORTS)) {
		route(
			`GET /boards/:id/exports/${kind}`,
			{ summary, query: exportRangeInput, gives: shapes.file },
			async ({ db, params, query: { from, to } }, reply) => {
				const { board, workshop } = await db.value(sql`
					select json_build_object('board', app.board_json(b),
						'workshop', app.workshop_json(app.require_role(b.workshop_id, 'admin')))
					from app.visible_board(${params.id}) b`);
				const midnight = (day) => toIso(instantAt(day, 0, workshop.time_zone));
				const range = {
					start: from ? midnight(from) : "-infinity",
					end: to ? midnight(addDays(to, 1)) : "infinity",
				};
				const workbook = await writeWorkbook(
					() => sheet(db, { board, workshop, range }),
					() => reply.raw.destroyed,
				);
				const name = [board.name.replace(/[\\/:*?"<>|\p{Cc}]/gu, "-"), kind, from, to].filter(
					Boolean,
				);
				reply
					.type(XLSX_TYPE)
					.header("content-disposition", contentDisposition(`${name.join(" ")}.xlsx`));
				return workbook ?? "";
			},
		);
	}
}
