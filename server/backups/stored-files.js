import path from "node:path";

/**
 * The objects in storage that a backup's attachments need, each once, as `{name, key, size, ids}`.
 * Attachments share one where an order was repeated.
 */
export async function storedFilesOf(spool) {
	const files = new Map();
	for await (const line of spool.lines("attachments")) {
		const { id, object_key: key, size_bytes: size } = JSON.parse(line);
		if (!files.has(key)) files.set(key, { name: path.posix.basename(key), key, size, ids: [] });
		files.get(key).ids.push(id);
	}
	return [...files.values()];
}
