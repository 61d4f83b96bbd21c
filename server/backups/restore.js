import { open } from "node:fs/promises";
import { sql } from "../database/sql.js";
import { OperatorError } from "../errors.js";
import { withSpool } from "../spool.js";
import { storedArchive } from "./archive.js";
import { closeWorkshop, openWorkshop, takeWayOut, withWorkshopAlone } from "./closing.js";
import { openBackup } from "./open-backup.js";
import { findPresent, noteCopy } from "./present.js";
import { findLaterFiles, restoreFiles } from "./restore-files.js";
import { recordBackup } from "./schedule.js";
import { writeWorkshop } from "./write-workshop.js";

/**
 * Brings the workshop in the archive at `location` onto this server, whole or not at all. Gives its
 * `manifest`, how many files it `lacks`, and the key of the backup of what it `replaced`.
 */
export const restore = (services, location, options) =>
	withSpool(services.spoolDir, async (folder) => {
		const backup = await openBackup(sourceAt(services, location), folder);
		const work = (state) => bringIn(services, backup, { ...options, ...state });

		return withWorkshopAlone(services, backup.manifest.workshop.id, work, { replacesAll: true });
	});

// A stranded workshop has nothing whole to back up or to go back to. It stays closed until this works.
async function bringIn(services, backup, { isStranded, ...options }) {
	const { manifest } = backup;
	const isHere = await requireFit(services.database.operator, backup, options);
	const lacks = await restoreFiles(services, backup, options);
	// Listed now, as uploads arrive again the moment that the workshop reopens.
	const laterFiles = isHere ? await findLaterFiles(services, backup) : [];

	let replaced;
	try {
		replaced = !isStranded && (await closeWithWayBack(services, manifest.workshop.id, isHere));
		await restoreRows(services, backup);
	} catch (error) {
		if (!isStranded) await takeWayOut(services, manifest.workshop.id);
		throw error;
	}
	// The backup of what was replaced has them.
	if (replaced) for (const key of laterFiles) await services.files.delete(key);

	return { manifest, lacks, replaced };
}

function sourceAt({ archives }, location) {
	const root = archives.locate("");
	if (location.startsWith(root)) return storedArchive(archives, location.slice(root.length));
	return { location, open: async () => (await open(location)).createReadStream() };
}

/** Gives whether the workshop is on this server. */
async function requireFit(db, { manifest, spool }, { replace }) {
	const { workshop, schema_version: schemaVersion } = manifest;
	if (schemaVersion > (await db.value(sql`select max(version) from schema_version`))) {
		throw new OperatorError("This backup is from a newer release. Upgrade first.");
	}

	const isHere = await db.value(sql`select to_json(true) from workshops where id = ${workshop.id}`);
	if (isHere && !replace) {
		throw new OperatorError(
			`${workshop.name} is on this server already. Add --replace to overwrite it.`,
		);
	}

	// Nobody proves an address when signing up, so that account must not inherit this one's access.
	const users = JSON.stringify(await spool.all("users"));
	const taken = await db.value(sql`select to_json(app.address_of_namesake(${users}))`);
	if (taken) {
		throw new OperatorError(
			`${taken} belongs to another account here. Restore onto an empty server.`,
		);
	}
	return isHere;
}

/** Gives the key of the backup that a failure goes back to, which is taken once nobody can write. */
async function closeWithWayBack(services, id, isHere) {
	const db = services.database.operator;

	await closeWorkshop(db, id, isHere ? "open" : "erase");
	const replaced = isHere && (await recordBackup(services, id, "before_restore")).key;
	if (replaced) await closeWorkshop(db, id, "load", replaced);
	return replaced;
}

async function restoreRows(services, backup) {
	const db = services.database.operator;
	const { id } = backup.manifest.workshop;

	const present = await findPresent(db, backup.manifest);
	const settled = await db.value(sql`
		select to_json(array(
			select id from approvals where workshop_id = ${id} and (withdrawn or outcome is not null)))`);
	await writeWorkshop(db, backup, present);
	await db.json(sql`select app.withdraw_settled_questions(${settled})`);

	if (present?.memberships) await releaseFormerMembers(db, backup);
	else await noteCopy(db, backup.manifest);

	await openWorkshop(db, id);
}

/** The backup may have orders and timers in the hands of people who have left since. */
async function releaseFormerMembers(db, { manifest, spool }) {
	for (const { id } of (await spool.all("memberships")).filter(({ active }) => active)) {
		await db.json(
			sql`select app.end_membership(id, null) from memberships where id = ${id} and not active`,
		);
	}
	await db.json(sql`select app.stop_stranded_timers(${manifest.workshop.id})`);
}
