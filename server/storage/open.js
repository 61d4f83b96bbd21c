import path from "node:path";
import { Readable } from "node:stream";
import { OperatorError, Refusal } from "../errors.js";
import { openBackupFolder } from "./backup-folder.js";
import { diskDriver } from "./disk.js";

/** Where attachments (`files`) and backups (`archives`) are kept: S3 where set, else on disk. */
export async function openStorage(settings, database, log) {
	const files = createStore(
		settings.S3_BUCKET
			? (await import("./s3.js")).s3Driver(settings)
			: diskDriver(path.join(settings.DATA_DIR, "storage")),
	);
	const archives = settings.BACKUP_DIR
		? createStore(await openBackupFolder(settings, database, log))
		: files;

	return { files, archives };
}

export const createStore = (driver) => ({
	locate: (key) => `${driver.location}/${key}`,

	/** Takes bytes or a stream. The object appears whole or not at all. */
	put(key, content) {
		const stream = Buffer.isBuffer(content) ? Readable.from(content) : content;
		return driver
			.put(key, stream)
			.catch(fail)
			.finally(() => stream.destroy());
	},

	/** In bytes, or null where there is no such object. */
	size: (key) => driver.size(key).catch(fail),

	/** The object as a stream, or null where there is none of the size that is expected. */
	async get(key, expectedSize) {
		const size = await driver.size(key).catch(fail);
		const isWhole = size !== null && size === (expectedSize ?? size);
		return isWhole ? driver.get(key).catch(fail) : null;
	},

	/** The objects directly under `prefix`, as a map of name to size. */
	list: (prefix) => driver.list(prefix).catch(fail),

	delete: (key) => driver.delete(key).catch(fail),
	deleteAll: (prefix) => driver.deleteAll(prefix).catch(fail),
	clearUnfinished: async () => driver.clearUnfinished?.(),
});

function fail(error) {
	if (error instanceof Refusal || error instanceof OperatorError) throw error;
	throw new Refusal(error.code === "ENOSPC" ? "disk_full" : "storage_down", {}, { cause: error });
}
