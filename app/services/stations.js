import { http, httpAs } from "./http";

export const stationService = {
	list: (workshopId) => http.get(`/workshops/${workshopId}/stations`),
	enrol: (workshopId, input) => http.post(`/workshops/${workshopId}/stations`, input),
	revoke: (id) => http.delete(`/stations/${id}`),

	read: (token) => httpAs(token).get("/station"),
	signIn: (token, input) => httpAs(token).post("/station/sign-in", input),

	addWorker: (workshopId, input) => http.post(`/workshops/${workshopId}/workers`, input),
	renameWorker: (memberId, input) => http.put(`/members/${memberId}/name`, input),
	setPin: (memberId, input) => http.put(`/members/${memberId}/pin`, input),
	removePin: (memberId) => http.delete(`/members/${memberId}/pin`),

	offerAccount: (memberId) => http.post(`/members/${memberId}/account-link`),
	previewAccount: (token) => http.get(`/auth/claim/${encodeURIComponent(token)}`),
	claimAccount: (input) => http.post("/auth/claim", input),
};
