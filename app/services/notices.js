import { http } from "./http";

export const noticeService = {
	list: (cursor) => http.get("/notices", { cursor }),
	markRead: (ids) => http.post("/notices/read", { ids }),
	comingReminders: () => http.get("/me/reminders"),
};
