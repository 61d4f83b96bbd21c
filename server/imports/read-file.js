import { Mutex } from "async-mutex";
import Tinypool from "tinypool";
import { IMPORT_LIMITS } from "../../rules/inputs/imports.js";
import { Refusal, refusalOf } from "../errors.js";

const LONGEST_READING = 20_000;
const LONGEST_SILENCE = 30_000;

const reader = new Tinypool({
	filename: new URL("reading-worker.js", import.meta.url).href,
	minThreads: 0,
	maxThreads: 1,
	// Long enough for the next look at a preview.
	idleTimeout: 20_000,
	resourceLimits: { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 24 },
});
// The time that a file waits for the thread does not count against it.
const turn = new Mutex();

export async function receiveFile(request) {
	request.raw.setTimeout(LONGEST_SILENCE, () => request.raw.destroy());

	try {
		const limits = { fileSize: IMPORT_LIMITS.bytes };
		const part = request.isMultipart() && (await request.file({ limits }));
		if (part?.fieldname !== "file") throw new Refusal("no_file");

		const bytes = await part.toBuffer();
		if (part.file.truncated) throw new Refusal("import_too_large");
		return bytes;
	} catch (error) {
		if (error instanceof Refusal) throw error;
		throw new Refusal(error.statusCode === 413 ? "import_too_large" : "upload_interrupted");
	} finally {
		request.raw.setTimeout(0);
	}
}

/** Reads a spreadsheet as orders, on a thread whose time and memory are capped. */
export async function readFile(bytes, setting) {
	const { refusal, ...reading } = await turn
		.runExclusive(() =>
			reader.run({ bytes, ...setting }, { signal: AbortSignal.timeout(LONGEST_READING) }),
		)
		.catch((error) => {
			const isOverCap = error.name === "AbortError" || error.code === "ERR_WORKER_OUT_OF_MEMORY";
			throw isOverCap ? new Refusal("workbook_too_large") : error;
		});

	if (refusal) throw refusalOf(refusal);
	return reading;
}
