import { http, withQuery } from "./http";

export const timeService = {
	list: (cardId) => http.get(`/cards/${cardId}/time-logs`),
	listOwn: (workshopId, cursor) => http.get(`/workshops/${workshopId}/my-time-logs`, { cursor }),
	listHandedOn: (workshopId) => http.get(`/workshops/${workshopId}/handed-on`),
	start: (cardId, input) => http.post(`/cards/${cardId}/timer`, input),
	stop: (cardId, query, sender = http) => sender.delete(withQuery(`/cards/${cardId}/timer`, query)),
	log: (cardId, input, sender) => sender.post(`/cards/${cardId}/time-logs`, input),
	correct: (id, change) => http.patch(`/time-logs/${id}`, change),
	remove: (id) => http.delete(`/time-logs/${id}`),
};
