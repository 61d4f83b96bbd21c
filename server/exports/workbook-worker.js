import { deflateSync } from "node:zlib";
// This build leaves out the code pages of old formats, which take longer to load than an export.
import * as XLSX from "xlsx/xlsx.mjs";
import { addZone, isKnownZone } from "../../rules/zones.js";
import { cellOf, EVERY_FORMAT } from "./cells.js";

const TEXTS_PATH = "xl/sharedStrings.xml";
const sheetPath = (index) => `xl/worksheets/sheet${index + 1}.xml`;

/**
 * The files of a workbook with no rows yet. Those of its `sheets` and of their cells' `texts` come
 * in two parts, `before` and `after` the content.
 */
export function emptyWorkbook(layouts) {
	const archive = write(
		layouts.map(({ name, widths }) => [
			name,
			Object.assign(formatsSheet(), { "!cols": widths.map((wch) => ({ wch })) }),
		]),
	);

	// The sizes that these files may state are not known yet.
	const frame = (path, tag, sizes) => ({
		path,
		...split(read(archive, path).replace(sizes, ""), tag),
	});
	const sheets = layouts.map((_, index) => frame(sheetPath(index), "sheetData", /<dimension .*?>/));
	const texts = frame(TEXTS_PATH, "sst", / (count|uniqueCount)="\d+"/g);

	const others = archive.FullPaths.map((path) => path.slice(path.indexOf("/") + 1))
		.filter((path) => /\.(xml|rels)$/.test(path))
		.filter((path) => ![...sheets, texts].some((file) => file.path === path))
		.map((path) => ({ path, content: read(archive, path) }));

	return { sheets, texts, others };
}

/** The XML of `rows` and, deflated, of their texts, to follow `firstRow` and `firstText` others. */
export function writePage({ rows, kinds, firstRow, firstText, zone, zoneData }) {
	if (!isKnownZone(zone)) addZone(zoneData);

	const cells = [];
	rows.forEach((row, index) => {
		cells[firstRow + index] = row.map((value, column) => cellOf(value, kinds[column], zone));
	});
	const archive = write([
		["Formats", formatsSheet()],
		["Page", sheetOf(cells, firstRow)],
	]);

	const texts = split(read(archive, TEXTS_PATH), "sst").content;
	return {
		xml: split(read(archive, sheetPath(1)), "sheetData").content.replace(
			/t="s"><v>(\d+)/g,
			(_, index) => `t="s"><v>${firstText + Number(index)}`,
		),
		texts: new Uint8Array(deflateSync(texts, { level: 1 })),
		textCount: texts.split("<si>").length - 1,
	};
}

// A cell names its format by number. Every workbook here uses all of them first, and in one order.
const formatsSheet = () => sheetOf([[...EVERY_FORMAT]], 0);

const sheetOf = (cells, firstRow) =>
	Object.assign(cells, {
		"!ref": XLSX.utils.encode_range(
			{ r: firstRow, c: 0 },
			{ r: cells.length - 1, c: cells[firstRow].length - 1 },
		),
	});

function write(sheets) {
	const workbook = XLSX.utils.book_new();
	for (const [name, sheet] of sheets) XLSX.utils.book_append_sheet(workbook, sheet, name);

	return XLSX.CFB.read(XLSX.write(workbook, { type: "buffer", bookSST: true }), { type: "buffer" });
}

const read = (archive, path) => XLSX.CFB.find(archive, `/${path}`).content.toString();

function split(xml, tag) {
	const start = xml.indexOf(">", xml.indexOf(`<${tag}`)) + 1;
	const end = xml.lastIndexOf(`</${tag}>`);

	return { before: xml.slice(0, start), content: xml.slice(start, end), after: xml.slice(end) };
}
