import { http } from "./http";

export const workshopService = {
	places: (language) => http.get("/time-zones/places", { language }),
	create: (input) => http.post("/workshops", input),
	change: (id, input) => http.patch(`/workshops/${id}`, input),
	delete: (id, input) => http.delete(`/workshops/${id}`, input),
	handOver: (id, userId) => http.post(`/workshops/${id}/owner`, { user_id: userId }),
	purchases: (id) => http.get(`/workshops/${id}/purchases`),
	backups: (id) => http.get(`/workshops/${id}/backups`),
};
