import { useMemo } from "react";
import { agenda, countBy } from "../../../rules/workload.js";
import { dayOf } from "../../../rules/zones.js";
import { boardLists } from "../../stores/boards";
import { openCards } from "../../stores/orders";
import { useClock, useLastCrossing } from "../common/useClock";
import { useEntry } from "../common/useEntry";
import { useWorkshop } from "../workshop/useWorkshop";

/** An entry whose data is the workshop's live `boards` and their open `cards`. */
export function useOpenCards() {
	const { id } = useWorkshop();
	const cardsEntry = useEntry(openCards, id);
	const boardsEntry = useEntry(boardLists, id);
	const data = useMemo(() => {
		if (!cardsEntry.data || !boardsEntry.data) return undefined;
		const boards = boardsEntry.data.items.filter(({ archived }) => !archived);
		return {
			boards,
			cards: cardsEntry.data.filter((card) => boards.some((board) => board.id === card.board_id)),
		};
	}, [cardsEntry.data, boardsEntry.data]);
	return { ...cardsEntry, data };
}

export function useWorkload(cards) {
	const { zone } = useWorkshop();
	const now = useLastCrossing(useMemo(() => cards.map((card) => card.due_at), [cards]));
	const today = useClock((instant) => dayOf(instant, zone));
	return useMemo(
		() => ({
			byStage: countBy(cards, "stage_id", now),
			byHolder: countBy(cards, "holder_id", now),
			agenda: agenda(cards, now, today, zone),
		}),
		[cards, now, today, zone],
	);
}
