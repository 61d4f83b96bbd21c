import { http } from "./http";

export const messageService = {
	threads: (workshopId) => http.get(`/workshops/${workshopId}/threads`),
	openThread: (workshopId, userId) =>
		http.post(`/workshops/${workshopId}/threads`, { user_id: userId }),
	list: (threadId, cursor) => http.get(`/threads/${threadId}/messages`, { cursor }),
	send: (threadId, input, sender) => sender.post(`/threads/${threadId}/messages`, input),
	markRead: (threadId) => http.post(`/threads/${threadId}/read`),
};
