import { createReadStream } from "node:fs";
import { open, stat } from "node:fs/promises";
import path from "node:path";
import { Disk } from "flydrive";
import { FSDriver } from "flydrive/drivers/fs";
import { Refusal } from "./errors.js";

/** Where attachments (`files`) and backups (`archives`) are kept: S3 where set, else on disk. */
export async function openStorage(settings) {
	const files = settings.S3_BUCKET
		? await s3Store(settings)
		: diskStore(path.join(settings.DATA_DIR, "storage"));
	return {
		files,
		archives: settings.BACKUP_DIR ? diskStore(path.resolve(settings.BACKUP_DIR)) : files,
	};
}

function diskStore(location) {
	return store(new FSDriver({ location, visibility: "private" }), location, async (key) => {
		// The database is about to say that the file exists, so it has to outlast a power cut.
		const file = await open(path.join(location, key), "r+");
		await file.sync().finally(() => file.close());
	});
}

async function s3Store(settings) {
	const { S3Driver } = await import("flydrive/drivers/s3");
	return store(
		new S3Driver({
			bucket: settings.S3_BUCKET,
			endpoint: settings.S3_ENDPOINT,
			region: settings.S3_REGION,
			credentials: { accessKeyId: settings.S3_ACCESS_KEY, secretAccessKey: settings.S3_SECRET_KEY },
			forcePathStyle: true,
			supportsACL: false,
			visibility: "private",
			requestChecksumCalculation: "WHEN_REQUIRED",
			requestHandler: { connectionTimeout: 5_000, socketTimeout: 60_000 },
		}),
		`s3://${settings.S3_BUCKET}`,
	);
}

function store(driver, location, makeDurable) {
	const disk = new Disk(driver);
	return {
		locate: (key) => `${location}/${key}`,
		has: (key) => disk.exists(key).catch(fail),
		async put(key, localFile) {
			try {
				const { size } = await stat(localFile);
				await disk.putStream(key, createReadStream(localFile), { contentLength: size });
				await makeDurable?.(key);
			} catch (error) {
				// Clearing up is likely to fail for the same cause, which is the one to report.
				await disk.delete(key).catch(() => {});
				fail(error);
			}
		},
		/** The object as a stream, or null where there is none. */
		get: (key) =>
			disk
				.exists(key)
				.then((exists) => (exists ? disk.getStream(key) : null))
				.catch(fail),
		delete: (key) => disk.delete(key).catch(fail),
		deleteAll: (prefix) => disk.deleteAll(prefix).catch(fail),
	};
}

function fail(error) {
	const full = [error.code, error.cause?.code].includes("ENOSPC");
	throw new Refusal(full ? "disk_full" : "storage_down", {}, { cause: error });
}
