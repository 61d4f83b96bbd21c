// Restoring or erasing a workshop takes many transactions. Meanwhile it is closed, and the database
// holds its way out: what to do if the work fails or its process dies.
import { sql } from "../database/sql.js";
import { OperatorError } from "../errors.js";
import { withSpool } from "../spool.js";
import { filesPrefix } from "../storage/keys.js";
import { tryEach } from "../try-each.js";
import { storedArchive } from "./archive.js";
import { withLease } from "./lease.js";
import { openBackup } from "./open-backup.js";
import { eraseWorkshop, writeWorkshop } from "./write-workshop.js";

const WAYS_OUT = {
	open() {},

	load: (services, workshopId, key) =>
		withSpool(services.spoolDir, async (folder) => {
			const backup = await openBackup(storedArchive(services.archives, key), folder);
			await writeWorkshop(services.database.operator, backup);
		}),

	async erase({ database, files }, workshopId) {
		await eraseWorkshop(database.operator, workshopId);
		await files.deleteAll(filesPrefix(workshopId));
	},
};

/**
 * Runs `work` with no other backup, restore or deletion of the workshop under way or half done.
 * Work that `replacesAll` of it also runs where the archive to go back to is lost or damaged, and is
 * then told that the workshop `isStranded`.
 */
export const withWorkshopAlone = (services, workshopId, work, { replacesAll } = {}) =>
	withLease(services, `backup ${workshopId}`, async () => {
		try {
			await takeWayOut(services, workshopId);
		} catch (error) {
			if (replacesAll && error instanceof OperatorError) return work({ isStranded: true });
			throw error;
		}
		return work({ isStranded: false });
	});

/** The job that clears up after a killed process. */
export async function finishInterruptedWork(services) {
	const closed = await services.database.operator.value(
		sql`select to_json(array(select workshop_id from closed_workshops))`,
	);
	await tryEach(closed, (workshopId) => withWorkshopAlone(services, workshopId, () => {}));
}

export const closeWorkshop = (db, workshopId, wayOut, key = null) =>
	db.json(sql`select app.close_workshop(${workshopId}, ${wayOut}, ${key})`);

export const openWorkshop = (db, workshopId) =>
	db.json(sql`select app.open_workshop(${workshopId})`);

export async function takeWayOut(services, workshopId) {
	const { operator } = services.database;
	const closed = await operator.value(
		sql`select to_json(c) from closed_workshops c where workshop_id = ${workshopId}`,
	);
	if (!closed) return;

	await WAYS_OUT[closed.way_out](services, workshopId, closed.object_key);
	await openWorkshop(operator, workshopId);
}
