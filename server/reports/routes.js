import * as z from "zod";
import { id } from "../../rules/inputs/basics.js";
import { exportRangeInput } from "../../rules/inputs/exports.js";
import { GROUPS } from "../../rules/report.js";
import * as shapes from "../http/shapes.js";
import { listReportOrders, readReport } from "./report.js";
import { reportedOrderShape, reportShape } from "./shapes.js";

const ordersQuery = exportRangeInput.safeExtend({
	group: z.enum([...Object.keys(GROUPS), "person"]),
	of: id.optional().describe("The stage for `stage` and `reworked`, or the user for `person`"),
	cursor: z.coerce.number().int().min(0).default(0),
});

export function reportRoutes(route) {
	route(
		"GET /workshops/:id/report",
		{
			summary: "Numbers on the orders finished and the hours worked in a range of days (admins)",
			query: exportRangeInput,
			gives: reportShape,
		},
		({ db, params, query }) => readReport(db, params.id, query),
	);

	route(
		"GET /workshops/:id/report/orders",
		{
			summary: "The orders behind one of the report's numbers (admins)",
			query: ordersQuery,
			gives: shapes.list(reportedOrderShape),
		},
		({ db, params, query }) => listReportOrders(db, params.id, query),
	);
}
