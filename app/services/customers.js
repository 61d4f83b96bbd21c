import { http } from "./http";

export const customerService = {
	find: (workshopId, q) => http.get(`/workshops/${workshopId}/customers`, { q }),
};
