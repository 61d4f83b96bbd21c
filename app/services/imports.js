import { MINUTE } from "../../rules/time.js";
import { http, withQuery } from "./http";

const FOR_EVERY_ROW = { timeLimit: 5 * MINUTE };

function send(boardId, file, { mapping, admins_only: adminsOnly, ...query }) {
	const form = new FormData();
	form.append("file", file);

	const path = withQuery(`/boards/${boardId}/imports`, {
		...query,
		mapping: JSON.stringify(mapping),
		admins_only: JSON.stringify(adminsOnly),
	});
	return http.post(path, form, FOR_EVERY_ROW);
}

export const importService = {
	preview: (boardId, file, choices) => send(boardId, file, { ...choices, dry_run: true }),
	run: send,
	list: (boardId) => http.get(`/boards/${boardId}/imports`),
	undo: (id) => http.delete(`/imports/${id}`, undefined, FOR_EVERY_ROW),
};
