import { createWriteStream } from "node:fs";
import { appendFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { toIso } from "../../rules/time.js";
import { numberRanges } from "../cards/number-ranges.js";
import { sql } from "../database/sql.js";
import { withSpool } from "../spool.js";
import { attachmentFile, pack, prepareFolder, readLines, tableFile } from "./archive.js";
import { TABLES } from "./tables.js";

const ROWS_A_FETCH = 2_000;

/** Makes an archive of one workshop, and hands its path to `keep`, after which it is gone. */
export const backUp = (services, workshopId, keep) =>
	withSpool(services.spoolDir, async (folder) => {
		await prepareFolder(folder);
		const takenAt = toIso(services.now());
		const description = await services.database.operator.transaction(
			(tx) => writeTables(tx, workshopId, folder),
			{ snapshot: true },
		);
		// Files never change, so they can be copied after the snapshot has ended.
		const lostFiles = await copyFiles(services, folder);
		const archive = path.join(folder, "backup.tar.gz");
		await pack(folder, { ...description, taken_at: takenAt, lost_files: lostFiles }, archive);
		return keep(archive, takenAt);
	});

async function writeTables(tx, workshopId, folder) {
	await tx.json(sql`select set_config('timezone', 'UTC', true)`);
	for (const { name, where, sliced, derived = [] } of TABLES) {
		const file = tableFile(folder, name);
		const row = derived.length ? `to_jsonb(t) - '{${derived}}'::text[]` : "to_json(t)";
		const query = `select (${row})::text from ${name} t where ${where}`;
		await writeFile(file, "");

		async function append(values) {
			await tx.json({ text: `declare backup no scroll cursor for ${query}`, values });
			for (
				let lines;
				(lines = await tx.json(sql`select app.fetch_lines('backup', ${ROWS_A_FETCH})`));
			) {
				await appendFile(file, lines);
			}
			await tx.json(sql`close backup`);
		}

		if (!sliced) await append([workshopId]);
		else
			for await (const { after, upTo } of numberRanges(tx, workshopId))
				await append([workshopId, after, upTo]);
	}
	return tx.value(sql`
		select json_build_object(
			'workshop', (select json_build_object('id', id, 'name', name) from workshops where id = ${workshopId}),
			'schema_version', (select max(version) from schema_version),
			'last_arrival', (select last_value from arrival_order))`);
}

// One file that has gone from storage must not cost a workshop every later backup.
async function copyFiles({ files, log }, folder) {
	const lost = [];
	for await (const line of readLines(folder, "attachments")) {
		const { id, object_key: key } = JSON.parse(line);
		const stream = await files.get(key);
		if (stream) await pipeline(stream, createWriteStream(attachmentFile(folder, id)));
		else lost.push(id);
	}
	if (lost.length)
		log.error({ attachments: lost }, "These files are missing from storage and from the backup");
	return lost;
}
