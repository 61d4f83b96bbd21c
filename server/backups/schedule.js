import { inZone } from "../../rules/zones.js";
import { sql } from "../database/sql.js";
import { randomToken } from "../tokens.js";
import { storagePrefix } from "../workshops/workshops.js";
import { backUp } from "./back-up.js";

const KEPT = 8;
// A backup holds the embedded database while it reads, so it is taken when nobody is working.
const QUIET_HOUR = 3;

export async function backUpDueWorkshops(services) {
	const { operator } = services.database;
	const due = await operator.value(
		sql`select to_json(array(
			select json_build_array(id, time_zone, app.backup_is_due(id, false)) from workshops where app.backup_is_due(id, true)))`,
	);
	for (const [workshopId, zone, cannotWait] of due) {
		const isNight = inZone(services.now(), zone).hour() === QUIET_HOUR;
		if (!isNight && !cannotWait) continue;
		if (!(await operator.value(sql`select to_json(app.claim_backup(${workshopId}, ${isNight}))`)))
			continue;
		await storeBackup(services, workshopId).catch((error) =>
			services.log.error(
				{ err: error, workshop: workshopId },
				"A backup failed and is tried again in a day",
			),
		);
	}
}

/** Backs a workshop up into storage, records how that went, and gives the object's key. */
export async function storeBackup(services, workshopId) {
	const { archives, database } = services;
	const record = (key, status) =>
		database.operator.json(sql`
			with released as (delete from job_leases where name = ${`backup ${workshopId}`})
			insert into backups (workshop_id, object_key, status) values (${workshopId}, ${key}, ${status})`);

	let key;
	try {
		key = await backUp(services, workshopId, async (archive, takenAt) => {
			const name = `${takenAt.replace(/[:.]/g, "-")}-${randomToken(3)}.tar.gz`;
			const objectKey = `${storagePrefix(workshopId)}/backups/${name}`;
			await archives.put(objectKey, archive);
			return objectKey;
		});
	} catch (error) {
		await record(null, "failed");
		throw error;
	}
	await record(key, "ok");
	await dropOldBackups(services, workshopId);
	return key;
}

// Good and failed ones are counted apart, so that a failure never pushes a good backup out.
async function dropOldBackups({ database, archives }, workshopId) {
	const old = await database.operator.value(sql`
		select to_json(array(
			select json_build_object('id', id, 'key', object_key) from (
				select *, row_number() over (partition by status order by taken_at desc) as place
				from backups where workshop_id = ${workshopId}) ranked
			where place > ${KEPT}))`);
	for (const { id, key } of old) {
		if (key) await archives.delete(key);
		await database.operator.json(sql`delete from backups where id = ${id}`);
	}
}
