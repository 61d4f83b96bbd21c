import { createWriteStream } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { toIso } from "../../rules/time.js";
import { finishSweeps } from "../boards/sweeps.js";
import { sql } from "../database/sql.js";
import { withSpool } from "../spool.js";
import { leavingRoom } from "../storage/disk.js";
import { archivesPrefix, filesPrefix } from "../storage/keys.js";
import { randomToken } from "../tokens.js";
import { bytesEntry, FORMATS, jsonEntry, packArchive, POOLED } from "./archive.js";
import { openPool } from "./pool.js";
import { ChangedMeanwhile, readWorkshop } from "./read-workshop.js";
import { createRowSpool } from "./row-spool.js";
import { storedFilesOf } from "./stored-files.js";
import { TABLES } from "./tables.js";

const TRIES = 5;

/**
 * Backs a workshop up into storage. Gives the archive's `key`, how many files it `lacks`, and how
 * many are `onlyInBackups`, having gone from storage since an earlier backup copied them.
 */
export const backUpToStorage = (services, workshopId) =>
	withRows(services, workshopId, async ({ spool, manifest, files }) => {
		const pool = await openPool(services.archives, workshopId);
		const stored = await services.files.list(filesPrefix(workshopId));
		const pooled = {};
		let onlyInBackups = 0;

		for (const file of files) {
			pooled[file.name] = pool.find(file);
			if (!pooled[file.name]) {
				const bytes = await readFile(services, file, manifest);
				if (bytes) pooled[file.name] = await pool.add(file, bytes);
			} else if (stored.get(file.name) !== file.size) {
				await requireStillAttached(services, file);
				onlyInBackups++;
			}
		}

		const key = `${archivesPrefix(workshopId)}/${stampOf(manifest)}-${randomToken(3)}.tar.gz`;
		const entries = [jsonEntry(POOLED, pooled)];
		manifest.format = FORMATS.pooled;
		await services.archives.put(key, packArchive(withTables(entries, spool), manifest));

		return { key, lacks: manifest.lost_files.length, onlyInBackups };
	});

/** Writes one self-contained archive into `folder`. Gives its `file`, and how many files it `lacks`. */
export const backUpToFolder = (services, workshopId, folder) =>
	withRows(services, workshopId, async ({ spool, manifest, files }) => {
		async function* entries() {
			for (const file of files) {
				const bytes = await readFile(services, file, manifest);
				if (bytes) yield bytesEntry(`files/${file.ids[0]}`, bytes);
			}
		}

		const file = path.join(folder, `${workshopId}-${stampOf(manifest)}.tar.gz`);
		const draft = path.join(folder, `.${path.basename(file, ".tar.gz")}.unfinished`);
		await mkdir(folder, { recursive: true });
		manifest.format = FORMATS.selfContained;

		try {
			const archive = packArchive(withTables(entries(), spool), manifest);
			const output = createWriteStream(draft, { mode: 0o600, flush: true });
			await pipeline(leavingRoom(archive, folder), output);
			await rename(draft, file);
		} finally {
			await rm(draft, { force: true });
		}

		return { file, lacks: manifest.lost_files.length };
	});

async function withRows(services, workshopId, write, triesLeft = TRIES) {
	// A change to a board's every order is seen through first, so that no order is read before it.
	await finishSweeps(services, workshopId);

	try {
		return await withSpool(services.spoolDir, async (folder) => {
			const spool = createRowSpool(folder);
			const description = await readWorkshop(services.database.operator, workshopId, spool);
			const manifest = { ...description, taken_at: toIso(services.now()), lost_files: [] };
			return write({ spool, manifest, files: await storedFilesOf(spool) });
		});
	} catch (error) {
		if (!(error instanceof ChangedMeanwhile) || triesLeft === 1) throw error;
		return withRows(services, workshopId, write, triesLeft - 1);
	}
}

/** One that has gone from storage, or is cut short, is noted in the manifest as lost. */
async function readFile(services, file, manifest) {
	const stream = await services.files.get(file.key, file.size);
	const bytes = stream && (await buffer(stream));
	if (bytes?.length === file.size) return bytes;

	await requireStillAttached(services, file);
	manifest.lost_files.push(...file.ids);
}

// A file that somebody removed a moment ago is not a lost one.
async function requireStillAttached({ database }, { key }) {
	const isAttached = await database.operator.value(
		sql`select to_json(true) from attachments where object_key = ${key} limit 1`,
	);
	if (!isAttached) throw new ChangedMeanwhile();
}

async function* withTables(entries, spool) {
	yield* entries;
	for (const { name } of TABLES) {
		yield { name: `tables/${name}.jsonl`, size: spool.size(name), content: spool.bytes(name) };
	}
}

const stampOf = (manifest) => manifest.taken_at.replace(/[:.]/g, "-");
