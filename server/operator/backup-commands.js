import { backUpToFolder } from "../backups/back-up.js";
import { withWorkshopAlone } from "../backups/closing.js";
import { removeWorkshop } from "../backups/deletion.js";
import { restore as restoreArchive } from "../backups/restore.js";
import { takeBackup } from "../backups/schedule.js";
import { OperatorError } from "../errors.js";
import { findWorkshop, listWorkshops } from "./workshops.js";

/** Goes on after one workshop's trouble, and fails at the end. */
export async function backup(services, { workshop, out }) {
	const { database } = services;
	const workshops = workshop
		? [await findWorkshop(database, workshop)]
		: await listWorkshops(database);

	const lines = [];
	let hasTrouble = false;
	for (const { id, name } of workshops) {
		const { place, trouble } = await backUpOne(services, id, out).catch((error) => ({
			trouble: [error.message, error.cause?.message].filter(Boolean).join(": "),
		}));
		lines.push(...[place, trouble].filter(Boolean).map((line) => `${name}: ${line}`));
		hasTrouble ||= Boolean(trouble);
	}

	if (hasTrouble) throw new OperatorError(lines.join("\n"));
	return lines.join("\n") || "There is no workshop to back up.";
}

async function backUpOne(services, workshopId, folder) {
	const { file, key, lacks, onlyInBackups } = folder
		? await backUpToFolder(services, workshopId, folder)
		: await withWorkshopAlone(services, workshopId, () => takeBackup(services, workshopId));

	const troubles = [
		lacks && `This backup is not complete. Files missing from storage and from it: ${lacks}.`,
		onlyInBackups && `Files missing from storage that the backups still have: ${onlyInBackups}.`,
	];
	return {
		place: file ?? services.archives.locate(key),
		trouble: troubles.filter(Boolean).join(" "),
	};
}

export async function restore(services, { archive, ...options }) {
	const { manifest, lacks, replaced } = await restoreArchive(services, archive, options);

	const lines = [
		`Restored ${manifest.workshop.name} as it was at ${manifest.taken_at}.`,
		lacks && `Files that could not be restored: ${lacks}.`,
		replaced && `What it replaced is in ${services.archives.locate(replaced)}`,
	];
	return lines.filter(Boolean).join("\n");
}

export async function deleteWorkshop(services, { workshop, yes, withBackups }) {
	const { id, name } = await findWorkshop(services.database, workshop);
	if (!yes)
		throw new OperatorError(`This deletes ${name} (${id}) for everyone. Add --yes to do it.`);

	await removeWorkshop(services, id, { withBackups });
	return withBackups
		? `Deleted ${name} and its backups.`
		: `Deleted ${name}. Its last backup is kept for 30 days.`;
}
