import { boardService } from "../services/boards";
import { offlineCopies } from "../services/storage";
import { reusing, withCard } from "./card-events";
import { createServerCache } from "./server-cache";
import { throttled } from "./throttled";

/** By workshop: its boards with their counts. */
export const boardLists = createServerCache({ keptAs: "board-lists", fetch: boardService.list });

/** By id: a board with its open cards. */
export const boards = createServerCache({
	keptAs: "boards",
	async fetch(id, shown) {
		const board = await boardService.read(id);
		const sameLayout = shown?.version === board.version ? shown : board;
		return { ...sameLayout, cards: reusing(shown?.cards, board.cards) };
	},
});

/** The first open order on this device that `isWanted`, as `{ card, board }`. It needs no connection. */
export async function findOnDevice(isWanted) {
	const kept = (await offlineCopies.keys()).filter((key) => key.startsWith("boards/"));
	const ids = new Set([...boards.keys(), ...kept.map((key) => key.split("/")[1])]);

	for (const id of ids) {
		const board = boards.get(id) ?? (await offlineCopies.read(`boards/${id}`))?.data;
		const card = board?.cards.find((each) => isWanted(each, board));
		if (card) return { card, board };
	}
	return null;
}

function applyBoard(board) {
	boards.set(board.id, board);
	boardLists.invalidate(board.workshop_id);
	return board;
}

export const createBoard = (workshopId, input) =>
	boardService.create(workshopId, input).then(applyBoard);

export const changeBoard = (id, input) => boardService.change(id, input).then(applyBoard);

const recount = throttled(boardLists.invalidateAll, 250);

export function placeOnBoards({ card_id: id, card }) {
	recount();
	if (card && !boards.get(card.board_id)) boards.invalidate(card.board_id);
	boards.updateAll((board) => {
		const cards =
			card && card.board_id !== board.id ? board.cards : withCard(board.cards, id, card);
		return cards === board.cards ? board : { ...board, cards };
	});
}

export function applyLayout(layout) {
	boards.update(layout.id, (board) =>
		board.version > layout.version ? board : { ...board, ...layout },
	);
	// Its cards may have changed with it: their later stages, or their holder.
	boards.invalidate(layout.id);
	boardLists.invalidate(layout.workshop_id);
}
