import { http, withQuery } from "./http";

export const boardService = {
	list: (workshopId) => http.get(`/workshops/${workshopId}/boards`, { include_archived: true }),
	read: (id) => http.get(`/boards/${id}`),
	create: (workshopId, input) => http.post(`/workshops/${workshopId}/boards`, input),
	preview: (id, input) => http.post(`/boards/${id}/preview`, input, { isLong: true }),
	change: (id, input) => http.patch(`/boards/${id}`, input, { isLong: true }),
	finished: (id, cursor) => http.get(`/boards/${id}/finished`, { cursor }),
	export: (id, kind, range) => http.download(withQuery(`/boards/${id}/exports/${kind}`, range)),
};
