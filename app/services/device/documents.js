import { getDocumentAsync } from "expo-document-picker";
import { describePick } from "../../../rules/files.js";

export async function pickDocuments({ multiple }) {
	const { assets } = await getDocumentAsync({
		multiple,
		base64: false,
		copyToCacheDirectory: true,
	});

	return (assets ?? []).map(({ uri, name, mimeType, size }) =>
		describePick(uri, name, mimeType, size),
	);
}
