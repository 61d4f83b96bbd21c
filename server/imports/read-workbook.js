import { finished } from "node:stream/promises";
import ExcelJS from "exceljs";
import { SSF } from "xlsx/xlsx.mjs";
import yauzl from "yauzl";
import { MINUTE, toIso } from "../../rules/time.js";
import { Refusal } from "../errors.js";

const LARGEST_UNPACKED = 64 * 2 ** 20;
// None holds a value, and a rule for a whole column would be unfolded into a million cells.
const IGNORED = ["dataValidations", "conditionalFormatting", "drawing", "picture", "extLst"];

/** The sheets of an .xlsx file that are not hidden, as `{ name, rows }`. */
export async function readWorkbook(bytes) {
	const workbook = new ExcelJS.Workbook();
	try {
		await requireModestSize(bytes);
		await workbook.xlsx.load(bytes, { ignoreNodes: IGNORED });
	} catch (error) {
		throw error instanceof Refusal ? error : new Refusal("unreadable_workbook");
	}
	if (workbook.worksheets.length === 0) throw new Refusal("unreadable_workbook");

	return workbook.worksheets
		.filter(({ state }) => !/hidden/i.test(state))
		.map((sheet) => ({ name: sheet.name, rows: rowsOf(sheet) }));
}

// Each file is unpacked to nowhere, as yauzl stops at one that is larger than it says.
async function requireModestSize(bytes) {
	const zip = await yauzl.fromBufferPromise(bytes);
	let size = 0;

	for await (const entry of zip.eachEntry()) {
		size += entry.uncompressedSize;
		if (size > LARGEST_UNPACKED) throw new Refusal("workbook_too_large");
		await finished((await zip.openReadStreamPromise(entry)).resume());
	}
}

function rowsOf(sheet) {
	const rows = [];

	sheet.eachRow((row, number) => {
		const cells = [];
		let hasOwnValue = false;

		// A cell that is merged downwards holds for each of its rows, and one merged sideways only once.
		row.eachCell((cell, column) => {
			if (cell.master.col !== column) return;
			cells[column - 1] = valueOf(cell.master);
			hasOwnValue ||= cell.master === cell;
		});
		if (hasOwnValue) rows[number - 1] = cells;
	});

	const width = rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
	return Array.from(rows, (cells) =>
		cells ? Array.from({ length: width }, (_, column) => cells[column] ?? "") : [],
	);
}

function valueOf(cell) {
	if (cell.type !== ExcelJS.ValueType.Formula) return plainValue(cell.value, cell.numFmt);

	return cell.result === undefined ? "#N/A" : plainValue(cell.result, cell.numFmt);
}

function plainValue(value, format) {
	if (typeof value === "number") return { number: value, text: shownNumber(value, format) };
	if (value instanceof Date) return wallClockOf(value);
	if (value?.richText) return value.richText.map(({ text }) => text).join("");
	if (value?.hyperlink) return plainValue(value.text, format);

	return String(value?.error ?? value ?? "");
}

// A format can give a job number its zeros. The general one would shorten a phone number.
function shownNumber(number, format) {
	try {
		if (/[0#]/.test(format)) return SSF.format(format, number).trim();
	} catch {
		// The number is shown plainly where its format is one that SSF does not know.
	}
	return String(Number(number.toPrecision(15)));
}

// A workbook has no zones, so its dates come as if in UTC.
function wallClockOf(date) {
	if (Number.isNaN(date.getTime())) return "#VALUE!";

	const [day, time] = toIso(Math.round(date / MINUTE) * MINUTE).split("T");
	return time.startsWith("00:00") ? day : `${day} ${time.slice(0, 5)}`;
}
