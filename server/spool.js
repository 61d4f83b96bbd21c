import { mkdtemp, rm } from "node:fs/promises";
import path from "node:path";

/** Runs `work` with a scratch folder that is gone afterwards, however it ends. */
export async function withSpool(spoolDir, work) {
	const folder = await mkdtemp(path.join(spoolDir, "work-"));
	try {
		return await work(folder);
	} finally {
		// Work that failed may still have a write or two on its way.
		await rm(folder, { recursive: true, force: true, maxRetries: 5 });
	}
}
