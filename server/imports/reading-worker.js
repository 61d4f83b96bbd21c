import { readOrders } from "../../rules/import/orders.js";
import { readTable } from "../../rules/import/table.js";
import { targetsOf } from "../../rules/import/targets.js";
import { IMPORT_LIMITS } from "../../rules/inputs/imports.js";
import { addZone } from "../../rules/zones.js";
import { Refusal } from "../errors.js";
import { readText } from "./read-text.js";

const STARTS = { xlsx: "504b0304", xls: "d0cf11e0" };

/** What `readOrders` makes of a file, or the `refusal` of it. */
export default async function read({ bytes, zoneData, ...setting }) {
	addZone(zoneData);
	try {
		return readSheets(await sheetsOf(Buffer.from(bytes)), setting);
	} catch (error) {
		if (error instanceof Refusal) return { refusal: error.body };
		throw error;
	}
}

async function sheetsOf(bytes) {
	const start = bytes.toString("hex", 0, 4);
	if (start === STARTS.xls) throw new Refusal("old_workbook");
	if (start !== STARTS.xlsx) return [{ name: "", rows: readText(bytes) }];

	const { readWorkbook } = await import("./read-workbook.js");
	return readWorkbook(bytes);
}

function readSheets(sheets, setting) {
	const tables = sheets
		.map(({ name, rows }) => ({ name, ...readTable(rows) }))
		.filter(({ rows, columns }) => rows.length > 0 && columns.length > 0);
	if (tables.length === 0) throw new Refusal("no_rows");

	const [table, ...rivals] = likelyTables(tables, setting.choices.sheet);
	if (table.rows.length > IMPORT_LIMITS.rows) throw new Refusal("too_many_rows");
	if (rivals.length === 0) requireKnownMapping(table, setting);

	const reading = readOrders(table, setting);
	if (rivals.length > 0) {
		const names = [table, ...rivals].map(({ name }) => name).join(", ");
		const column = table.columns[0].header;
		reading.problems.unshift({ row: table.headingRow, column, reason: "several_sheets", names });
	}

	return {
		...reading,
		skipped: table.skipped,
		sheet: table.name,
		sheets: tables.map(({ name }) => name),
	};
}

/** The sheet that was chosen, or else those whose headings are most like an order list's. */
function likelyTables(tables, chosen) {
	if (chosen) {
		const table = tables.find(({ name }) => name === chosen);
		if (!table) throw new Refusal("unknown_sheet", { name: chosen });
		return [table];
	}

	const mostKnown = Math.max(...tables.map(({ known }) => known));
	return tables.filter(({ known }) => known >= mostKnown * 0.6);
}

function requireKnownMapping({ columns }, { board, choices }) {
	const mapping = choices.mapping ?? {};

	for (const name of [...Object.keys(mapping), ...(choices.admins_only ?? [])]) {
		if (!columns.some(({ header }) => header === name))
			throw new Refusal("unknown_heading", { name });
	}
	for (const [name, to] of Object.entries(mapping)) {
		if (!targetsOf(board).includes(to)) throw new Refusal("unknown_target", { name, to });
	}
}
