import { parentPort, workerData } from "node:worker_threads";
import moment from "moment-timezone";
import XLSX from "xlsx";
import { DAY, MINUTE } from "../../rules/time.js";

const { name, zone, columns } = workerData;
const SERIAL_OF_1970 = 25_569;

// Cells are built here, since xlsx would shift dates by the process's zone. Text is typed as text,
// so that it is never a formula, and a literal _x000A_ is kept from being read as an escape.
const serial = (millis) => millis / DAY + SERIAL_OF_1970;
const text = (value) => ({
	t: "s",
	v: String(value)
		.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_")
		.replace(/[\ufffe\uffff]/g, ""),
});
const CELLS = {
	number: (value) => ({ t: "n", v: value }),
	hours: (value) => ({ t: "n", v: value, z: "0.00" }),
	date: (day) => ({ t: "n", v: serial(Date.parse(day)), z: "yyyy-mm-dd" }),
	instant(iso) {
		const millis = Date.parse(iso);
		const wallClock = millis - moment.tz.zone(zone).utcOffset(millis) * MINUTE;
		return { t: "n", v: serial(wallClock), z: "yyyy-mm-dd hh:mm" };
	},
};

const makers = columns.map(({ kind }) => CELLS[kind] ?? text);
const sheet = [columns.map(({ title }) => text(title))];

parentPort.on("message", (rows) => {
	if (rows === null) return parentPort.postMessage(finish());
	for (const row of rows) {
		sheet.push(
			row.map((value, index) => (value == null || value === "" ? undefined : makers[index](value))),
		);
	}
});

function finish() {
	sheet["!ref"] = XLSX.utils.encode_range(
		{ r: 0, c: 0 },
		{ r: sheet.length - 1, c: columns.length - 1 },
	);
	sheet["!cols"] = columns.map(({ width = 18 }) => ({ wch: width }));
	const workbook = XLSX.utils.book_new();
	XLSX.utils.book_append_sheet(workbook, sheet, name);
	return XLSX.write(workbook, { type: "buffer", compression: true, bookSST: true });
}
