// xlsx writes only whole workbooks, at some 300 bytes of memory a cell. So it is given a page of
// rows at a time, and the pages are joined into one file on their way to the reader.
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { inflateSync } from "node:zlib";
import Tinypool from "tinypool";
import { ZipFile } from "yazl";
import { withZoneData } from "../workshops/zones.js";

const USUAL_WIDTH = 18;
const CELLS_A_PAGE = 15_000;

// All exports share one thread, page by page, so a large one neither adds memory nor holds others up.
const writer = new Tinypool({
	filename: new URL("workbook-worker.js", import.meta.url).href,
	minThreads: 0,
	maxThreads: 1,
	idleTimeout: 2_000,
	resourceLimits: { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 24 },
});

export const pageSizeFor = (columns) => Math.min(1_000, Math.ceil(CELLS_A_PAGE / columns.length));

/**
 * Writes `sheets` as .xlsx to `output`. Each has a `name`, `columns` of `{ title, kind, width, of }`
 * and `pages`, an iterator over lists of what `of` reads. The sheets are read one after another.
 */
export async function writeWorkbook(sheets, workshop, output) {
	const layouts = sheets.map(({ name, columns }) => ({
		name,
		widths: columns.map(({ width = USUAL_WIDTH }) => width),
	}));
	const files = await writer.run(layouts, { name: "emptyWorkbook" });

	const zip = new ZipFile();
	function add({ path, before, after }, content) {
		const stream = Readable.from(between(before, content, after), { objectMode: false });
		stream.on("error", (error) => zip.outputStream.destroy(error));
		zip.addReadStreamLazy(path, { compressionLevel: 1 }, (give) => give(null, stream));
	}

	// A workbook keeps its cells' texts in one file of their own, so they wait until the rows are out.
	const texts = { count: 0, pages: [] };
	for (const { path, content } of files.others) zip.addBuffer(Buffer.from(content), path);
	sheets.forEach((sheet, index) => add(files.sheets[index], writeSheet(sheet, workshop, texts)));
	add(files.texts, inflated(texts.pages));
	zip.end();

	await pipeline(zip.outputStream, output);
}

async function* between(before, content, after) {
	yield before;
	yield* content;
	yield after;
}

async function* writeSheet({ columns, pages }, workshop, texts) {
	const clock = { zone: workshop.time_zone, zoneData: withZoneData(workshop).zone_data };
	let firstRow = 0;

	async function write(rows, kinds) {
		const task = { rows, kinds, firstRow, firstText: texts.count, ...clock };
		const page = await writer.run(task, { name: "writePage" });

		firstRow += rows.length;
		texts.count += page.textCount;
		texts.pages.push(page.texts);
		return page.xml;
	}

	async function nextRows() {
		const { value: items, done } = await pages.next();
		return done ? null : items.map((item) => columns.map((column) => column.of(item)));
	}

	const kinds = columns.map(({ kind }) => kind);
	let writing = write([columns.map(({ title }) => title)], []);

	// The next page is read while one is written.
	for (;;) {
		const [xml, rows] = await Promise.all([writing, nextRows()]);
		yield xml;
		if (!rows) return;

		writing = rows.length > 0 ? write(rows, kinds) : "";
	}
}

function* inflated(pages) {
	for (const page of pages) yield inflateSync(page);
}
