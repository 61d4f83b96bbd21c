// A cell is text. A workbook's number is `{ number, text }`, with the text that its format shows.
import { readNumber } from "../numbers.js";

const ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|#{3,})$/;
// How a CSV file keeps a spreadsheet from reading text as a number or a formula.
const KEPT_AS_TEXT = /^="(.*)"$|^'([=+@\d-].*)$/s;
// Excel writes numbers of 12 digits and more like this too, but those have lost their end.
const SCIENTIFIC = /^-?\d([.,]\d+)?E(\+0?\d|\+10|-\d\d?)$/i;

export const textOf = (cell = "") => cell.text ?? cell.trim().replace(KEPT_AS_TEXT, "$1$2");

export const isError = (cell) => ERROR.test(textOf(cell));

/** Also one that reads two ways. A leading zero or plus makes it a code or a phone number. */
export function isNumber(cell) {
	const text = textOf(cell);
	if (/^(0\d|\+)/.test(text)) return false;

	return exactNumber(cell) !== undefined || readNumber(text).reason !== "not_a_number";
}

/** Gives the reader of a column's numbers. `chosenMark` counts where its `cells` settle none. */
export function numberReader(cells, chosenMark) {
	const mark = settledBy(cells.map(decimalMarkOf)) ?? chosenMark;

	return (cell) => {
		const exact = exactNumber(cell);
		if (exact !== undefined) return { value: exact };

		const reading = readNumber(textOf(cell));
		if (reading.reason !== "ambiguous_number") return reading;
		if (!mark) return { reason: "unsettled_number" };

		return readNumber(textOf(cell).replace(otherMark(mark), ""), mark);
	};
}

/** What a column's values agree on, of those that say anything. */
export function settledBy(evidence) {
	const found = new Set(evidence.filter(Boolean));
	return found.size === 1 ? [...found][0] : undefined;
}

/** One that does not depend on the column's decimal mark. */
function exactNumber(cell) {
	const text = textOf(cell);
	return cell.number ?? (SCIENTIFIC.test(text) ? Number(text.replace(",", ".")) : undefined);
}

function decimalMarkOf(cell) {
	const signs = exactNumber(cell) === undefined && textOf(cell).match(/[.,](?=\d)/g);
	if (!signs || readNumber(textOf(cell)).reason) return null;

	// A sign that comes twice groups thousands.
	const last = signs.at(-1);
	return signs.at(-2) === last ? otherMark(last) : last;
}

const otherMark = (mark) => (mark === "." ? "," : ".");
