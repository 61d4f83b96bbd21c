import ExcelJS from "exceljs";

/** The rows of one of a workbook's sheets, by a reader other than the library that wrote it. */
export async function readRows(bytes, sheet = 0) {
	const workbook = await new ExcelJS.Workbook().xlsx.load(bytes);
	return workbook.worksheets[sheet]
		.getSheetValues()
		.slice(1)
		.map((row) => Array.from(row).slice(1));
}
