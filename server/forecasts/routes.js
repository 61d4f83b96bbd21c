import * as z from "zod";
import { forecast, unknownStages } from "../../rules/forecast.js";
import { id } from "../../rules/inputs/basics.js";
import { LIMITS } from "../../rules/limits.js";
import { toIso } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import * as shapes from "../http/shapes.js";
import { forecastOrder } from "./assess.js";
import { modelOf } from "./models.js";

const gives = shapes.named("Forecast", {
	likely_at: shapes.instant.nullable().describe("Half of such orders are finished by then"),
	safe_at: shapes.instant.nullable().describe("85 in 100 are"),
	longest_stage_id: shapes.id.nullable().describe("Where it has most time still to spend"),
	unknown_stage_ids: shapes.ids.describe("Stages with neither history nor usual hours"),
});

const routeQuery = z.object({
	stage_ids: z
		.string()
		.transform((list) => list.split(","))
		.pipe(z.array(id).max(LIMITS.stages))
		.optional()
		.describe("The route, with commas between. All stages if left out"),
});

export function forecastRoutes(route, services) {
	route(
		"GET /cards/:id/forecast",
		{ summary: "When an open order is likely to be finished", gives },
		({ db, params }) => forecastCard(services, db, params.id),
	);

	route(
		"GET /boards/:id/forecast",
		{ summary: "When an order entered now is likely to be finished", query: routeQuery, gives },
		({ db, params, query }) => forecastNewOrder(services, db, params.id, query.stage_ids),
	);
}

async function forecastCard(services, db, cardId) {
	const boardId = await db.value(sql`select to_json(board_id) from app.visible_card(${cardId})`);
	const learnt = await modelOf(services, boardId);
	const [order] = await services.database.job.value(
		sql`select app.order_logs(${[cardId]}::uuid[])`,
	);

	return order?.route ? answer(learnt, order.route, forecastOrder(learnt, order)) : NO_FORECAST;
}

async function forecastNewOrder(services, db, boardId, wanted) {
	const stageIds = await db.value(
		sql`select to_json(app.stage_order(id)) from app.visible_board(${boardId})`,
	);
	const route = wanted ?? stageIds;
	if (!route.every((stageId) => stageIds.includes(stageId))) throw new Refusal("unknown_stage");

	const learnt = await modelOf(services, boardId);
	return answer(learnt, route, forecast(learnt.model, { route, entered: learnt.model.now }));
}

const NO_FORECAST = {
	likely_at: null,
	safe_at: null,
	longest_stage_id: null,
	unknown_stage_ids: [],
};

function answer({ model }, route, dates) {
	if (!dates) return { ...NO_FORECAST, unknown_stage_ids: unknownStages(model, route) };

	return {
		...NO_FORECAST,
		likely_at: toIso(dates.likely),
		safe_at: toIso(dates.safe),
		longest_stage_id: dates.longest,
	};
}
