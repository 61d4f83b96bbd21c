import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Semaphore } from "async-mutex";

// A large workbook takes a few hundred MB while it is written.
const writers = new Semaphore(2);

/**
 * Writes one sheet as .xlsx on a thread of its own, as xlsx blocks for seconds on a large one.
 * `describeSheet` gives its columns, its `rowCount`, and `pages` of rows, which are written as they come.
 * It gives nothing where the workbook `isAbandoned` by the time that its turn comes.
 */
export const writeWorkbook = (describeSheet, isAbandoned) =>
	writers.runExclusive(async () => {
		if (isAbandoned()) return null;
		const sent = new Int32Array(new SharedArrayBuffer(4));
		const worker = new Worker(new URL("workbook-worker.js", import.meta.url), { workerData: sent });
		function send(message) {
			worker.postMessage(message);
			Atomics.add(sent, 0, 1);
			Atomics.notify(sent, 0);
		}
		async function feed() {
			const { pages, ...sheet } = await describeSheet();
			send(sheet);
			for await (const rows of pages) send(rows);
			send(null);
		}
		try {
			const [[bytes]] = await Promise.all([once(worker, "message"), feed()]);
			return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
		} finally {
			worker.terminate();
		}
	});
