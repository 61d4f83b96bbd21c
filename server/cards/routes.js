import * as z from "zod";
import { id } from "../../rules/inputs/basics.js";
import {
	bulkChangeInput,
	cardChangeInput,
	cardInput,
	holdInput,
	moveInput,
	postponementInput,
} from "../../rules/inputs/cards.js";
import { sql } from "../database/sql.js";
import { wholeList } from "../http/lists.js";
import * as shapes from "../http/shapes.js";
import { changeCards } from "./change-many.js";
import { changeCard, createCard } from "./save-card.js";
import { bulkResultShape, cardShape, eventShape, moveResultShape } from "./shapes.js";

export function cardRoutes(route) {
	route(
		"POST /boards/:id/cards",
		{
			summary: "Create a card. A repeated id creates it once",
			body: cardInput,
			gives: cardShape,
		},
		({ db, params, body }) => createCard(db, params.id, body),
	);

	route("GET /cards/:id", { summary: "A card", gives: cardShape }, ({ db, params }) =>
		db.json(sql`select app.read_card(${params.id})`),
	);

	route(
		"PATCH /cards/:id",
		{
			summary: "Change a card. Values and schedule steps that are left out stay, and null clears",
			body: cardChangeInput,
			gives: z.union([cardShape, shapes.object({ id: shapes.id, hidden: shapes.flag })]),
		},
		({ db, params, body }) => changeCard(db, params.id, body),
	);

	route(
		"GET /cards/:id/history",
		{ summary: "All that has happened to an order, newest first", gives: shapes.list(eventShape) },
		async ({ db, params }) => wholeList(await db.json(sql`select app.read_history(${params.id})`)),
	);

	route(
		"POST /workshops/:id/bulk-changes",
		{
			summary: "Make one change to many cards, and list those refused. A repeated id makes it once",
			body: bulkChangeInput,
			gives: bulkResultShape,
		},
		({ db, params, body }) => changeCards(db, params.id, body),
	);

	delayRoutes(route);
	moveRoutes(route);
	findingRoutes(route);
}

function delayRoutes(route) {
	const gives = cardShape;

	route(
		"POST /cards/:id/postponements",
		{
			summary: "Change deadlines from what they were seen to be. A repeat changes nothing",
			body: postponementInput,
			gives,
		},
		({ db, params, body }) =>
			db.json(sql`select app.postpone_card(${params.id}, ${JSON.stringify(body.steps)})`),
	);

	route(
		"POST /cards/:id/hold",
		{ summary: "Put an order on hold, which stops its timers", body: holdInput, gives },
		({ db, params, body }) => db.json(sql`select app.hold_card(${params.id}, ${body.reason})`),
	);

	route("DELETE /cards/:id/hold", { summary: "Lift an order's hold", gives }, ({ db, params }) =>
		db.json(sql`select app.hold_card(${params.id}, null)`),
	);
}

function moveRoutes(route) {
	const gives = moveResultShape;

	route(
		"POST /cards/:id/moves",
		{
			summary: "Move a card, or finish it with a null stage. A repeated id moves it once",
			body: moveInput,
			gives,
		},
		({ db, params, body }) =>
			db.json(
				sql`select app.move_card(${params.id}, ${body.id}, ${body.from_stage_id},
					${body.to_stage_id}, ${body.reason})`,
			),
	);

	route(
		"POST /cards/:id/moves/:move_id/undo",
		{ summary: "Undo one's own last move", gives },
		({ db, params }) => db.json(sql`select app.undo_move(${params.id}, ${params.move_id})`),
	);

	route(
		"POST /cards/:id/cancel",
		{ summary: "Cancel an order (admins)", gives },
		({ db, params }) => db.json(sql`select app.cancel_card(${params.id})`),
	);

	route(
		"POST /cards/:id/reopen",
		{
			summary: "Reopen a done or cancelled order (admins)",
			body: z.object({ stage_id: id }),
			gives,
		},
		({ db, params, body }) => db.json(sql`select app.reopen_card(${params.id}, ${body.stage_id})`),
	);
}

function findingRoutes(route) {
	const cardId = shapes.object({ card_id: shapes.id });

	route(
		"GET /qr/:token",
		{ summary: "The card that a QR code stands for", gives: cardId },
		({ db, params }) => db.json(sql`select app.card_for_code(${params.token})`),
	);

	route(
		"GET /workshops/:id/numbered",
		{
			summary: "The card with a number",
			query: z.object({ number: z.coerce.number().pipe(z.int32()) }),
			gives: cardId,
		},
		({ db, params, query }) =>
			db.json(sql`select app.card_for_number(${params.id}, ${query.number})`),
	);

	route(
		"POST /me/visible-cards",
		{
			summary: "Which of these cards the user can still see, for pruning a cache",
			body: z.object({ ids: z.array(id).max(1_000) }),
			gives: shapes.object({ ids: shapes.array(shapes.id) }),
		},
		({ db, body }) =>
			db.json(sql`
				select json_build_object('ids', array(
					select wanted from unnest(${body.ids}::uuid[]) wanted
					where (select true from cards where id = wanted)))`),
	);
}
