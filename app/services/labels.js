import { http } from "./http";

export const labelService = {
	findByCode: (token) => http.get(`/qr/${encodeURIComponent(token)}`),
	findByName: (workshopId, name) => http.get(`/workshops/${workshopId}/lookup`, { name }),
};
