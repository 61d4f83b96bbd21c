import ExcelJS from "exceljs";

/** The rows of a workbook's one sheet, by a reader other than the library that wrote it. */
export async function readRows(bytes) {
	const workbook = await new ExcelJS.Workbook().xlsx.load(bytes);
	return workbook.worksheets[0]
		.getSheetValues()
		.slice(1)
		.map((row) => Array.from(row).slice(1));
}
