import { http, withQuery } from "./http";

export const timeService = {
	list: (cardId) => http.get(`/cards/${cardId}/time-logs`),
	listOwn: (workshopId, cursor) => http.get(`/workshops/${workshopId}/my-time-logs`, { cursor }),
	start: (cardId) => http.post(`/cards/${cardId}/timer`),
	stop: (cardId, query) => http.delete(withQuery(`/cards/${cardId}/timer`, query)),
	log: (cardId, input) => http.post(`/cards/${cardId}/time-logs`, input),
	correct: (id, minutes) => http.patch(`/time-logs/${id}`, { minutes }),
};
