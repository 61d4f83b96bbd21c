import { randomUUID } from "node:crypto";
import * as z from "zod";
import { text } from "../../rules/inputs/basics.js";
import { boardChangeInput, boardInput } from "../../rules/inputs/boards.js";
import { LIMITS } from "../../rules/limits.js";
import { findCustomers } from "../cards/customers.js";
import { sql } from "../database/sql.js";
import { wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { indexBeforeSearch } from "../search/indexing.js";
import { changeBoard, previewChange } from "./change-board.js";
import { createBoardReader } from "./kept-boards.js";
import { listBoards } from "./list-boards.js";
import { effectsShape, layoutShape } from "./shapes.js";
import { boardShape, summaryShape } from "../cards/shapes.js";

const { array, count } = shapes;

export function boardRoutes(route, { database, now }) {
	route(
		"GET /workshops/:id/boards",
		{
			summary:
				"The boards that the user can access, with counts of the open cards that they can see",
			query: z.object({ include_archived: z.stringbool().default(false) }),
			gives: shapes.list(
				layoutShape.extend({
					card_count: count,
					overdue_count: count,
					due_soon_count: count,
					deadlines: array(count).describe("The counted cards' deadlines, in ms since 1970"),
				}),
			),
		},
		({ db, params, query }) => listBoards(db, params.id, query.include_archived, now),
	);

	route(
		"POST /workshops/:id/boards",
		{
			summary: "Create a board (admins). A repeated id creates it once",
			body: boardInput,
			gives: boardShape,
		},
		({ db, params, body: { id = randomUUID(), ...board } }) =>
			db.transaction(async (tx) => {
				await tx.json(sql`select app.create_board(${params.id}, ${id}, ${board})`);
				return tx.json(sql`select app.read_board(${id})`);
			}),
	);

	route(
		"GET /boards/:id",
		{ summary: "A board with its visible open cards", gives: boardShape },
		createBoardReader(),
	);

	route(
		"PATCH /boards/:id",
		{
			summary: "Change a board (admins). A stage or field that is left out of its list is deleted",
			body: boardChangeInput,
			gives: boardShape,
		},
		({ db, params, body }) => changeBoard(database, db, params.id, body),
	);

	route(
		"POST /boards/:id/preview",
		{
			summary: "What a change to a board would do to its orders (admins). Nothing is saved",
			body: boardChangeInput,
			gives: effectsShape,
		},
		({ db, params, body }) => previewChange(database, db, params.id, body),
	);

	route(
		"GET /workshops/:id/customers",
		{
			summary: "Customers of the visible orders whose name holds the text, most recent first",
			query: z.object({ q: text(LIMITS.customer).default("") }),
			gives: shapes.list(shapes.object({ name: shapes.text, phone: shapes.text })),
		},
		async ({ db, params, query }) => {
			await indexBeforeSearch(database, db, params.id);
			return findCustomers(db, params.id, query.q);
		},
	);

	route(
		"GET /workshops/:id/open-cards",
		{ summary: "The visible open cards of all live boards", gives: shapes.list(summaryShape) },
		async ({ db, params }) =>
			wholeList(
				await db.json(sql`
					select concat('[', (
						select string_agg(app.open_card_summaries(id), ',') from boards
						where workshop_id = w and not archived), ']')
					from app.require_role(${params.id}, 'member') w`),
			),
	);
}
