import { fold } from "../text.js";
import { isNumber, textOf } from "./cells.js";
import { isKnownHeading } from "./headings.js";

export const HEADINGS_WITHIN = 50;

const TOTAL = /^((grand |sub-? ?)?totals?|sum|tong( cong| tien| so)?|cong)\s*:?\s*(\(?\d.*)?$/;

const isFilled = (cell) => textOf(cell) !== "";

/**
 * Finds the headings among a sheet's first `rows`, below any title. Gives their row's `index`, its
 * `width`, and how many of them are `known`.
 */
export function findHeadings(rows) {
	const candidates = rows.slice(0, HEADINGS_WITHIN).map((cells, index) => ({
		index,
		width: cells.filter(isFilled).length,
		known: cells.filter((cell) => isKnownHeading(textOf(cell))).length,
	}));
	const most = (key) => Math.max(0, ...candidates.map((row) => row[key]));
	const [widest, mostKnown] = [most("width"), most("known")];

	// One known word may be a title or an order, so then the first full row is taken.
	return (
		candidates.find((row) =>
			mostKnown > 1 ? row.known === mostKnown : row.width > widest / 2,
		) ?? {
			index: 0,
			width: 0,
			known: 0,
		}
	);
}

/**
 * A sheet as `columns` of `{ header, cells }`, with a cell for each of `rows`. Blank rows and
 * columns are dropped. Totals and repeats of the headings are listed in `skipped`.
 */
export function readTable(sheetRows) {
	const { index, known } = findHeadings(sheetRows);
	const headings = (sheetRows[index] ?? []).map(textOf);
	const rows = [];
	const skipped = [];

	sheetRows.forEach((cells, place) => {
		if (place <= index || !cells.some(isFilled)) return;

		const reason = isTotal(cells) ? "total" : repeats(headings, cells) && "headings";
		if (reason) skipped.push({ row: place + 1, reason });
		else
			rows.push({ row: place + 1, cells, overflows: cells.slice(headings.length).some(isFilled) });
	});

	const columns = headings
		.map((heading, place) => ({
			heading,
			place,
			cells: rows.map(({ cells }) => cells[place] ?? ""),
		}))
		.filter(({ heading, cells }) => heading || cells.some(isFilled));

	return { headingRow: index + 1, known, columns: withHeaders(columns), rows, skipped };
}

function isTotal(cells) {
	const isWords = (cell) => isFilled(cell) && !isNumber(cell);
	const place = cells.findIndex(isWords);

	return (
		place >= 0 && TOTAL.test(fold(textOf(cells[place]))) && !cells.slice(place + 1).some(isWords)
	);
}

const repeats = (headings, cells) =>
	headings.every((heading, place) => heading === textOf(cells[place]));

/** A column's `header` is its heading on one line, numbered where that is repeated. */
function withHeaders(columns) {
	const taken = new Set();

	return columns.map(({ heading, place, cells }) => {
		const name = heading.replace(/\s+/g, " ").normalize("NFC") || `Column ${place + 1}`;
		let header = name;
		for (let count = 2; taken.has(header); count++) header = `${name} (${count})`;

		taken.add(header);
		return { heading: name, header, cells };
	});
}
