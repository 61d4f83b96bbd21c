// How a display's orders are laid out on the pages that a wall turns through.
import { slicesOf } from "./lists.js";
import { byUrgency, CONCERNS } from "./standing.js";

const SHOWN_CONCERNS = ["late", "behind", "risk", "hold", "today"];

/** The orders of each concern, most urgent first. `at` is as for CONCERNS. */
export function ordersByConcern(orders, at) {
	const sorted = [...orders].sort(byUrgency);

	return SHOWN_CONCERNS.map((name) => ({
		name,
		orders: sorted.filter((order) => CONCERNS[name](order, at)),
	}));
}

/** Each running timer, as its order with that worker's name in `holder`. */
export const ordersAtWork = (orders) =>
	orders
		.flatMap((order) => order.working.map((holder) => ({ ...order, holder })))
		.sort((a, b) => a.holder.localeCompare(b.holder));

/**
 * Sections `{ name, orders }` as pages of at most `lines`, of which a section's heading takes one.
 * Short sections share a page, and a long one goes on under its heading on the next.
 */
export function overviewPages(sections, lines) {
	const pages = [];
	let room = 0;

	for (const { name, orders } of sections) {
		for (let placed = 0; placed < orders.length;) {
			if (room < 2) {
				pages.push([]);
				room = Math.max(2, lines);
			}

			const shown = orders.slice(placed, placed + room - 1);
			pages.at(-1).push({ name, orders: shown });
			placed += shown.length;
			room -= shown.length + 1;
		}
	}

	return pages;
}

/** A board as pages of at most `across` stages, with at most `down` orders in each. */
export function boardPages(board, { across, down }) {
	const columns = board.stages.map(({ id, name }) => ({
		id,
		name,
		orders: board.orders.filter((order) => order.stage_id === id).sort(byUrgency),
	}));

	// Seven stages at five across are four and three, and not five and two.
	const groups = slicesOf(columns, Math.ceil(columns.length / Math.ceil(columns.length / across)));

	return groups.flatMap((group) => {
		const parts = group.map(({ orders }) => slicesOf(orders, down));
		const depth = Math.max(1, ...parts.map(({ length }) => length));

		// A shorter column starts again, so that no stage with work in it ever looks empty.
		return Array.from({ length: depth }, (_, page) => ({
			name: board.name,
			columns: group.map((column, index) => ({
				...column,
				total: column.orders.length,
				orders: parts[index][page % parts[index].length] ?? [],
			})),
		}));
	});
}
