import { parentPort, receiveMessageOnPort, workerData as sent } from "node:worker_threads";
import { deflateRawSync } from "node:zlib";
// This build leaves out the code pages of old formats, which take longer to load than a shop's export.
import * as XLSX from "xlsx/xlsx.mjs";
import { addZone } from "../../rules/zones.js";
import { cellOf } from "./cells.js";

// Node's deflate is faster than xlsx's own, and halves the file. xlsx accepts it only beside an
// inflater with a property that Node has dropped, and the server inflates nothing.
XLSX.CFB.utils.use_zlib({
	deflateRawSync: (bytes) => deflateRawSync(bytes, { level: 1 }),
	InflateRaw: class {
		bytesRead = 1;
		_processChunk() {}
	},
});

let received = 0;

function awaitMessage() {
	while (Atomics.load(sent, 0) === received) Atomics.wait(sent, 0, received);
	received++;
	return receiveMessageOnPort(parentPort).message;
}

const { name, zone, zoneData, columns, rowCount } = awaitMessage();
if (zoneData) addZone(zoneData);

const sheet = [columns.map(({ title }) => cellOf(title, "text"))];
sheet["!ref"] = XLSX.utils.encode_range({ r: 0, c: 0 }, { r: rowCount, c: columns.length - 1 });
sheet["!cols"] = columns.map(({ width = 18 }) => ({ wch: width }));

// xlsx takes only a whole sheet. Asking this one for a row that has yet to come waits for it.
const waitForRow = {
	get(array, key) {
		if (key !== String(sheet.length)) return array[key];
		for (const row of awaitMessage()) {
			sheet.push(row.map((value, index) => cellOf(value, columns[index].kind, zone)));
		}
		return sheet[key];
	},
};
Object.setPrototypeOf(sheet, new Proxy([], waitForRow));

const workbook = XLSX.utils.book_new();
XLSX.utils.book_append_sheet(workbook, sheet, name);
parentPort.postMessage(XLSX.write(workbook, { type: "buffer", compression: true, bookSST: true }));
