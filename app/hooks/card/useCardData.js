import { useStore } from "zustand";
import { boards } from "../../stores/boards";
import { cards } from "../../stores/cards";
import { useEntry } from "../common/useEntry";
import { useInOwnWorkshop } from "../workshop/useWorkshop";

export const useCard = (id) => useInOwnWorkshop(useEntry(cards, id));

/** What an opened board says of a card, with that `board`, to show until the card itself is in. */
export function useListedCard(id) {
	const isIt = (card) => card.id === id;
	const board = useStore(
		boards.store,
		(entries) => id && Object.values(entries).find(({ data }) => data?.cards.some(isIt))?.data,
	);
	return board ? { ...board.cards.find(isIt), board } : undefined;
}
