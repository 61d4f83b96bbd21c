import { purchaseInput } from "../../rules/inputs/workshops.js";
import { sql } from "../database/sql.js";
import { wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { planShape } from "./shapes.js";

const { count, id, instant, object, text } = shapes;

export function planRoutes(route, { settings }) {
	route(
		"GET /workshops/:id/plan",
		{ summary: "The plan and its use", gives: planShape },
		({ db, params }) => db.json(sql`select app.read_plan(${params.id})`),
	);

	route(
		"POST /workshop/plan",
		{
			summary: "Buy Pro in the sandbox (admins). A receipt counts once",
			body: purchaseInput,
			gives: planShape,
		},
		({ db, body }) =>
			db.json(sql`
				select app.purchase(
					${body.workshop_id}, ${body.plan_id}, ${body.receipt}, ${settings.SANDBOX_BILLING})`),
	);

	route(
		"GET /workshops/:id/purchases",
		{
			summary: "The purchase ledger, newest first (admins)",
			gives: shapes.list(
				object({
					id,
					plan_id: text,
					months: count,
					by_user_id: id.nullable(),
					at: instant,
					ends_at: instant,
				}),
			),
		},
		({ db, params }) =>
			db
				.json(
					sql`select to_json(array(
						select json_build_object('id', id, 'plan_id', plan_id, 'months', months,
							'by_user_id', by_user_id, 'at', app.iso(at), 'ends_at', app.iso(ends_at))
						from purchases where workshop_id = w order by ends_at desc))
					from app.require_role(${params.id}, 'admin') w`,
				)
				.then(wholeList),
	);
}
