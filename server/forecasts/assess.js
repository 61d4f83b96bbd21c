import { setImmediate as nextTurn } from "node:timers/promises";
import { forecast } from "../../rules/forecast.js";
import { isAtRisk } from "../../rules/forecast/risk.js";
import { visitsOf } from "../../rules/forecast/visits.js";
import { toIso } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { tryEach } from "../try-each.js";
import { logsOf, modelOf } from "./models.js";

// Changes are gathered for this long, so that a burst of moves is assessed once.
const GATHERING = 2_000;

/** The job: learns each board afresh, and marks the orders that are at risk. */
export async function assessAllOrders(services) {
	const { job } = services.database;

	await tryEach(await job.value(sql`select app.boards_to_forecast()`), async (boardId) => {
		const ids = await job.value(sql`select app.orders_to_assess(${boardId})`);
		if (ids.length > 0) await assess(services, boardId, ids, { isRenewed: true });
	});
}

/** Between the job's runs, assesses a promised order soon after it changes. Gives how to stop. */
export function watchOrders(services) {
	let changed = new Map();
	let work = Promise.resolve();

	function note(events) {
		for (const [, , , { card }] of events) {
			if (card?.status !== "open" || !(card.promised_at || card.at_risk)) continue;

			if (!changed.has(card.board_id)) changed.set(card.board_id, new Set());
			changed.get(card.board_id).add(card.id);
		}
	}

	async function assessChanged() {
		const boards = changed;
		changed = new Map();

		await tryEach(boards, ([boardId, ids]) => assess(services, boardId, [...ids]));
	}

	const report = (error) => services.log.error({ err: error }, "Assessing changed orders failed");
	const timer = setInterval(() => (work = work.then(assessChanged).catch(report)), GATHERING);
	services.committed.on("events", note);

	return () => {
		clearInterval(timer);
		services.committed.off("events", note);
		return work;
	};
}

async function assess(services, boardId, ids, options) {
	const { database } = services;
	const learnt = await modelOf(services, boardId, options);
	if (!learnt) return;

	for await (const orders of logsOf(database, ids)) {
		const findings = [];

		for (const order of orders.filter(({ route }) => route)) {
			const dates = forecastOrder(learnt, order);
			const atRisk = isAtRisk(dates?.likely, order.promised_at, learnt.model.now);

			if (atRisk !== order.at_risk || (dates && !order.has_safe_date)) {
				const { id, version } = order;
				findings.push({ id, version, at_risk: atRisk, safe_at: dates && toIso(dates.safe) });
			}

			await nextTurn();
		}

		if (findings.length > 0) {
			await database.job.json(
				sql`select app.save_assessments(${boardId}, ${JSON.stringify(findings)})`,
			);
		}
	}
}

export function forecastOrder({ model, calendar }, { id, route, events }) {
	const { entered = model.now, held } = visitsOf(id, events, model.now, calendar).at(-1) ?? {};

	return forecast(model, { route, entered, held });
}
