import { randomUUID } from "node:crypto";
import { conversionsFor, convert } from "../../rules/conversions.js";
import { numberRanges } from "../cards/number-ranges.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { sweepBoard } from "./sweeps.js";

const NAMED_ORDERS = 20;

export async function changeBoard(database, db, boardId, change) {
	const board = await settledBoard(database, db, boardId, change.version);
	const conversions = conversionsFor(board, change.fields);
	if (!change.clear_values) refuseLosses(await lossesOf(db, board, conversions));

	const keepingOldValues = conversions.map((conversion) =>
		conversion.renames ? conversion : { ...conversion, keptIn: randomUUID() },
	);
	await db.json(
		sql`select app.change_board(${boardId}, ${change}, ${JSON.stringify(keepingOldValues)})`,
	);
	await sweepBoard(database, boardId);

	return db.json(sql`select app.read_board(${boardId})`);
}

/** What a change would do to the board's orders. Nothing is saved. */
export async function previewChange(database, db, boardId, change) {
	const board = await settledBoard(database, db, boardId, change.version);
	const stageIds = (change.stages ?? board.stages).map(({ id }) => id).filter(Boolean);

	return {
		...(await db.value(sql`select app.stage_effects(${boardId}, ${stageIds}::uuid[])`)),
		fields: await lossesOf(db, board, conversionsFor(board, change.fields)),
	};
}

/** The board, for an admin with its latest version, once its last change has reached all orders. */
async function settledBoard(database, db, boardId, version) {
	const board = await db.value(sql`select app.board_to_change(${boardId}, ${version})`);
	await sweepBoard(database, boardId);

	return board;
}

/** The fields whose change of type would clear or rewrite values, with the newest such orders. */
async function lossesOf(db, board, conversions) {
	const retyped = conversions.filter(({ renames }) => !renames);
	const losses = retyped.map(({ id, label }) => ({
		id,
		label,
		cleared: 0,
		rewritten: 0,
		orders: [],
	}));

	for await (const { number, values } of valuesOf(db, board, retyped)) {
		retyped.forEach((conversion, index) => {
			const { value, loss } = convert(values, conversion);
			if (!loss) return;

			const field = losses[index];
			field[loss] += 1;
			field.orders = [{ number, from: values[field.id], to: value }, ...field.orders].slice(
				0,
				NAMED_ORDERS,
			);
		});
	}

	return losses.filter(({ orders }) => orders.length > 0);
}

async function* valuesOf(db, board, conversions) {
	if (conversions.length === 0) return;

	for await (const { after, upTo } of numberRanges(db, board.workshop_id)) {
		yield* await db.value(sql`
			select app.values_to_convert(
				${board.id}, ${JSON.stringify(conversions)}, ${after}, ${upTo})`);
	}
}

function refuseLosses(fields) {
	if (fields.length === 0) return;

	const total = (loss) => fields.reduce((sum, field) => sum + field[loss], 0);
	throw new Refusal("values_cleared", {
		labels: fields.map(({ label }) => label).join(", "),
		count: total("cleared"),
		rewritten: total("rewritten"),
		fields,
	});
}
