import { STATES_WITH_FINISHED } from "../../rules/table.js";
import { boardService } from "../services/boards";
import { orderService } from "../services/orders";
import { createPagedCache } from "./paged-cache";
import { createServerCache } from "./server-cache";
import { throttled } from "./throttled";

/** By board. */
export const finishedCards = createPagedCache({ fetchPage: boardService.finished });

/** The key of a search's words, or of a table's filters. */
export const queryKey = (workshopId, query) => JSON.stringify([workshopId, query]);

const queried = (ask) =>
	createPagedCache({ fetchPage: (key, cursor) => ask(...JSON.parse(key), cursor) });

export const searches = queried(orderService.search);
export const tables = queried(orderService.table);

/** By workshop. */
export const weeksAhead = createServerCache({ fetch: orderService.weekAhead });

const LISTS = [finishedCards, searches, tables];

// A changed order may now belong in a list, or no longer, which only the server can tell. A table
// of years of finished orders costs too much to ask for at every move, and is only updated in place.
const lookAgain = throttled(() => {
	for (const cache of [finishedCards, searches, weeksAhead]) cache.invalidateAll();

	for (const key of tables.keys()) {
		const [, { state }] = JSON.parse(key);
		if (!STATES_WITH_FINISHED.includes(state)) tables.invalidate(key);
	}
}, 1_000);

export function placeInLists({ card_id: id, card }) {
	if (card && card.status !== "open") finishedCards.invalidate(card.board_id);

	for (const cache of LISTS) cache.updateAll((page) => withChanged(page, id, card));
	lookAgain();
}

function withChanged(page, id, card) {
	const known = page.items.find((item) => item.id === id);
	if (!known || known.revision >= card?.revision) return page;

	const changed = card ? { ...known, ...card } : [];
	return { ...page, items: page.items.flatMap((item) => (item === known ? changed : item)) };
}
