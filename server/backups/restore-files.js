import path from "node:path";
import { buffer } from "node:stream/consumers";
import { OperatorError } from "../errors.js";
import { diskDriver } from "../storage/disk.js";
import { filesPrefix, POOL_FOLDER, poolPrefix } from "../storage/keys.js";
import { createStore } from "../storage/open.js";
import { checksumOf, readEntries } from "./archive.js";
import { checksumIn } from "./pool.js";

/** Puts the backup's files into storage, and gives how many of them are nowhere to be found. */
export async function restoreFiles(services, backup, { skipMissingFiles }) {
	const { source, manifest, spool, pooled } = backup;
	const prefix = filesPrefix(manifest.workshop.id);
	const stored = await services.files.list(prefix);

	// Files never change, so one that is there at its full size is the same one.
	const wanted = new Map();
	for (const file of await spool.all("attachments")) {
		const name = path.posix.basename(file.object_key);
		if (stored.get(name) !== file.size_bytes) wanted.set(file.id, `${prefix}/${name}`);
	}

	async function put(id, content, checksum) {
		const bytes = content && (await buffer(content));
		if (!bytes || checksumOf(bytes) !== checksum) return;
		await services.files.put(wanted.get(id), bytes);
		wanted.delete(id);
	}

	for (const [store, pool] of poolsFor(services, backup)) {
		for (const [id, name] of Object.entries(pooled).filter(([each]) => wanted.has(each))) {
			await put(id, await store.get(`${pool}/${path.basename(name)}`), checksumIn(name));
		}
	}

	if (wanted.size) {
		for await (const { name, content } of readEntries(source)) {
			const [, id] = /^files\/(.+)/.exec(name) ?? [];
			if (wanted.has(id)) await put(id, content, manifest.sha256[name]);
		}
	}

	const notFound = [...wanted.keys()].filter((id) => !manifest.lost_files.includes(id));
	if (notFound.length && !skipMissingFiles) {
		throw new OperatorError(
			`${notFound.length} of this backup's files are missing or damaged in ${POOL_FOLDER}, the folder beside the one with the archive. Put it there, or add --skip-missing-files.`,
		);
	}
	return wanted.size;
}

/** Deletes the files that were uploaded after the backup. The backup before the restore has them. */
export async function dropLaterFiles({ files }, { manifest, spool }) {
	const prefix = filesPrefix(manifest.workshop.id);
	const keys = new Set((await spool.all("attachments")).map((file) => file.object_key));

	for (const name of (await files.list(prefix)).keys()) {
		// A thumbnail has its file's name and an ending.
		if (!keys.has(`${prefix}/${name.split(".")[0]}`)) await files.delete(`${prefix}/${name}`);
	}
}

// Beside the archive, wherever both were moved to, and then where this server keeps its backups.
const poolsFor = ({ archives }, { source, manifest }) => [
	[createStore(diskDriver(path.dirname(path.dirname(source.location)))), POOL_FOLDER],
	[archives, poolPrefix(manifest.workshop.id)],
];
