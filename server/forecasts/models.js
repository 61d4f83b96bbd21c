import { LRUCache } from "lru-cache";
import { calendarOf } from "../../rules/calendar.js";
import { learn } from "../../rules/forecast.js";
import { visitsOf } from "../../rules/forecast/visits.js";
import { slicesOf } from "../../rules/lists.js";
import { MINUTE } from "../../rules/time.js";
import { sql } from "../database/sql.js";

// Of the open orders, and again of the finished ones. Learning holds the thread while it lasts.
const MOST_VISITS = 10_000;
// Other requests get their turn between slices.
const ORDERS_A_SLICE = 100;
// The job learns every five minutes, so a request rarely finds a model this old.
const MODEL_LIFETIME = 6 * MINUTE;

const lessons = new LRUCache({ max: 100 });

/** The board's `{ model, calendar }`, learnt now unless a recent one has the same basis. */
export async function modelOf(services, boardId, { isRenewed = false } = {}) {
	const now = services.now();
	const basis = await services.database.job.value(sql`select app.forecast_basis(${boardId})`);
	if (!basis) return null;

	const key = `${boardId} ${JSON.stringify(basis)}`;
	const isRecent = Math.abs(now - lessons.get(key)?.at) < MODEL_LIFETIME;
	if (isRenewed || !isRecent)
		lessons.set(key, { at: now, model: learnBoard(services, boardId, basis, now) });

	try {
		return { model: { ...(await lessons.get(key).model), now }, calendar: calendarOf(basis) };
	} catch (error) {
		lessons.delete(key);
		throw error;
	}
}

async function learnBoard({ database }, boardId, basis, now) {
	const calendar = calendarOf(basis);
	const ids = await database.job.value(
		sql`select app.orders_to_learn_from(${boardId}, ${MOST_VISITS})`,
	);

	const visits = [];
	for await (const orders of logsOf(database, ids)) {
		visits.push(...orders.flatMap(({ id, events }) => visitsOf(id, events, now, calendar)));
	}

	return learn({ visits, now, calendar, usualHours: basis.usual_hours });
}

/** The orders with their moves and holds, a slice at a time. */
export async function* logsOf(database, ids) {
	for (const slice of slicesOf(ids, ORDERS_A_SLICE)) {
		yield await database.job.value(sql`select app.order_logs(${slice}::uuid[])`);
	}
}
