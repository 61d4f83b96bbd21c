import { exportRangeInput, orderExportInput } from "../../rules/inputs/exports.js";
import { rangeOfDays } from "../../rules/zones.js";
import { tableInput } from "../../rules/inputs/table.js";
import { sql } from "../database/sql.js";
import * as shapes from "../http/shapes.js";
import { indexBeforeSearch } from "../search/indexing.js";
import { findOrderIds } from "../search/table.js";
import { hoursSheet } from "./hours.js";
import { ordersCreated, ordersSheet } from "./orders.js";
import { sendWorkbook } from "./send.js";
import { timeSheets } from "./time.js";

export function exportRoutes(route, { database, now, log }) {
	route(
		"GET /boards/:id/exports/orders",
		{
			summary: "The orders created in the range (admins)",
			query: orderExportInput,
			gives: shapes.file,
		},
		async ({ db, params, query }, reply) => {
			const { workshop, board } = await readBoard(db, params.id);
			const name = [board.name, "orders", query.from, query.to];

			return sendWorkbook({ reply, log }, workshop, name, async () => {
				const ids = await ordersCreated(db, board, rangeOf(query, workshop), query.status);
				return [ordersSheet(db, { workshop, boards: [board], now: now() }, ids)];
			});
		},
	);

	route(
		"GET /boards/:id/exports/orders/count",
		{
			summary: "How many orders that export would list (admins)",
			query: orderExportInput,
			gives: shapes.object({ count: shapes.count }),
		},
		async ({ db, params, query }) => {
			const { workshop, board } = await readBoard(db, params.id);
			const ids = await ordersCreated(db, board, rangeOf(query, workshop), query.status);

			return { count: ids.length };
		},
	);

	route(
		"GET /boards/:id/exports/hours",
		{
			summary: "Hours per stage, of entries that ended in the range (admins)",
			query: exportRangeInput,
			gives: shapes.file,
		},
		async ({ db, params, query }, reply) => {
			const { workshop, board } = await readBoard(db, params.id);
			const name = [board.name, "hours", query.from, query.to];

			return sendWorkbook({ reply, log }, workshop, name, async () => [
				await hoursSheet(db, board, rangeOf(query, workshop)),
			]);
		},
	);

	route(
		"GET /workshops/:id/exports/orders",
		{
			summary: "The orders that the table shows for these filters, in its order (admins)",
			query: tableInput,
			gives: shapes.file,
		},
		async ({ db, params, query }, reply) => {
			const { workshop, boards } = await readWorkshop(db, params.id);
			const shown = boards.filter(({ id }) => id === (query.board_id ?? id));

			return sendWorkbook({ reply, log }, workshop, [workshop.name, "orders"], async () => {
				if (query.q || query.customer) await indexBeforeSearch(database, db, workshop.id);
				const { ids } = await findOrderIds(db, workshop.id, query);

				return [ordersSheet(db, { workshop, boards: shown, now: now() }, ids)];
			});
		},
	);

	route(
		"GET /workshops/:id/exports/time",
		{
			summary: "Every time entry that ended in the range, and their sums (admins)",
			query: exportRangeInput,
			gives: shapes.file,
		},
		async ({ db, params, query }, reply) => {
			const { workshop, boards } = await readWorkshop(db, params.id);
			const name = [workshop.name, "time", query.from, query.to];

			return sendWorkbook({ reply, log }, workshop, name, () =>
				timeSheets(db, { workshop, boards }, rangeOf(query, workshop)),
			);
		},
	);
}

const readBoard = (db, id) =>
	db.value(sql`
		select json_build_object('board', app.board_json(b),
			'workshop', app.workshop_json(app.require_role(b.workshop_id, 'admin')))
		from app.visible_board(${id}) b`);

const readWorkshop = (db, id) =>
	db.value(sql`
		select json_build_object('workshop', app.workshop_json(w), 'boards',
			array(select app.board_json(b) from boards b where workshop_id = w order by position))
		from app.require_role(${id}, 'admin') w`);

const rangeOf = (days, workshop) => rangeOfDays(days, workshop.time_zone);
