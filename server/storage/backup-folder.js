// A folder whose disk is not mounted looks like a new one. So the database remembers which
// BACKUP_DIR it has set up, and that one is never made again.
import { existsSync } from "node:fs";
import { mkdir, stat } from "node:fs/promises";
import path from "node:path";
import { sql } from "../database/sql.js";
import { OperatorError } from "../errors.js";
import { diskDriver } from "./disk.js";

export async function openBackupFolder(settings, database, log) {
	const folder = settings.BACKUP_DIR;
	const contents = path.join(folder, "workshops");

	const known = await database.operator.value(
		sql`select to_json(value) from server_settings where name = 'backup_folder'`,
	);
	if (known !== folder) {
		await makeFolders([folder, contents]);
		await database.operator.json(sql`
			insert into server_settings values ('backup_folder', ${folder})
			on conflict (name) do update set value = excluded.value`);
	}

	if (await isOnDataDisk(settings)) {
		log.warn(`BACKUP_DIR ${folder} is on the same disk as the data. Is its own disk mounted?`);
	}

	const whenMounted =
		(operation) =>
		async (...parameters) => {
			if (existsSync(contents)) return operation(...parameters);
			throw new OperatorError(
				`BACKUP_DIR has lost ${contents}. Mount its disk, or on a new disk make that folder.`,
			);
		};

	const driver = diskDriver(folder);
	return {
		...driver,
		put: whenMounted(driver.put),
		list: whenMounted(driver.list),
		delete: whenMounted(driver.delete),
		deleteAll: whenMounted(driver.deleteAll),
	};
}

async function makeFolders(folders) {
	for (const folder of folders.filter((each) => !existsSync(each))) {
		await mkdir(folder, { mode: 0o700 }).catch((error) => {
			const hint = error.code === "ENOENT" ? ". Is its disk mounted?" : "";
			throw new OperatorError(`Bad setting BACKUP_DIR: ${error.message}${hint}`);
		});
	}
}

/** Whether backups take room on the disk that holds DATA_DIR. */
export async function isOnDataDisk({ BACKUP_DIR, DATA_DIR, S3_BUCKET }) {
	if (!BACKUP_DIR) return !S3_BUCKET;

	const [backups, data] = await Promise.all([stat(BACKUP_DIR).catch(() => {}), stat(DATA_DIR)]);
	return backups?.dev === data.dev;
}
