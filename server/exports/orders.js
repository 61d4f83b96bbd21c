import { slicesOf } from "../../rules/lists.js";
import { hasMissedPromise, isBehind } from "../../rules/standing.js";
import { numberRanges } from "../cards/number-ranges.js";
import { sql } from "../database/sql.js";
import { namesById } from "./names.js";
import { pageSizeFor } from "./workbook.js";

const STATUS = { open: "Open", done: "Done", cancelled: "Cancelled" };

/** The ids of a board's orders that were created in `range`, by number. */
export async function ordersCreated(db, board, range, status) {
	const slices = [];

	for await (const { after, upTo } of numberRanges(db, board.workshop_id, 5_000)) {
		slices.push(
			await db.value(sql`
				select app.orders_created(
					${board.id}, ${after}, ${upTo}, ${range.start}, ${range.end}, ${status})`),
		);
	}
	return slices.flat();
}

/** A row for each of `ids`, which are orders on `boards`. */
export function ordersSheet(db, { workshop, boards, now }, ids) {
	const names = namesById(workshop, boards);
	const columns = [
		...builtInColumns(boards, names, now),
		...(boards.length > 1 ? [{ title: "Board", of: (card) => names.get(card.board_id) }] : []),
		...sharedColumns(boards, fieldColumns),
		...sharedColumns(boards, deadlineColumns),
	];
	const withFiles = columns.some(({ kind }) => kind === "file");

	async function* pages() {
		for (const page of slicesOf(ids, pageSizeFor(columns))) {
			yield cardsFrom(
				await db.value(sql`select app.export_orders(${workshop.id}, ${page}, ${withFiles})`),
			);
		}
	}

	return { name: "Orders", columns, pages: pages() };
}

const builtInColumns = (boards, names, now) => [
	{ title: "Number", kind: "number", of: (card) => card.number },
	{ title: "Title", width: 40, of: (card) => card.title },
	{ title: "Customer", width: 28, of: (card) => card.customer },
	{ title: "Phone", of: (card) => card.customer_phone },
	{ title: "Status", of: (card) => STATUS[card.status] },
	{ title: "Stage", of: (card) => names.get(card.stage_id) },
	{ title: "Holder", of: (card) => names.get(card.holder_id) },
	{ title: "Created", kind: "instant", of: (card) => card.created_at },
	{ title: "Finished", kind: "instant", of: (card) => card.closed_at },
	{ title: "Customer note", of: (card) => card.customer_note },
	{ title: "Job number", of: (card) => card.reference },
	{ title: "Description", width: 40, of: (card) => card.description },
	{ title: "Promised", kind: "instant", of: (card) => card.promised_at },
	{ title: "Rush", of: (card) => (card.rush ? "Yes" : null) },
	{ title: "Skipped stages", of: (card) => skippedStages(card, boards) },
	{ title: "On hold", of: (card) => card.hold_reason },
	{ title: "Behind", width: 22, of: (card) => whyBehind(card, now) },
	{ title: "Hours logged", kind: "hours", of: (card) => card.minutes / 60 },
];

const skippedStages = (card, boards) =>
	boards
		.find(({ id }) => id === card.board_id)
		?.stages.filter(({ id }) => card.skipped_stage_ids.includes(id))
		.map(({ name }) => name)
		.join("; ");

function whyBehind(card, now) {
	if (!isBehind(card, now)) return null;
	return hasMissedPromise(card, now) ? "Promise missed" : "Later deadline passed";
}

/** Boards share a column that has the same title and kind on each. */
function sharedColumns(boards, columnsOf) {
	const shared = [];

	for (const board of boards) {
		for (const { title, kind, of } of columnsOf(board)) {
			let column = shared.find(
				(other) => other.title === title && other.kind === kind && !other.byBoard.has(board.id),
			);
			if (!column) shared.push((column = { title, kind, byBoard: new Map() }));
			column.byBoard.set(board.id, of);
		}
	}

	return shared.map(({ byBoard, ...column }) => ({
		...column,
		of: (card) => byBoard.get(card.board_id)?.(card),
	}));
}

const fieldColumns = ({ fields }) =>
	fields.map(({ id, label, type }) => ({
		title: label,
		kind: type,
		of: (card) => (type === "file" ? card.files?.[card.values[id]] : card.values[id]),
	}));

const deadlineColumns = ({ stages }) =>
	stages.map(({ id, name }) => ({
		title: `${name} due`,
		kind: "instant",
		of: (card) => card.deadlines?.[id],
	}));

function cardsFrom(properties) {
	const cards = (properties.number ?? []).map(() => ({}));

	for (const [name, values] of Object.entries(properties)) {
		cards.forEach((card, index) => (card[name] = values[index]));
	}
	return cards;
}
