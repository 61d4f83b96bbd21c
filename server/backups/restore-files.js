import path from "node:path";
import { buffer } from "node:stream/consumers";
import { OperatorError } from "../errors.js";
import { diskDriver } from "../storage/disk.js";
import { filesPrefix, POOL_FOLDER, poolPrefix } from "../storage/keys.js";
import { createStore } from "../storage/open.js";
import { checksumOf, readEntries } from "./archive.js";
import { checksumIn } from "./pool.js";
import { storedFilesOf } from "./stored-files.js";

/** Puts the backup's files into storage, and gives how many of them are nowhere to be found. */
export async function restoreFiles(services, backup, { skipMissingFiles }) {
	const { source, manifest, spool, pooled } = backup;
	const prefix = filesPrefix(manifest.workshop.id);
	const stored = await services.files.list(prefix);

	// Files never change, so one that is there at its full size is the same one.
	const files = await storedFilesOf(spool);
	const wanted = new Set(files.filter(({ name, size }) => stored.get(name) !== size));

	async function put(file, content, checksum) {
		const bytes = content && (await buffer(content));
		if (!bytes || checksumOf(bytes) !== checksum) return;
		await services.files.put(`${prefix}/${file.name}`, bytes);
		wanted.delete(file);
	}

	for (const [store, pool] of poolsFor(services, backup)) {
		for (const file of [...wanted].filter(({ name }) => pooled[name])) {
			const copy = path.basename(pooled[file.name]);
			await put(file, await store.get(`${pool}/${copy}`), checksumIn(copy));
		}
	}

	const byEntry = new Map([...wanted].map((file) => [`files/${file.ids[0]}`, file]));
	for await (const { name, content } of wanted.size ? readEntries(source) : []) {
		if (byEntry.has(name)) await put(byEntry.get(name), content, manifest.sha256[name]);
	}

	const notFound = [...wanted].filter(({ ids }) => !manifest.lost_files.includes(ids[0]));
	if (notFound.length && !skipMissingFiles) {
		throw new OperatorError(
			`${notFound.length} of this backup's files are missing or damaged in ${POOL_FOLDER}, the folder beside the one with the archive. Put it there, or add --skip-missing-files.`,
		);
	}
	return wanted.size;
}

/** The keys of the files that were uploaded after the backup. */
export async function findLaterFiles({ files }, { manifest, spool }) {
	const prefix = filesPrefix(manifest.workshop.id);
	const kept = new Set((await storedFilesOf(spool)).map(({ name }) => name));

	const names = [...(await files.list(prefix)).keys()];

	// A thumbnail has its file's name and an ending.
	return names.filter((name) => !kept.has(name.split(".")[0])).map((name) => `${prefix}/${name}`);
}

// Beside the archive, wherever both were moved to, and then where this server keeps its backups.
const poolsFor = ({ archives }, { source, manifest }) => [
	[createStore(diskDriver(path.dirname(path.dirname(source.location)))), POOL_FOLDER],
	[archives, poolPrefix(manifest.workshop.id)],
];
