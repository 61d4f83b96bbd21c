import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export const shareText = (message) => Share.share({ message });

export const printPage = (html) => printAsync({ html });

export async function sharePage(html) {
	const { uri } = await printToFileAsync({ html });
	await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

/** Hands the file to the share sheet, from which it can be opened, saved or sent. */
export async function saveFile(name, bytes, mimeType) {
	// Only the last download stays on the phone.
	const folder = new Directory(Paths.cache, "downloads");
	if (folder.exists) folder.delete();
	folder.create();
	// Android reads the path as a URI, and throws on the brackets that Expo leaves unescaped.
	const file = new File(folder, name.replace(/[/\\:*?"<>|%#[\]^]/g, "-"));
	file.write(bytes);
	await shareAsync(file.uri, { mimeType });
}
