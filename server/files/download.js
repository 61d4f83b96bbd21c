import contentDisposition from "content-disposition";
import { isPreviewable } from "../../rules/files.js";
import { Refusal } from "../errors.js";
import { readThumbnail, THUMBNAIL_TYPE } from "./thumbnails.js";

const HEADERS = {
	"content-security-policy": "sandbox; default-src 'none'",
	// Compression would take a file that is gzip already for its own work, and change its bytes.
	"cache-control": "private, max-age=900, no-transform",
};

/** Replies with `file`, a row of attachments that the caller has been found to have access to. */
export async function sendFile(services, reply, file, { thumbnail, inline } = {}) {
	const isPicture = isPreviewable(file.mime);

	if (thumbnail) {
		if (!isPicture) throw new Refusal("not_a_picture");
		const small = await readThumbnail(services, file.object_key);
		reply.type(THUMBNAIL_TYPE).headers(HEADERS);
		return small;
	}

	const stream = await services.files.get(file.object_key, file.size_bytes);
	if (!stream) throw new Refusal("missing");

	// Whatever the file claims to be, a browser may show it only as a plain picture.
	reply.type(isPicture ? file.mime : "application/octet-stream").headers({
		...HEADERS,
		"content-disposition": contentDisposition(file.filename, {
			type: inline && isPicture ? "inline" : "attachment",
		}),
		"content-length": file.size_bytes,
	});
	return stream;
}
