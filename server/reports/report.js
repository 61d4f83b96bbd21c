import { GROUPS, measureOrder, membersOf, summarise } from "../../rules/report.js";
import { HOUR, MINUTE } from "../../rules/time.js";
import { rangeOfDays } from "../../rules/zones.js";
import { sql } from "../database/sql.js";
import { PAGE_SIZE } from "../http/lists.js";

// The embedded database has one connection, on which other requests get their turn between pages.
const ORDERS_A_PAGE = 300;
const ENTRIES_A_PAGE = 3_000;

export async function readReport(db, workshopId, days) {
	const scope = await readScope(db, workshopId, days);
	const stages = await db.rows(sql`
		select s.id as stage_id, s.name, b.id as board_id, b.name as board,
			s.deleted_at is null and not b.archived as is_live
		from boards b join stages s on s.board_id = b.id
		where b.workshop_id = ${workshopId} order by b.position, b.id, s.position`);

	const numbers = summarise(
		await readOrders(db, scope),
		stages.map((stage) => stage.stage_id),
	);
	const people = await sumWork(db, scope, (entry) => entry.user_id);

	return {
		...numbers,
		stages: stages.flatMap(({ is_live: isLive, ...stage }, index) =>
			isLive || numbers.stages[index].orders > 0 ? { ...stage, ...numbers.stages[index] } : [],
		),
		people: people.map(({ id, span }) => ({ user_id: id, hours: span / HOUR })),
	};
}

/** A page of the orders behind one of the report's numbers. The cursor counts those before it. */
export async function listReportOrders(db, workshopId, { group, of, cursor, ...days }) {
	const scope = await readScope(db, workshopId, days);
	const found =
		group === "person"
			? await sumWork(db, scope, (entry) => entry.user_id === of && entry.card_id)
			: ranked(group, await readOrders(db, scope), of);

	const shown = found.slice(cursor, cursor + PAGE_SIZE);
	const summaries = await db.value(sql`
		select coalesce(json_object_agg(id, summary::json), '{}') from cards
		where id = any (${shown.map(({ id }) => id)}::uuid[])`);

	return {
		items: shown
			.filter(({ id }) => id in summaries)
			.map(({ id, span }) => ({
				...summaries[id],
				hours: span === undefined ? null : span / HOUR,
			})),
		next: found.length > cursor + PAGE_SIZE ? String(cursor + PAGE_SIZE) : null,
	};
}

async function readScope(db, workshopId, days) {
	const zone = await db.value(sql`
		select to_json((select time_zone from workshops where id = w))
		from app.require_role(${workshopId}, 'admin') w`);

	return { workshopId, zone, ...rangeOfDays(days, zone) };
}

async function readOrders(db, { workshopId, zone, start, end }) {
	const orders = [];
	const pageAfter = (time, number) =>
		sql`select app.finished_orders(${workshopId}, ${time}, ${number}, ${end}, ${ORDERS_A_PAGE})`;

	for await (const order of rowsFrom(db, start, pageAfter)) orders.push(measureOrder(order, zone));
	return orders;
}

/** Worked time as `{ id, span }`, longest first, summed by the id that `idOf` gives an entry. */
async function sumWork(db, { workshopId, start, end }, idOf) {
	const spans = new Map();
	const pageAfter = (time, arrival) =>
		sql`select app.worked_minutes(${workshopId}, ${time}, ${arrival}, ${end}, ${ENTRIES_A_PAGE})`;

	for await (const entry of rowsFrom(db, start, pageAfter)) {
		const id = idOf(entry);
		if (id) spans.set(id, (spans.get(id) ?? 0) + entry.minutes * MINUTE);
	}
	return [...spans].map(([id, span]) => ({ id, span })).sort(longestFirst);
}

async function* rowsFrom(db, start, pageAfter) {
	let page = await db.value(pageAfter(start, 0));

	while (page.length > 0) {
		yield* page;
		page = await db.value(pageAfter(...page.at(-1).place));
	}
}

/** Longest first where the group has a span, and else last finished first. */
function ranked(group, orders, stageId) {
	const { span } = GROUPS[group];
	const members = membersOf(group, orders, stageId).reverse();
	const listed = members.map((order) => ({ id: order.id, span: span?.(order, stageId) }));

	return span ? listed.sort(longestFirst) : listed;
}

const longestFirst = (a, b) => b.span - a.span;
