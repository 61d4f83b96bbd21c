/** A deleted stage keeps its name. */
export const stageName = (board, stageId) =>
	(
		board.stages.find(({ id }) => id === stageId) ??
		board.deleted_stages.find(({ id }) => id === stageId)
	)?.name;

/** The stages on either side of a card's. Past the last one there is none, and the card is done. */
export function neighbours(board, stageId) {
	const index = board.stages.findIndex(({ id }) => id === stageId);
	return { previous: board.stages[index - 1], next: board.stages[index + 1] };
}
