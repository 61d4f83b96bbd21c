import pg from "pg";
import { MINUTE, toMillis } from "../../rules/time.js";
import { catchUp } from "../cards/catch-up.js";
import { numberRanges } from "../cards/number-ranges.js";
import { sql } from "../database/sql.js";
import { withPresent } from "./present.js";
import { ORDER_TABLES, ORDERS_A_SLICE, PAGED_TABLES, pagesOf, SMALL_TABLES } from "./slices.js";
import { TABLES } from "./tables.js";

const ROWS_A_BATCH = 500;
const ROWS_SORTED_AT_ONCE = 5_000;

const FIRST_OF_ORDERS = TABLES.indexOf(ORDER_TABLES[0]);
const BEFORE_ORDERS = TABLES.slice(0, FIRST_OF_ORDERS);
const AFTER_ORDERS = SMALL_TABLES.filter((table) => !BEFORE_ORDERS.includes(table));

/** Replaces a closed workshop's rows by a backup's, all but those that `present` keeps. */
export async function writeWorkshop(db, backup, present) {
	const { manifest, spool } = backup;
	const { id } = manifest.workshop;
	const slices = await sortIntoSlices(spool);
	const users = JSON.stringify(await spool.all("users"));

	async function writeSmallTables(tx, tables) {
		for (const table of tables) {
			const { rows, returning } = withPresent(table, await spool.all(table.name), present);
			await insertRows(tx, table, rows, table.keepsPresent && id);
			await insertRows(tx, { ...table, shared: true }, returning ?? []);
		}
	}

	await eraseLongTables(db, id);

	// In one transaction, so that its people are members, and are told to wait, throughout.
	await db.transaction(async (tx) => {
		await tx.json(sql`delete from workshops where id = ${id}`);
		const copied = await tx.json(
			sql`select app.drop_older_sign_ins(${users}, ${manifest.taken_at})`,
		);
		await writeSmallTables(tx, BEFORE_ORDERS);
		await tx.json(sql`select app.note_copied_sign_ins(${copied}, ${manifest.taken_at})`);
		await tx.json(sql`
			select app.keep_counters(${id}, ${present?.workshops[0] ?? {}}, ${manifest.last_arrival})`);
	});

	for (const slice of slices) await writeOrders(db, backup, slice);
	await db.transaction((tx) => writeSmallTables(tx, AFTER_ORDERS));

	for (const table of PAGED_TABLES) {
		for await (const rows of inBatches(spool.lines(table.name), ROWS_A_BATCH)) {
			await insertRows(db, table, rows);
		}
	}
	await catchUp(db, id);
}

export async function eraseWorkshop(db, workshopId) {
	await eraseLongTables(db, workshopId);
	await db.json(sql`delete from workshops where id = ${workshopId}`);
}

async function eraseLongTables(db, workshopId) {
	for await (const { after, upTo } of numberRanges(db, workshopId, ORDERS_A_SLICE)) {
		await db.json(sql`
			delete from cards
			where workshop_id = ${workshopId} and number > ${after} and number <= ${upTo}`);
	}

	for await (const values of pagesOf(db, workshopId)) {
		for (const { name, where } of PAGED_TABLES) {
			await db.json({ text: `delete from ${name} where ${where}`, values });
		}
	}
}

/** Spools the rows of each slice of orders apart, as NAME.SLICE, and gives the slices. */
async function sortIntoSlices(spool) {
	const sliceOfCard = new Map();
	for await (const line of spool.lines("cards")) {
		const { id, number } = JSON.parse(line);
		sliceOfCard.set(id, Math.ceil(number / ORDERS_A_SLICE));
	}

	for (const { name } of ORDER_TABLES) {
		for await (const rows of inBatches(spool.lines(name), ROWS_SORTED_AT_ONCE)) {
			const texts = new Map();
			for (const row of rows) {
				const slice = sliceOfCard.get(row.card_id ?? row.id);
				texts.set(slice, `${texts.get(slice) ?? ""}${JSON.stringify(row)}\n`);
			}
			for (const [slice, text] of texts) await spool.append(`${name}.${slice}`, text);
		}
	}
	return [...new Set(sliceOfCard.values())].sort((a, b) => a - b);
}

async function writeOrders(db, { spool, manifest }, slice) {
	const rows = {};
	for (const { name } of ORDER_TABLES) rows[name] = await spool.all(`${name}.${slice}`);
	await stopSecondTimers(db, rows.time_logs, manifest.taken_at);

	await db.transaction(async (tx) => {
		for (const table of ORDER_TABLES) await insertRows(tx, table, rows[table.name]);
	});
}

/** Whoever has a timer running already gets their archived one as stopped at the backup. */
async function stopSecondTimers(db, entries, takenAt) {
	for (const entry of entries.filter(({ ended_at: endedAt }) => !endedAt)) {
		const isTiming = await db.value(sql`
			select to_json(true) from time_logs where user_id = ${entry.user_id} and ended_at is null`);
		if (!isTiming) continue;

		const minutes = Math.ceil((toMillis(takenAt) - toMillis(entry.started_at)) / MINUTE);
		Object.assign(entry, { ended_at: takenAt, minutes: Math.max(1, minutes) });
	}
}

/** With a `workshopId`, rows that do not meet the table's `where` are left out. */
async function insertRows(db, { name, where, shared }, rows, workshopId) {
	// Naming the columns lets one that is newer than the backup take its default.
	const byColumns = new Map();
	for (const row of rows) {
		const columns = Object.keys(row)
			.filter((column) => row[column] !== undefined)
			.join();
		if (!byColumns.has(columns)) byColumns.set(columns, []);
		byColumns.get(columns).push(row);
	}

	for (const [names, alike] of byColumns) {
		const columns = names.split(",").map(pg.escapeIdentifier);
		await db.json({
			text: `insert into ${name} (${columns}) select ${columns}
				from json_populate_recordset(null::${name}, $2) t where $1::uuid is null
				${workshopId ? `or ${where}` : ""} ${shared ? "on conflict do nothing" : ""}`,
			values: [workshopId || null, JSON.stringify(alike)],
		});
	}
}

async function* inBatches(lines, size) {
	let rows = [];
	for await (const line of lines) {
		if (rows.push(JSON.parse(line)) < size) continue;
		yield rows;
		rows = [];
	}
	if (rows.length) yield rows;
}
