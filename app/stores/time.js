import { timeService } from "../services/time";
import { applyTimer } from "./account";
import { createPagedCache, withItem } from "./paged-cache";
import { createServerCache } from "./server-cache";

/** By card. */
export const timeLogs = createServerCache({ keptAs: "time", fetch: timeService.list });

/** By workshop. */
export const ownTimeLogs = createPagedCache({ fetchPage: timeService.listOwn });

export function applyEntry(entry) {
	if (!entry) return;
	applyTimer(entry);
	timeLogs.update(entry.card_id, (list) => withItem(list, entry));
	ownTimeLogs.invalidate(entry.workshop_id);
}

export const startTimer = (cardId) => timeService.start(cardId).then(applyEntry);
export const endTimer = (cardId, stop) => timeService.stop(cardId, stop).then(applyEntry);
export const logTime = (cardId, input) => timeService.log(cardId, input).then(applyEntry);
export const correctTime = (id, minutes) => timeService.correct(id, minutes).then(applyEntry);

/** One's own entries keep only the number of an order that has left one's sight. */
export const hideTimeLogTitles = ({ card }) => card || ownTimeLogs.invalidateAll();
