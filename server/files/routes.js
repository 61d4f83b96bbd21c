import contentDisposition from "content-disposition";
import * as z from "zod";
import { id } from "../../rules/inputs/basics.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import * as shapes from "../http/shapes.js";
import { isPreviewable } from "../../rules/files.js";
import { checkLink, signedPath } from "./links.js";
import { receiveUpload } from "./upload.js";
import { attachmentShape } from "./shapes.js";

export function fileRoutes(route, services) {
	const withUrl = (attachment, userId, publicUrl) => ({
		...attachment,
		url: publicUrl + signedPath(services, attachment.id, userId),
	});

	route(
		"POST /cards/:id/attachments",
		{
			summary:
				"Upload a file of up to 25 MB, as the multipart part `file`. A repeated id stores it once",
			query: z
				.object({
					id,
					comment_id: id,
					field_id: id,
					filename: z.string().describe("In place of the part's own name"),
				})
				.partial(),
			gives: attachmentShape,
		},
		async (request) => {
			const attachment = await receiveUpload(request, services);
			return withUrl(attachment, attachment.uploaded_by, request.publicUrl);
		},
	);

	route(
		"GET /cards/:id/attachments",
		{ summary: "A card's files, newest first", gives: shapes.list(attachmentShape) },
		async ({ db, params, publicUrl }) => {
			const { user, attachments } = await db.value(sql`
				select json_build_object('user', request.user_id(), 'attachments', array(
					select app.attachment_json(a) from attachments a where card_id = c.id order by created_at desc))
				from app.visible_card(${params.id}) c`);
			return {
				items: attachments.map((attachment) => withUrl(attachment, user, publicUrl)),
				next: null,
			};
		},
	);

	route(
		"GET /files/:id",
		{
			summary: "Download through a signed link",
			open: true,
			query: z.object({ user: z.string(), expires: z.string(), signature: z.string() }).partial(),
			gives: shapes.file,
		},
		async ({ params, query }, reply) => {
			const db = services.database.asUser(checkLink(services, params.id, query));
			const file = await db.value(
				sql`select to_json(a) from attachments a where id = ${params.id}`,
			);
			if (!file) throw new Refusal("card_hidden");
			const stream = await services.files.get(file.object_key);
			if (!stream) throw new Refusal("missing");
			// Whatever the file claims to be, a browser may show it only as a plain picture.
			reply.type(isPreviewable(file.mime) ? file.mime : "application/octet-stream").headers({
				"content-disposition": contentDisposition(file.filename),
				"content-length": file.size_bytes,
				"content-security-policy": "sandbox; default-src 'none'",
				// Compression would take a file that is gzip already for its own work, and change its bytes.
				"cache-control": "private, max-age=900, no-transform",
			});
			return stream;
		},
	);
}
