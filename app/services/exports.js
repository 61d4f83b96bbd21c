import { http, withQuery } from "./http";

const download = (path, query) => http.download(withQuery(path, query));

export const exportService = {
	countOrders: (boardId, query) => http.get(`/boards/${boardId}/exports/orders/count`, query),
	orders: (boardId, query) => download(`/boards/${boardId}/exports/orders`, query),
	table: (workshopId, filters) => download(`/workshops/${workshopId}/exports/orders`, filters),
	hours: (boardId, range) => download(`/boards/${boardId}/exports/hours`, range),
	time: (workshopId, range) => download(`/workshops/${workshopId}/exports/time`, range),
};
