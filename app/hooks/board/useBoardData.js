import { useMemo } from "react";
import { activeDeadline } from "../../../rules/deadlines.js";
import { byUrgency } from "../../../rules/standing.js";
import { boards } from "../../stores/boards";
import { usePendingBoard } from "../card/usePending";
import { useEntry } from "../common/useEntry";
import { useInOwnWorkshop, useWorkshop } from "../workshop/useWorkshop";

export const useBoard = (id) => usePendingBoard(useInOwnWorkshop(useEntry(boards, id)));

/** A board without its cards, which keeps its identity while only they change. */
export function useLayout({ id, name, archived, stages, fields, deleted_stages: deletedStages }) {
	return useMemo(
		() => ({ id, name, archived, stages, fields, deleted_stages: deletedStages }),
		[id, name, archived, stages, fields, deletedStages],
	);
}

// The column last made for each stage, so that one whose cards are unchanged does not redraw.
const lastColumns = new WeakMap();

function columnOf(board, stage, cards) {
	const last = lastColumns.get(stage);
	if (
		last?.cards.length === cards.length &&
		last.cards.every((card, index) => card === cards[index])
	)
		return last;
	const column = { stage, cards, deadlines: cards.map((card) => activeDeadline(card, board)) };
	lastColumns.set(stage, column);
	return column;
}

/** The stages that the user works in or holds a card in, each with its `shown` cards in order. */
export function useColumns(board, cards, shown) {
	const { worksIn } = useWorkshop();
	return useMemo(
		() =>
			board.stages
				.filter(({ id }) => worksIn(id) || cards.some((card) => card.stage_id === id))
				.map((stage) =>
					columnOf(
						board,
						stage,
						shown.filter((card) => card.stage_id === stage.id).sort(byUrgency),
					),
				),
		[board, cards, shown, worksIn],
	);
}
