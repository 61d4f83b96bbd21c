// A restore takes the work back in time, and leaves access as it is at present.
import { sql } from "../database/sql.js";
import { hashToken } from "../tokens.js";
import { readTables, readTogether } from "./slices.js";
import { TABLES } from "./tables.js";

const KEPT_TABLES = TABLES.filter(({ keepsPresent }) => keepsPresent);

/** The rows of each table that keeps its present, by the table's name. */
export async function readPresent(tx, workshopId) {
	const texts = Object.entries(await readTables(tx, KEPT_TABLES, [workshopId]));
	const rowsOf = (text) =>
		(text?.trimEnd().split("\n") ?? []).sort().map((line) => JSON.parse(line));
	return Object.fromEntries(texts.map(([name, text]) => [name, rowsOf(text)]));
}

/** What this server knows of the workshop's access, also once it is deleted. Null where nothing. */
export async function findPresent(db, { workshop, taken_at: takenAt }) {
	const present = await readTogether(db, (tx) => readPresent(tx, workshop.id));
	if (!present.workshops.length) {
		return db.value(sql`select present from deleted_workshops where workshop_id = ${workshop.id}`);
	}

	// Access that came from an older backup, and has not been touched here, is no present at all.
	const isOlderCopy = await db.value(sql`
		select to_json(true) from restored_copies
		where id = ${workshop.id} and as_of < ${takenAt} and fingerprint = ${fingerprintOf(present)}`);
	return isOlderCopy ? { workshops: present.workshops } : present;
}

/** Notes that the workshop's access is a copy of this backup's, so that a newer one may replace it. */
export async function noteCopy(db, { workshop, taken_at: takenAt }) {
	const present = await readTogether(db, (tx) => readPresent(tx, workshop.id));
	await db.json(sql`select app.note_copy(${workshop.id}, ${takenAt}, ${fingerprintOf(present)})`);
}

/** The rows to restore of a small table, in batches of like columns. */
export function withPresent({ name, keepsPresent, returnsAs }, archived, present) {
	const kept = present?.[name];
	if (!keepsPresent || !kept) return { rows: archived };

	if (keepsPresent === true) {
		return {
			rows: kept,
			returning: returnsAs && archived.map((row) => ({ ...row, ...returnsAs })),
		};
	}

	const keptById = new Map(kept.map((row) => [row.id, row]));
	const keptValues = (row) =>
		keepsPresent.map((column) => [column, (keptById.get(row.id) ?? row)[column]]);
	return { rows: archived.map((row) => ({ ...row, ...Object.fromEntries(keptValues(row)) })) };
}

// The workshop's own row changes with every new order.
const fingerprintOf = (present) => hashToken(JSON.stringify({ ...present, workshops: null }));
