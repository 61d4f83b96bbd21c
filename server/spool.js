import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { DAY } from "../rules/time.js";

// Work that failed may still have a write or two on its way.
const remove = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 5 });

/** Runs `work` with a scratch folder that is gone afterwards, however it ends. */
export async function withSpool(spoolDir, work) {
	const folder = await mkdtemp(path.join(spoolDir, "work-"));
	try {
		return await work(folder);
	} finally {
		await remove(folder);
	}
}

/** Removes what a killed process left in a scratch folder. */
export async function clearLeftovers(folder) {
	for (const name of await readdir(folder)) {
		const leftover = path.join(folder, name);
		const found = await stat(leftover).catch(() => null);
		if (found && Date.now() - found.mtimeMs > DAY) await remove(leftover);
	}
}
