import { randomUUID } from "node:crypto";
import { fileForm } from "./client.js";
import { importing } from "./imports.js";
import { openShop } from "./shop.js";

export const FILE_BYTES = "drawing \0 bytes";

/** A Pro workshop with a row in every table. An works in Cut, where the card is, and Bảo in Paint. */
export async function openBusyShop(server, options) {
	const shop = await openShop(server, {
		pro: true,
		fields: [{ label: "Size", type: "number" }],
		...options,
	});
	const { owner, path, cut, weld, paint } = shop;
	const [admin, an, bao] = await Promise.all([
		shop.hire("Ada", { role: "admin" }),
		shop.hire("An", { stages: [cut] }),
		shop.hire("Bảo"),
	]);
	const board = await owner.editBoard(shop.board, {
		stages: [cut, weld, { ...paint, assignee_ids: [bao.id] }],
	});
	const card = await shop.addCard({
		title: "Classified gate\n\u2028\\",
		values: { [board.fields[0].id]: 2.5 },
		schedule: [
			{ stage_id: cut.id, due_at: "2020-01-01T00:00:00Z" },
			{ stage_id: weld.id, due_at: "2020-01-02T00:00:00Z" },
		],
	});
	const mistake = await an.comment(card, "Wrong order");
	await an.call(`DELETE /cards/${card.id}/comments/${mistake.id}`);
	const thread = await an.call(`POST ${path}/threads`, { user_id: admin.id });
	await an.call(`POST /threads/${thread.id}/messages`, { id: randomUUID(), body: "Private word" });
	await an.call("POST /me/push-token", { token: "phone" });
	const pin = "0042";
	await an.call(`PUT /members/${an.membership.id}/pin`, { pin });
	return {
		...shop,
		board,
		admin,
		an,
		bao,
		card,
		thread,
		pin,
		display: await owner.call(`POST ${path}/displays`, { name: "Hall", board_ids: [board.id] }),
		station: await owner.call(`POST ${path}/stations`, { name: "Saw" }),
		imported: await owner.call(
			...importing(board, "Title,Stage\nShelf,Nowhere", { skip_problems: true }),
		),
		customer: await owner.call(`POST /cards/${card.id}/approvals`, {
			id: randomUUID(),
			text: "Classified price",
		}),
		pending: await shop.invite(`${randomUUID()}@example.com`),
		comment: await an.comment(card, "Classified remark for @ada"),
		entry: await an.call(`POST /cards/${card.id}/time-logs`, {
			id: randomUUID(),
			stage_id: cut.id,
			minutes: 30,
		}),
		file: await an.call(
			`POST /cards/${card.id}/attachments`,
			fileForm("Classified 図.pdf", FILE_BYTES),
		),
	};
}
