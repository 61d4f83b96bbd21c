import * as z from "zod";
import { id } from "../../rules/inputs/basics.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import * as shapes from "../http/shapes.js";
import { sendFile } from "./download.js";
import { checkLink, signedPath } from "./links.js";
import { deleteFromStorage } from "./removal.js";
import { attachmentShape } from "./shapes.js";
import { receiveUpload } from "./upload.js";

const MOST_COPIED = 100;

const uploadQuery = z
	.object({
		id,
		comment_id: id,
		as_comment: z.stringbool().describe("Show it in the thread, as a comment without words"),
		field_id: id,
		filename: z.string().describe("In place of the part's own name"),
	})
	.partial();

const downloadQuery = z
	.object({
		user: z.string(),
		expires: z.string(),
		signature: z.string(),
		thumbnail: z.stringbool().describe("A picture's small version, as WebP"),
	})
	.partial();

export function fileRoutes(route, services) {
	const withUrl = (attachment, userId, publicUrl) => ({
		...attachment,
		url: publicUrl + signedPath(services, attachment.id, userId),
	});

	async function listFiles({ db, params, publicUrl }) {
		const { user, attachments } = await db.value(sql`
			select json_build_object('user', request.user_id(), 'attachments', array(
				select app.attachment_json(a) from attachments a
				where card_id = c.id order by created_at desc))
			from app.visible_card(${params.id}) c`);

		return { items: attachments.map((file) => withUrl(file, user, publicUrl)), next: null };
	}

	route(
		"POST /cards/:id/attachments",
		{
			summary:
				"Upload a file of up to 25 MB, as the multipart part `file`. A repeated id stores it once",
			query: uploadQuery,
			gives: attachmentShape,
		},
		async (request) => {
			const attachment = await receiveUpload(request, services);
			const isInSight = await request.db.value(
				sql`select to_json(exists (select from attachments where id = ${attachment.id}))`,
			);

			return isInSight
				? withUrl(attachment, attachment.uploaded_by, request.publicUrl)
				: attachment;
		},
	);

	route(
		"POST /cards/:id/attachments/copies",
		{
			summary: "Copy other cards' files to this one, once each. Gives the card's files",
			body: z.object({ attachment_ids: z.array(id).max(MOST_COPIED) }),
			gives: shapes.list(attachmentShape),
		},
		async (request) => {
			const { db, params, body } = request;
			await db.json(sql`select app.copy_attachments(${params.id}, ${body.attachment_ids})`);

			return listFiles(request);
		},
	);

	route(
		"GET /cards/:id/attachments",
		{ summary: "A card's files, newest first", gives: shapes.list(attachmentShape) },
		listFiles,
	);

	route(
		"DELETE /attachments/:id",
		{ summary: "Remove a file and its bytes (whoever added it, or an admin)" },
		async ({ db, params }) =>
			deleteFromStorage(services, await db.value(sql`select app.remove_attachment(${params.id})`)),
	);

	route(
		"GET /files/:id",
		{
			summary: "Download through a signed link",
			open: true,
			query: downloadQuery,
			gives: shapes.file,
		},
		async ({ params, query }, reply) => {
			const db = services.database.asUser(checkLink(services, params.id, query));
			const file = await db.value(
				sql`select to_json(a) from attachments a where id = ${params.id}`,
			);
			if (!file) throw new Refusal("card_hidden");

			return sendFile(services, reply, file, query);
		},
	);
}
