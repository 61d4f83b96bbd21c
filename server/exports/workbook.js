import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Semaphore } from "async-mutex";

// A large workbook takes a few hundred MB while it is written.
const writers = new Semaphore(2);

/** Writes one sheet as .xlsx on a thread of its own, as xlsx blocks for seconds on a large one. */
export const writeWorkbook = ({ pages, ...sheet }) =>
	writers.runExclusive(async () => {
		const worker = new Worker(new URL("workbook-worker.js", import.meta.url), {
			workerData: sheet,
		});
		const feed = async () => {
			for await (const rows of pages) worker.postMessage(rows);
			worker.postMessage(null);
		};
		try {
			const [[bytes]] = await Promise.all([once(worker, "message"), feed()]);
			return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
		} finally {
			worker.terminate();
		}
	});
