import { sql } from "../database/sql.js";
import { tryEach } from "../try-each.js";
import { thumbnailKey } from "./thumbnails.js";

/** The job that catches up on bytes which storage could not let go of when their file was removed. */
export const deleteRemovedFiles = async (services) =>
	deleteFromStorage(
		services,
		await services.database.job.value(sql`select app.undeleted_objects()`),
	);

/** The files are gone for their readers either way, so a storage fault is only logged. */
export async function deleteFromStorage({ database, files, log }, keys) {
	await tryEach(keys, async (key) => {
		if (!(await database.job.value(sql`select app.is_object_used(${key})`))) {
			await files.delete(key);
			await files.delete(thumbnailKey(key));
		}

		await database.job.json(sql`select app.forget_object(${key})`);
	}).catch((error) =>
		log.error({ err: error }, "A removed file is still in storage, and will be tried again"),
	);
}
