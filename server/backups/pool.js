// A workshop's stored backups share one copy of each file, named NAME.SHA256.
import { json } from "node:stream/consumers";
import { archivesPrefix, poolPrefix } from "../storage/keys.js";
import { checksumOf, POOLED, readEntries, storedArchive } from "./archive.js";

export const checksumIn = (pooledName) => pooledName.split(".")[1];

export async function openPool(archives, workshopId) {
	const prefix = poolPrefix(workshopId);
	const copies = new Map();
	for (const [name, size] of await archives.list(prefix)) {
		copies.set(`${name.split(".")[0]} ${size}`, name);
	}

	return {
		/** The name of a file's copy, if there is one of the right size. */
		find: (file) => copies.get(`${file.name} ${file.size}`),

		async add(file, bytes) {
			const name = `${file.name}.${checksumOf(bytes)}`;
			await archives.put(`${prefix}/${name}`, bytes);
			return name;
		},
	};
}

/**
 * Deletes the copies that no archive names, and gives the size of the rest. It goes by the archives
 * in the store, as a database that was made anew does not know the older ones.
 */
export async function tidyPool(archives, workshopId) {
	const needed = new Set();
	for (const archive of (await archives.list(archivesPrefix(workshopId))).keys()) {
		if (!archive.endsWith(".tar.gz")) continue;
		const source = storedArchive(archives, `${archivesPrefix(workshopId)}/${archive}`);
		for (const name of await readPooledNames(source).catch(noneIfDamaged)) needed.add(name);
	}

	let keptBytes = 0;
	for (const [name, size] of await archives.list(poolPrefix(workshopId))) {
		if (needed.has(name)) keptBytes += size;
		else await archives.delete(`${poolPrefix(workshopId)}/${name}`);
	}
	return keptBytes;
}

async function readPooledNames(source) {
	for await (const { name, content } of readEntries(source)) {
		return name === POOLED ? Object.values(await json(content)) : [];
	}
	return [];
}

// An archive that does not unpack cannot be restored, and so needs no files.
const noneIfDamaged = (error) => (error.code?.startsWith("Z_") ? [] : Promise.reject(error));
