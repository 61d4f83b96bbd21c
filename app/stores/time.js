import { timeService } from "../services/time";
import { applyTimer } from "./account";
import { createPagedCache, withItem, withoutItem } from "./paged-cache";
import { createServerCache } from "./server-cache";

/** By card. */
export const timeLogs = createServerCache({ keptAs: "time", fetch: timeService.list });

/** By workshop. Its first page also has the orders that were `handedOn`, to add hours to. */
export const ownTimeLogs = createPagedCache({
	keptAs: "own-time",
	async fetchPage(workshopId, cursor) {
		const [page, handedOn] = await Promise.all([
			timeService.listOwn(workshopId, cursor),
			cursor ? null : timeService.listHandedOn(workshopId),
		]);
		return { ...page, handedOn: handedOn?.items };
	},
});

export const startTimer = (cardId, input) => timeService.start(cardId, input).then(applyEntry);

export const endTimer = (cardId, stop) => timeService.stop(cardId, stop).then(applyEntry);

export const correctTime = (id, change) => timeService.correct(id, change).then(applyEntry);

export const removeEntry = (entry) => timeService.remove(entry.id).then(() => dropEntry(entry));

export function applyEntry(entry) {
	if (!entry) return;

	applyTimer(entry);
	timeLogs.update(entry.card_id, (list) => withItem(list, entry));
	ownTimeLogs.invalidate(entry.workshop_id);
}

export function dropEntry({ id, card_id: cardId, workshop_id: workshopId }) {
	timeLogs.update(cardId, (list) => withoutItem(list, id));
	ownTimeLogs.update(workshopId, (list) => withoutItem(list, id));
}

/** One's own entries keep only the number of an order that has left one's sight. */
export function hideTimeLogTitles({ card_id: id, card }) {
	ownTimeLogs.invalidateAll();
	if (card) return;

	const untitled = (item) => (item.card_id === id ? { ...item, title: null } : item);
	ownTimeLogs.updateAll((list) => ({
		...list,
		items: list.items.map(untitled),
		handedOn: list.handedOn.map(untitled),
	}));
}
