import { PassThrough } from "node:stream";
import contentDisposition from "content-disposition";
import { XLSX_TYPE } from "../../rules/files.js";
import { MINUTE } from "../../rules/time.js";
import { createTurns } from "../turns.js";
import { writeWorkbook } from "./workbook.js";

const STALLED_AFTER = MINUTE;
const READER_LEFT = "ERR_STREAM_PREMATURE_CLOSE";

// A workshop's exports take turns, so that their number adds nothing to the server's memory.
const inTurn = createTurns();

/** Answers with the sheets that `readSheets` gives, in a file whose name is made of `words`. */
export async function sendWorkbook({ reply, log }, workshop, words, readSheets) {
	await inTurn(workshop.id, async () => {
		if (reply.raw.destroyed) return;
		const sheets = await readSheets();

		const name = words
			.filter(Boolean)
			.join(" ")
			.replace(/[\\/:*?"<>|\p{Cc}]/gu, "-");
		const output = new PassThrough();
		reply.raw.setTimeout(STALLED_AFTER);
		reply.type(XLSX_TYPE).header("content-disposition", contentDisposition(`${name}.xlsx`));
		reply.send(output);

		await writeWorkbook(sheets, workshop, output).catch((error) => {
			// The download breaks off, and an answer that has begun cannot say why.
			if (error.code !== READER_LEFT) log.warn({ err: error }, "An export broke off");
		});
	});
	return reply;
}
