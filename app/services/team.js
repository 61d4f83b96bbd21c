import { http, withQuery } from "./http";

export const teamService = {
	members: (workshopId) => http.get(`/workshops/${workshopId}/members`),
	changeMember: (id, input) => http.patch(`/members/${id}`, input),
	removeMember: (id, successorId) =>
		http.delete(withQuery(`/members/${id}`, { reassign_to: successorId })),
	changeHandle: (workshopId, input) => http.put(`/workshops/${workshopId}/handle`, input),
	invites: (workshopId) => http.get(`/workshops/${workshopId}/invites`),
	invite: (workshopId, input) => http.post(`/workshops/${workshopId}/invites`, input),
	revokeInvite: (workshopId, id) => http.delete(`/workshops/${workshopId}/invites/${id}`),
	previewInvite: (token) => http.get(`/invites/${encodeURIComponent(token)}`),
	acceptInvite: (token) => http.post(`/invites/${encodeURIComponent(token)}/accept`),
};
