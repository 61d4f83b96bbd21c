// The bytes are copied, as the file may be saved again while its preview is open.
export const spreadsheetFile = async ({ uri, text }) =>
	new Blob([uri ? await (await fetch(uri)).arrayBuffer() : text]);
