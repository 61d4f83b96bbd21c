import { http } from "./http";

/** Lists of orders that only the server can put together. */
export const orderService = {
	search: (workshopId, q, cursor) => http.get(`/workshops/${workshopId}/search`, { q, cursor }),
	table: (workshopId, filters, cursor) =>
		http.get(`/workshops/${workshopId}/orders`, { ...filters, cursor }),
	weekAhead: (workshopId) => http.get(`/workshops/${workshopId}/week-ahead`),
};
