import { http } from "./http";

export const customerSideService = {
	read: (cardId) => http.get(`/cards/${cardId}/customer`),
	makeLink: (cardId) => http.post(`/cards/${cardId}/customer-link`),
	changeLink: (cardId, change) => http.patch(`/cards/${cardId}/customer-link`, change),
	revokeLink: (cardId) => http.delete(`/cards/${cardId}/customer-link`),
	ask: (cardId, question) => http.post(`/cards/${cardId}/approvals`, question),
	withdraw: (cardId, id) => http.delete(`/cards/${cardId}/approvals/${id}`),
};
