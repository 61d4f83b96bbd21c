import { inZone } from "../../rules/zones.js";
import { sql } from "../database/sql.js";
import { backUpToStorage } from "./back-up.js";
import { withWorkshopAlone } from "./closing.js";
import { dropOldBackups } from "./retention.js";

const QUIET_HOUR = 3;

export async function backUpDueWorkshops(services) {
	const { database, log, now } = services;
	const isDue = (workshopId, isNight) =>
		database.operator.value(sql`select to_json(app.backup_is_due(${workshopId}, ${isNight}))`);

	const candidates = await database.operator.value(sql`
		select to_json(array(
			select json_build_array(id, time_zone) from workshops where app.backup_is_due(id, true)))`);

	for (const [workshopId, zone] of candidates) {
		const isNight = inZone(now(), zone).hour() === QUIET_HOUR;
		if (!(await isDue(workshopId, isNight))) continue;

		await withWorkshopAlone(services, workshopId, async () => {
			// Another server may have taken it while this one waited.
			if (await isDue(workshopId, isNight)) await takeBackup(services, workshopId);
		}).catch((error) =>
			log.error(
				{ err: error, workshop: workshopId },
				"A backup failed and is tried again in a day",
			),
		);
	}
}

/** Takes the week's backup, or else a nightly one, and drops those that it makes too many. */
export async function takeBackup(services, workshopId) {
	const kind = await services.database.operator.value(
		sql`select to_json(app.next_backup_kind(${workshopId}))`,
	);
	const backup = await recordBackup(services, workshopId, kind).finally(() =>
		dropOldBackups(services, workshopId),
	);

	const { lacks, onlyInBackups } = backup;
	if (lacks || onlyInBackups) {
		const counts = { workshop: workshopId, in_no_backup: lacks, only_in_backups: onlyInBackups };
		services.log.error(counts, "Files are missing from storage");
	}
	return backup;
}

/** One that lacks files is kept, for its rows, but does not count as good. */
export async function recordBackup(services, workshopId, kind) {
	const record = ({ key = null, lacks = 0 }) =>
		services.database.operator.json(sql`
			insert into backups (workshop_id, kind, object_key, missing_files, status)
			values (${workshopId}, ${kind}, ${key}, ${lacks}, ${key && !lacks ? "ok" : "failed"})`);

	const backup = await backUpToStorage(services, workshopId).catch(async (error) => {
		await record({});
		throw error;
	});
	await record(backup);
	return backup;
}
