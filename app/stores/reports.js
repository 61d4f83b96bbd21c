import { reportService } from "../services/reports";
import { createPagedCache } from "./paged-cache";
import { createServerCache } from "./server-cache";

export const reportKey = (workshopId, query) => JSON.stringify([workshopId, query]);

export const reports = createServerCache({
	fetch: (key) => reportService.read(...JSON.parse(key)),
});

export const reportOrders = createPagedCache({
	fetchPage: (key, cursor) => reportService.orders(...JSON.parse(key), cursor),
});
