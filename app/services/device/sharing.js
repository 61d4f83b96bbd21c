import { Directory, File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

const POINTS_A_MM = 72 / 25.4;
const GRANT_READ_URI_PERMISSION = 1;

export const shareText = (message) => Share.share({ message });

// iOS reports a print dialog that was closed as an error.
export const printPage = (page) =>
	printAsync(inPoints(page)).catch(
		(error) => error.code === "ERR_PRINT_INCOMPLETE" || Promise.reject(error),
	);

const inPoints = ({ html, paper }) => ({
	html,
	...(paper && {
		width: Math.round(paper.width * POINTS_A_MM),
		height: Math.round(paper.height * POINTS_A_MM),
	}),
});

export async function sharePage(page) {
	const { uri } = await printToFileAsync(inPoints(page));
	await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}

/** Android's share sheet offers mail and chat but no viewer. That of iOS has its viewers in it. */
export async function openFile(name, bytes, mimeType) {
	if (Platform.OS !== "android") return saveFile(name, bytes, mimeType);

	const file = writeDownload(name, bytes);
	const intent = { data: file.contentUri, type: mimeType, flags: GRANT_READ_URI_PERMISSION };
	// It fails where no app opens this kind of file, which can then still be saved or sent.
	return startActivityAsync("android.intent.action.VIEW", intent).catch(() =>
		shareAsync(file.uri, { mimeType }),
	);
}

/** Hands the file to the share sheet, from which it can be saved or sent. */
export const saveFile = (name, bytes, mimeType) =>
	shareAsync(writeDownload(name, bytes).uri, { mimeType });

function writeDownload(name, bytes) {
	// Only the last download stays on the phone.
	const folder = new Directory(Paths.cache, "downloads");
	if (folder.exists) folder.delete();
	folder.create();

	// Android reads the path as a URI, and throws on the brackets that Expo leaves unescaped.
	const file = new File(folder, name.replace(/[/\\:*?"<>|%#[\]^]/g, "-"));
	file.write(bytes);
	return file;
}
