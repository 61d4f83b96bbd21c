import { http } from "./http";

export const reportService = {
	read: (workshopId, days) => http.get(`/workshops/${workshopId}/report`, days),
	orders: (workshopId, query, cursor) =>
		http.get(`/workshops/${workshopId}/report/orders`, { ...query, cursor }),
};
