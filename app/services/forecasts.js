import { http } from "./http";

export const forecastService = {
	ofCard: (id) => http.get(`/cards/${id}/forecast`),
	ofRoute: (boardId, stageIds) =>
		http.get(`/boards/${boardId}/forecast`, { stage_ids: stageIds.join() }),
};
