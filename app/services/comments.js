import { http } from "./http";

export const commentService = {
	list: (cardId, cursor) => http.get(`/cards/${cardId}/comments`, { cursor }),
	post: (cardId, input) => http.post(`/cards/${cardId}/comments`, input),
	edit: (cardId, id, input) => http.patch(`/cards/${cardId}/comments/${id}`, input),
};
