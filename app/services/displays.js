import { http, httpAs } from "./http";

export const displayService = {
	list: (workshopId) => http.get(`/workshops/${workshopId}/displays`),
	add: (workshopId, input) => http.post(`/workshops/${workshopId}/displays`, input),
	revoke: (id) => http.delete(`/displays/${id}`),
	read: (token) => httpAs(token).get("/display"),
};
