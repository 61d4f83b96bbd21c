import { http } from "./http";

export const noticeService = {
	list: (cursor) => http.get("/notices", { cursor }),
	markRead: (which) => http.post("/notices/read", which),
	comingReminders: () => http.get("/me/reminders"),
};
