import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { tryLock } from "fs-native-extensions";
import { extract } from "tar";
import { FolderInUse, OperatorError } from "../errors.js";

export const EMPTY_DATABASE = fileURLToPath(
	new URL("../../dist/empty-database.tar.gz", import.meta.url),
);
const MAKE_EMPTY = fileURLToPath(new URL("make-empty.js", import.meta.url));

/**
 * Takes the embedded database's `folder` for this process until `release`. It is made at the first
 * start, and after that only where the caller `mayStartEmpty`, as a restore does.
 */
export async function claimFolder(dataDir, { mayStartEmpty = false } = {}) {
	const folder = path.join(dataDir, "database");
	const lockFile = path.join(dataDir, "lock");
	// Begun before the lock file exists, so that a killed first start is not taken for a loss.
	const unfinished = `${folder}.new`;
	if (!fs.existsSync(lockFile) && !fs.existsSync(folder))
		fs.mkdirSync(unfinished, { recursive: true });

	const release = lock(lockFile);
	try {
		if (!fs.existsSync(folder)) {
			if (!mayStartEmpty && !fs.existsSync(unfinished)) throw lost(folder);
			await unpackEmptyDatabase(unfinished);
			fs.renameSync(unfinished, folder);
		}
	} catch (error) {
		release();
		throw error;
	}
	return { folder, release };
}

// Two processes on one folder lose rows silently. The system frees this lock when its process dies.
function lock(lockFile) {
	const file = fs.openSync(lockFile, "a");
	if (tryLock(file)) return () => fs.closeSync(file);

	fs.closeSync(file);
	throw new FolderInUse(
		`The data folder ${path.dirname(lockFile)} is in use by another workshop-tracker.`,
	);
}

const lost = (folder) =>
	new OperatorError(
		`${folder} is missing from a data folder that has been used. Put it back, restore a backup, or set DATA_DIR to a new folder to start empty.`,
	);

async function unpackEmptyDatabase(folder) {
	// A clone lacks it until it has been set up.
	if (!fs.existsSync(EMPTY_DATABASE)) execFileSync(process.execPath, [MAKE_EMPTY]);

	fs.mkdirSync(folder, { recursive: true });
	await extract({ file: EMPTY_DATABASE, cwd: folder, preserveOwner: false });

	for (const entry of fs.readdirSync(folder, { recursive: true, withFileTypes: true })) {
		if (!entry.isFile()) continue;
		const file = fs.openSync(path.join(entry.parentPath, entry.name), "r+");
		fs.fsyncSync(file);
		fs.closeSync(file);
	}
}
