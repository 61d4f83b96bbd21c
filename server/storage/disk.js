import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat, statfs } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { Refusal } from "../errors.js";
import { clearLeftovers } from "../spool.js";

const MB = 2 ** 20;
// Twice what the embedded database needs to go on taking changes.
const LAST_ROOM = 64 * MB;
const BYTES_BETWEEN_CHECKS = 8 * MB;

export function diskDriver(location) {
	const pathOf = (key) => path.join(location, key);
	const unfinished = pathOf("unfinished");

	async function put(key, content) {
		const draft = path.join(unfinished, randomUUID());
		const folder = path.dirname(pathOf(key));
		await mkdir(unfinished, { recursive: true });

		try {
			// The database is about to say that the object exists, so it has to outlast a power cut.
			const output = createWriteStream(draft, { mode: 0o600, flush: true });
			await pipeline(leavingRoom(content, location), output);
			await mkdir(folder, { recursive: true });
			await rename(draft, pathOf(key));
			await syncFolder(folder);
		} finally {
			await rm(draft, { force: true });
		}
	}

	const size = (key) => stat(pathOf(key)).then((found) => found.size, ifAbsent(null));

	async function list(prefix) {
		const sizes = new Map();
		for (const name of await readdir(pathOf(prefix)).catch(ifAbsent([]))) {
			sizes.set(name, await size(`${prefix}/${name}`));
		}
		return sizes;
	}

	return {
		location,
		put,
		size,
		list,
		get: async (key) => (await open(pathOf(key))).createReadStream(),
		delete: (key) => rm(pathOf(key), { force: true }),
		deleteAll: (prefix) => rm(pathOf(prefix), { recursive: true, force: true }),
		clearUnfinished: () => clearLeftovers(unfinished).catch(ifAbsent()),
	};
}

export async function diskSpace(folder) {
	const { bavail, blocks, bsize } = await statfs(folder);
	return { free: bavail * bsize, total: blocks * bsize };
}

/** Passes `content` on, and stops before it takes the last of the disk from the database. */
export async function* leavingRoom(content, folder) {
	let unchecked = Infinity;
	for await (const chunk of content) {
		if (unchecked >= BYTES_BETWEEN_CHECKS) {
			if ((await diskSpace(folder)).free < LAST_ROOM + chunk.length) throw new Refusal("disk_full");
			unchecked = 0;
		}
		unchecked += chunk.length;
		yield chunk;
	}
}

async function syncFolder(folder) {
	const handle = await open(folder);
	try {
		await handle.sync();
	} catch (error) {
		// Windows syncs no folder.
		if (error.code !== "EPERM") throw error;
	} finally {
		await handle.close();
	}
}

const ifAbsent = (value) => (error) => (error.code === "ENOENT" ? value : Promise.reject(error));
