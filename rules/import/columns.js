import { LIMITS } from "../limits.js";
import { fold } from "../text.js";
import { isNumber, textOf } from "./cells.js";
import { isDate } from "./dates.js";
import { bareHeading, HEADINGS, otherNamesFor, plainHeading, VAGUE_HEADINGS } from "./headings.js";
import { deadlineTarget, NEW_FIELD } from "./targets.js";

// How the order export begins, and its columns that only describe the past.
const EXPORT_START = "Number,Title,Customer,Phone,Status";
const EXPORT_ONLY = {
	Number: null,
	Status: "status",
	Created: null,
	Finished: null,
	Behind: null,
	"Hours logged": null,
	Board: null,
};

/**
 * Gives each of a table's `columns` its `to`: what `mapping` says for its header, or else what the
 * header suggests. What matches nothing becomes a new field, and has that field's `type`.
 */
export function matchColumns(columns, board, mapping = {}) {
	const targets = new Map(Object.entries(mapping));

	function suggest(to, fits) {
		if (to !== null && [...targets.values()].includes(to)) return;

		const column = columns.find((each) => !targets.has(each.header) && fits(each));
		if (column) targets.set(column.header, to);
	}

	const byName = (to, names, fits = () => true) => {
		for (const name of names)
			suggest(to, (each) => bareHeading(each.header) === name && fits(each));
	};

	if (
		columns
			.map(({ header }) => header)
			.join()
			.startsWith(EXPORT_START)
	) {
		for (const [name, to] of Object.entries(EXPORT_ONLY))
			suggest(to, ({ header }) => header === name);
		for (const [to, [name]] of Object.entries(HEADINGS)) byName(to, [name]);
	}

	byName("title", ["title"]);
	for (const { id, label, type } of board.fields) {
		suggest(type === "file" ? null : id, ({ heading, header }) =>
			[heading, header].map(plainHeading).includes(plainHeading(label)),
		);
	}
	for (const { id, label, type } of board.fields) {
		if (type !== "file") byName(id, otherNamesFor(label));
	}
	for (const { id, name } of board.stages) {
		suggest(deadlineTarget(id), ({ header }) => fold(header) === fold(`${name} due`));
	}

	// The title is the one column that an import needs, so it chooses first.
	byName("title", HEADINGS.title);
	byName("title", VAGUE_HEADINGS.order, (column) => !holdsCodes(column));
	byName("title", [...VAGUE_HEADINGS.name, ...HEADINGS.description.slice(0, 3)]);

	for (const [to, names] of Object.entries(HEADINGS)) byName(to, names);
	byName("reference", VAGUE_HEADINGS.order, holdsCodes);
	byName("reference", VAGUE_HEADINGS.number, (column) => holdsCodes(column) && !countsRows(column));
	byName("stage", VAGUE_HEADINGS.status, (column) => holdsStages(column, board));
	byName("customer", VAGUE_HEADINGS.name);

	return columns.map((column) => {
		const to = targets.has(column.header) ? targets.get(column.header) : NEW_FIELD;
		return { ...column, to, ...(to === NEW_FIELD && newFieldFor(column)) };
	});
}

const filled = ({ cells }) => cells.filter((cell) => textOf(cell) !== "");

const holdsCodes = (column) =>
	filled(column).every((cell) => /^\S*\s?\S*\d\S*$/.test(textOf(cell)));

// As job numbers, 1, 2, 3 would make the next spreadsheet's rows look imported already.
const countsRows = ({ cells }) => cells.every((cell, index) => textOf(cell) === String(index + 1));

const holdsStages = (column, { stages }) =>
	filled(column).some((cell) => stages.some(({ name }) => fold(name) === fold(textOf(cell))));

function newFieldFor(column) {
	const cells = filled(column);
	const holdsOnly = (isOfType) => cells.length > 0 && cells.every(isOfType);

	return {
		label: [...column.header].slice(0, LIMITS.fieldLabel).join(""),
		type: holdsOnly(isNumber) ? "number" : holdsOnly(isDate) ? "date" : "text",
	};
}
