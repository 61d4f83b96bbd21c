import { http } from "./http";

export const commentService = {
	list: (cardId, cursor) => http.get(`/cards/${cardId}/comments`, { cursor }),
	post: (cardId, input, sender) => sender.post(`/cards/${cardId}/comments`, input),
	edit: (cardId, id, input) => http.patch(`/cards/${cardId}/comments/${id}`, input),
	remove: (cardId, id) => http.delete(`/cards/${cardId}/comments/${id}`),
};
