import { KEPT_BACKUPS } from "../../rules/backups.js";
import { sql } from "../database/sql.js";
import { tidyPool } from "./pool.js";

export async function dropOldBackups(services, workshopId) {
	const surplus = await services.database.operator.value(
		sql`select app.surplus_backups(${workshopId}, ${KEPT_BACKUPS})`,
	);
	await dropBackups(services, workshopId, surplus);
}

/** Leaves the last good backup alone, or where there is none the last that has an archive. */
export async function keepLastBackup(services, workshopId) {
	const others = await services.database.operator.value(sql`
		select to_json(array(
			select b from backups b where workshop_id = ${workshopId}
			order by status, object_key is null, arrival desc offset 1))`);
	await dropBackups(services, workshopId, others);
}

// What is left over is dropped after the next backup, so a failure here fails nothing else.
async function dropBackups({ database, archives, log }, workshopId, backups) {
	try {
		for (const { id, object_key: key } of backups) {
			if (key) await archives.delete(key);
			await database.operator.json(sql`delete from backups where id = ${id}`);
		}

		const bytes = await tidyPool(archives, workshopId);
		await database.operator.json(
			sql`update storage_use set backup_bytes = ${bytes} where workshop_id = ${workshopId}`,
		);
	} catch (error) {
		log.error({ err: error, workshop: workshopId }, "Could not drop old backups");
	}
}
