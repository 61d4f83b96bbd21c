import { MINUTE } from "../../rules/time.js";
import { http } from "./http";

// A change of type goes through every order that the board has ever had.
const FOR_EVERY_ORDER = { timeLimit: 5 * MINUTE };

export const boardService = {
	list: (workshopId) => http.get(`/workshops/${workshopId}/boards`, { include_archived: true }),
	read: (id) => http.get(`/boards/${id}`),
	create: (workshopId, input) => http.post(`/workshops/${workshopId}/boards`, input),
	preview: (id, input) => http.post(`/boards/${id}/preview`, input, FOR_EVERY_ORDER),
	change: (id, input) => http.patch(`/boards/${id}`, input, FOR_EVERY_ORDER),
	finished: (id, cursor) => http.get(`/boards/${id}/finished`, { cursor }),
};
