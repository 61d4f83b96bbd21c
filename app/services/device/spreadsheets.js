import { File, Paths } from "expo-file-system";

/** A picked file's `uri`, or pasted `text`, as a file that a form can send. */
export async function spreadsheetFile({ uri, text }) {
	if (uri) return new File(uri);

	const file = new File(Paths.cache, "pasted-rows.txt");
	await file.write(text);
	return file;
}
