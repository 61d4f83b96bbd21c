import { http } from "./http";

export const cardService = {
	read: (id) => http.get(`/cards/${id}`),
	create: (boardId, input) => http.post(`/boards/${boardId}/cards`, input),
	change: (id, input) => http.patch(`/cards/${id}`, input),
	move: (id, input) => http.post(`/cards/${id}/moves`, input),
	undo: (id, moveId) => http.post(`/cards/${id}/moves/${moveId}/undo`),
	cancel: (id) => http.post(`/cards/${id}/cancel`),
	reopen: (id, stageId) => http.post(`/cards/${id}/reopen`, { stage_id: stageId }),
	postpone: (id, steps) => http.post(`/cards/${id}/postponements`, { steps }),
	hold: (id, reason) => http.post(`/cards/${id}/hold`, { reason }),
	liftHold: (id) => http.delete(`/cards/${id}/hold`),
	changeMany: (workshopId, input) => http.post(`/workshops/${workshopId}/bulk-changes`, input),
	history: (id) => http.get(`/cards/${id}/history`),
	stillVisible: (ids) => http.post("/me/visible-cards", { ids }),
};
