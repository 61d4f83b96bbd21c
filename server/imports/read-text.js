import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import Papa from "papaparse";
import { findHeadings, HEADINGS_WITHIN } from "../../rules/import/table.js";
import { Refusal } from "../errors.js";

const SEPARATORS = ["\t", ";", ",", "|"];

/** CSV, or rows pasted from a spreadsheet, as rows of cells. */
export function readText(bytes) {
	const text = legacyHookDecode(bytes).replace(/\r\n?/g, "\n");
	if (/[\0\ufffd]/.test(text)) throw new Refusal("not_utf8");

	const { data, errors } = parse(text, separatorOf(text));
	if (errors.length > 0) throw new Refusal("open_quote", { row: errors[0].row + 1 });

	return data;
}

const parse = (text, delimiter, preview) => Papa.parse(text, { delimiter, preview, newline: "\n" });

// The one that gives the best headings. Papa's own guess is misled by a title or decimal commas.
function separatorOf(text) {
	const trials = SEPARATORS.map((separator) => ({
		separator,
		...findHeadings(parse(text, separator, HEADINGS_WITHIN).data),
	}));

	const [best] = trials.sort((a, b) => b.known - a.known || b.width - a.width);
	return best.separator;
}
