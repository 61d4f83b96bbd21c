// A change to a board can touch every one of its orders. The change itself commits at once, with a
// note of what is left, and a sweep then takes the orders a slice at a time, newest first. Others
// get their turn between slices, and a sweep that was cut short goes on from its note.
import { convert } from "../../rules/conversions.js";
import { sql } from "../database/sql.js";
import { tryEach } from "../try-each.js";

/** The job, for sweeps that no request sees through: a purge, or one cut short by a restart. */
export async function finishSweeps({ database }, workshopId = null) {
	const boardIds = await database.job.value(sql`select app.boards_to_sweep(${workshopId})`);
	await tryEach(boardIds, (boardId) => sweepBoard(database, boardId));
}

export async function sweepBoard(database, boardId) {
	while (await database.job.transaction((tx) => sweepSlice(tx, boardId)));
}

/** Gives whether there was anything to do. */
async function sweepSlice(tx, boardId) {
	const slice = await tx.value(sql`select app.next_slice(${boardId})`);
	if (!slice) return false;

	const changes = Object.fromEntries(
		slice.cards.map(({ id, values }) => [id, changesTo(values, slice.conversions)]),
	);
	await tx.json(sql`select app.sweep_slice(${boardId}, ${changes}, ${slice.after})`);

	return true;
}

function changesTo(values, conversions) {
	const changes = {};

	for (const conversion of conversions) {
		const before = values[conversion.id] ?? null;
		const { value } = convert(values, conversion);

		if (value !== before) changes[conversion.id] = value;
		if (conversion.keptIn && before !== null) changes[conversion.keptIn] = before;
	}

	return changes;
}
