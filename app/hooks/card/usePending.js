import { useMemo } from "react";
import { usePendingCards, withPending } from "../../stores/usePendingCards";
import { useWorkshop } from "../workshop/useWorkshop";

/** An order as it will be once the user's change has gone through. */
export const usePendingCard = (card) =>
	withPending(
		card,
		usePendingCards((pending) => pending[card?.id]),
	);

/** The same for a board's entry. An order that is finished, or handed out of the user's stages, goes. */
export function usePendingBoard(entry) {
	const { worksIn } = useWorkshop();
	const pending = usePendingCards();
	const board = entry.data;

	const data = useMemo(() => {
		if (!board?.cards.some(({ id }) => pending[id])) return board;

		const cards = board.cards.flatMap((card) => {
			const shown = withPending(card, pending[card.id]);
			const stays = shown.stage_id === card.stage_id || worksIn(shown.stage_id);
			return stays && shown.status === "open" ? shown : [];
		});
		return { ...board, cards };
	}, [board, pending, worksIn]);

	return { ...entry, data };
}
