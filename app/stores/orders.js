import { boardService } from "../services/boards";
import { cardService } from "../services/cards";
import { createPagedCache } from "./paged-cache";
import { throttled } from "./throttled";

/** By board. */
export const finishedCards = createPagedCache({ fetchPage: boardService.finished });

export const searchKey = (workshopId, query) => JSON.stringify([workshopId, query]);

export const searches = createPagedCache({
	fetchPage: (key, cursor) => cardService.search(...JSON.parse(key), cursor),
});

export const findByCode = cardService.findByCode;
export const findByNumber = cardService.findByNumber;

const lookAgain = throttled(
	() => [finishedCards, searches].forEach((cache) => cache.invalidateAll()),
	1_000,
);

export function placeInLists({ card_id: id, card }) {
	if (card && card.status !== "open") finishedCards.invalidate(card.board_id);
	for (const cache of [finishedCards, searches]) {
		cache.updateAll((page) => {
			if (!page.items.some((item) => item.id === id)) return page;
			return {
				...page,
				items: page.items.flatMap((item) =>
					item.id !== id ? item : card ? { ...item, ...card } : [],
				),
			};
		});
	}
	lookAgain();
}
