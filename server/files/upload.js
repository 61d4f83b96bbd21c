import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { LIMITS } from "../../rules/limits.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { withSpool } from "../spool.js";
import { filesPrefix } from "../storage/keys.js";

const LARGEST_REQUEST = LIMITS.fileBytes + 64 * 1024;
const LONGEST_SILENCE = 30_000;

/** The file reaches storage only once it is whole, and the database only once it is stored. */
export async function receiveUpload(request, services) {
	const { db, params, headers } = request;
	const workshopId = await db.value(sql`select to_json(app.upload_workshop_id(${params.id}))`);

	const size = Number(headers["content-length"] ?? LARGEST_REQUEST);
	if (size > LARGEST_REQUEST) throw new Refusal("file_too_large");

	const key = `${filesPrefix(workshopId)}/${randomUUID()}`;
	return services.withRoom(workshopId, size, () => storeAndAttach(request, services, key));
}

async function storeAndAttach(request, { files, spoolDir }, key) {
	const { db, params, query } = request;
	const file = await withSpool(spoolDir, async (folder) => {
		const spooled = path.join(folder, "upload");
		const described = await spoolFile(request, spooled);
		await files.put(key, createReadStream(spooled));
		return described;
	});

	const input = { id: randomUUID(), ...query, ...file, object_key: key };
	try {
		const { stored, attachment } = await db.value(sql`select app.attach(${params.id}, ${input})`);
		if (!stored) await files.delete(key);
		return attachment;
	} catch (error) {
		// Where the connection broke, the row may have been written, and needs its file.
		if (error.statusCode < 500) await files.delete(key);
		throw error;
	}
}

async function spoolFile(request, destination) {
	const output = createWriteStream(destination);
	// A sender that has gone quiet would hold its room for ever.
	const silence = setTimeout(() => request.raw.destroy(), LONGEST_SILENCE);

	try {
		const part = request.isMultipart() && (await request.file());
		if (part?.fieldname !== "file") throw new Refusal("no_file");
		await pipeline(
			part.file.on("data", () => silence.refresh()),
			output,
		);
		// The parser cuts an oversize file short and reports success.
		if (part.file.truncated) throw new Refusal("file_too_large");
		if (output.bytesWritten === 0) throw new Refusal("empty_file");
		return {
			filename: cleanName(request.query.filename ?? part.filename),
			mime: cleanName(part.mimetype),
			size_bytes: output.bytesWritten,
		};
	} catch (error) {
		if (error instanceof Refusal || error.syscall === "write") throw error;
		throw new Refusal(error.statusCode === 413 ? "file_too_large" : "upload_interrupted");
	} finally {
		clearTimeout(silence);
		output.destroy();
	}
}

// An overlong name loses its start, as its end says what kind of file it is.
const cleanName = (name = "") =>
	[...name.replaceAll("%22", '"').replace(/[\p{Cc}\p{Cs}]/gu, "")]
		.slice(-LIMITS.filename)
		.join("") || "file";
