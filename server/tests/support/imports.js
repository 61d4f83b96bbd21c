import ExcelJS from "exceljs";
import { fileForm } from "./client.js";

/** The arguments of the call that imports `bytes`. What is not text in `query` goes as JSON. */
export function importing(board, bytes, query = {}) {
	const texts = Object.entries(query).map(([name, value]) => [
		name,
		typeof value === "string" ? value : JSON.stringify(value),
	]);
	return [`POST /boards/${board.id}/imports?${new URLSearchParams(texts)}`, fileForm("a", bytes)];
}

/** An .xlsx file with `sheets` of rows by name, after `adjust` has had the first. */
export function workbookOf(sheets, adjust) {
	const workbook = new ExcelJS.Workbook();
	for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);

	adjust?.(workbook.worksheets[0]);
	return workbook.xlsx.writeBuffer();
}
