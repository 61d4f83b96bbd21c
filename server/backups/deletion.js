import { LAST_BACKUP_LIFETIME } from "../../rules/backups.js";
import { toIso } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { archivesPrefix, workshopPrefix } from "../storage/keys.js";
import { takeWayOut, withWorkshopAlone } from "./closing.js";
import { readPresent } from "./present.js";
import { keepLastBackup } from "./retention.js";

/** Deletes a workshop with its files. Its last backup stays for a while, unless `withBackups`. */
export const removeWorkshop = (services, workshopId, { withBackups } = {}) =>
	withWorkshopAlone(services, workshopId, () => retire(services, workshopId, withBackups), {
		replacesAll: true,
	});

async function retire(services, workshopId, withBackups) {
	await services.database.operator.transaction(async (tx) => {
		await tx.json(sql`select app.lock_workshop(${workshopId})`);
		const present = await readPresent(tx, workshopId);
		await tx.json(sql`select app.retire_workshop(${workshopId}, ${present})`);
	});

	try {
		await takeWayOut(services, workshopId);
		await (withBackups ? forgetWorkshop : clearAllButLastBackup)(services, workshopId);
	} catch (error) {
		// The workshop is gone for its people either way, and the jobs finish what is left.
		services.log.error({ err: error, workshop: workshopId }, "Could not delete all of a workshop");
	}
}

async function clearAllButLastBackup(services, workshopId) {
	await keepLastBackup(services, workshopId);

	for (const store of new Set([services.files, services.archives])) {
		const archives = await store.list(archivesPrefix(workshopId));
		if (!archives.size) await store.deleteAll(workshopPrefix(workshopId));
	}
}

export async function forgetLongDeletedWorkshops(services) {
	const cutOff = toIso(services.now() - LAST_BACKUP_LIFETIME);
	const findDue = () =>
		services.database.operator.value(sql`
			select to_json(array(
				select workshop_id from deleted_workshops where deleted_at <= ${cutOff}))`);

	for (const workshopId of await findDue()) {
		await withWorkshopAlone(services, workshopId, async () => {
			// A restore may have brought it back meanwhile.
			if ((await findDue()).includes(workshopId)) await forgetWorkshop(services, workshopId);
		});
	}
}

async function forgetWorkshop({ database, files, archives }, workshopId) {
	for (const store of new Set([files, archives])) await store.deleteAll(workshopPrefix(workshopId));

	await database.operator.json(sql`select app.forget_workshop(${workshopId})`);
}
