import pg from "pg";
import { MINUTE, toMillis } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { OperatorError } from "../errors.js";
import { withSpool } from "../spool.js";
import { attachmentFile, readLines, unpack } from "./archive.js";
import { TABLES } from "./tables.js";

const ROWS_AN_INSERT = 500;

/** Brings the workshop in `archive` onto this server, whole or not at all, and gives its manifest. */
export const restore = (services, archive, { replace }) =>
	withSpool(services.spoolDir, async (folder) => {
		const { operator } = services.database;
		const manifest = await unpack(archive, folder);
		await requireRoom(operator, folder, manifest, replace);

		for await (const line of readLines(folder, "attachments")) {
			const { id, object_key: key } = JSON.parse(line);
			if (manifest.lost_files.includes(id)) continue;
			// A file that is there already is the same one, and writing it again could only lose it.
			if (!(await services.files.has(key)))
				await services.files.put(key, attachmentFile(folder, id));
		}
		await operator.transaction((tx) => replaceRows(tx, folder, manifest, replace));
		return manifest;
	});

async function requireRoom(db, folder, { workshop, schema_version: schemaVersion }, replace) {
	if (schemaVersion > (await db.value(sql`select max(version) from schema_version`))) {
		throw new OperatorError("This backup is from a newer release. Upgrade first.");
	}
	if (
		!replace &&
		(await db.value(sql`select to_json(name) from workshops where id = ${workshop.id}`))
	) {
		throw new OperatorError(
			`${workshop.name} is on this server already. Add --replace to overwrite it.`,
		);
	}
	for await (const line of readLines(folder, "users")) {
		const { id, email } = JSON.parse(line);
		// Nobody proves an address when signing up, so that account must not inherit this one's access.
		if (await db.value(sql`select to_json(id) from users where email = ${email} and id <> ${id}`)) {
			throw new OperatorError(
				`${email} belongs to another account here. Restore onto an empty server.`,
			);
		}
	}
}

async function replaceRows(tx, folder, manifest, replace) {
	const { workshop, last_arrival: lastArrival, taken_at: takenAt } = manifest;
	const kept = await tx.json(sql`select app.outlasting_restore(${workshop.id})`);
	if (replace) await tx.json(sql`select app.erase_workshop(${workshop.id})`);
	const timing = await tx.value(
		sql`select to_json(array(select user_id from time_logs where ended_at is null))`,
	);
	for (const table of TABLES) {
		let lines = [];
		for await (const line of readLines(folder, table.name)) {
			const row = table.name === "time_logs" ? withoutSecondTimer(line, timing, takenAt) : line;
			if (lines.push(row) < ROWS_AN_INSERT) continue;
			await insertRows(tx, table, lines);
			lines = [];
		}
		if (lines.length) await insertRows(tx, table, lines);
	}
	await tx.json(sql`select app.reapply_after_restore(${workshop.id}, ${kept})`);
	await tx.json(
		sql`select setval('arrival_order', greatest(nextval('arrival_order'), ${lastArrival}))`,
	);
}

/** Whoever has a timer running in another workshop gets their archived one as stopped at the backup. */
function withoutSecondTimer(line, timingUserIds, takenAt) {
	const entry = JSON.parse(line);
	if (entry.ended_at || !timingUserIds.includes(entry.user_id)) return line;
	const minutes = Math.max(1, Math.ceil((toMillis(takenAt) - toMillis(entry.started_at)) / MINUTE));
	return JSON.stringify({ ...entry, ended_at: takenAt, minutes });
}

// Naming the columns lets one that is newer than the backup take its default.
function insertRows(tx, { name, shared }, lines) {
	const columns = Object.keys(JSON.parse(lines[0])).map(pg.escapeIdentifier);
	return tx.json({
		text: `insert into ${name} (${columns}) select ${columns}
			from json_populate_recordset(null::${name}, $1) ${shared ? "on conflict do nothing" : ""}`,
		values: [`[${lines}]`],
	});
}
