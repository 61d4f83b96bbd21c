// The embedded database has one connection, so orders go in a slice at a time, with others' turns
// between. An import that fails, or that a restart cuts short, is undone.
import { randomUUID } from "node:crypto";
import { NEW_FIELD } from "../../rules/import/targets.js";
import { slicesOf } from "../../rules/lists.js";
import { sql } from "../database/sql.js";
import { randomToken } from "../tokens.js";

const ORDERS_A_SLICE = 100;

const runningHere = new Set();

/** Gives how many orders were created. */
export async function storeImport(
	{ db, database },
	id,
	board,
	{ columns, orders },
	adminsOnly = [],
) {
	const fields = columns
		.filter(({ to }) => to === NEW_FIELD)
		.map((column) => ({
			...column,
			id: randomUUID(),
			admins_only: adminsOnly.includes(column.header),
		}));
	const fieldIds = new Map(fields.map((field) => [field.header, field.id]));

	const cards = orders.map((order) => ({
		...order,
		id: randomUUID(),
		qr_token: randomToken(16),
		values: Object.fromEntries(
			Object.entries(order.values).map(([key, value]) => [fieldIds.get(key) ?? key, value]),
		),
	}));

	runningHere.add(id);
	try {
		await db.json(sql`
			select app.begin_import(${id}, ${board.id}, ${board.version},
				${cards.map((card) => card.id)}, ${JSON.stringify(fields)})`);

		return await addCards(db, id, cards).catch(async (error) => {
			await removeImported(database, id);
			throw error;
		});
	} finally {
		runningHere.delete(id);
	}
}

async function addCards(db, id, cards) {
	for (const slice of slicesOf(cards, ORDERS_A_SLICE)) {
		const orders = slice.map(({ schedule: _schedule, ...order }) => order);
		const steps = slice.flatMap((card) =>
			card.schedule.map((step) => ({ ...step, card_id: card.id })),
		);

		await db.json(
			sql`select app.import_cards(${id}, ${JSON.stringify(orders)}, ${JSON.stringify(steps)})`,
		);
	}
	return db.value(sql`select app.finish_import(${id})`);
}

/** Gives how many orders were removed. */
export async function undoImport({ db, database }, id) {
	await db.json(sql`select app.begin_undo(${id})`);
	return removeImported(database, id);
}

/** The job. With a database server, an import may be running on another machine. */
export async function undoAbandonedImports({ database }) {
	const silence = database.embedded ? "0" : "1 minute";

	for (const id of await database.job.value(sql`select app.silent_imports(${silence})`)) {
		if (!runningHere.has(id)) await removeImported(database, id);
	}
}

// As a job, since it must go on when the user has lost their access.
async function removeImported(database, id) {
	let removed = null;
	while (removed === null) {
		removed = await database.job.value(sql`select app.undo_slice(${id}, ${ORDERS_A_SLICE})`);
	}
	return removed;
}
