/** A deleted stage keeps its name. */
export const stageName = (board, stageId) =>
	(
		board.stages.find(({ id }) => id === stageId) ??
		board.deleted_stages.find(({ id }) => id === stageId)
	)?.name;

/** The stages that an order does not skip. The one that it is in always counts. */
export const routeOf = (stages, card) =>
	stages.filter(({ id }) => id === card.stage_id || !card.skipped_stage_ids?.includes(id));

/** The stage before an order's own on its route. */
export function previousStage(stages, card) {
	const route = routeOf(stages, card);
	return route[route.findIndex(({ id }) => id === card.stage_id) - 1];
}

export const isBackwards = (stages, fromId, toId) =>
	stages
		.slice(
			0,
			stages.findIndex(({ id }) => id === fromId),
		)
		.some(({ id }) => id === toId);
