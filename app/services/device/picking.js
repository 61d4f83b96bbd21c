import { launchImageLibraryAsync } from "expo-image-picker";
import { ActionSheetIOS, Platform } from "react-native";
import { describePick } from "../../../rules/files.js";
import { t } from "../../locales/i18n";
import { pickDocuments } from "./documents";

/** Gives `{ uri, name, mime, size }` for each file that the user picks. */
export async function pickFiles(options) {
	// Android's document picker reaches the photos too, and iOS's does not.
	if (Platform.OS !== "ios") return pickDocuments(options);

	const choice = await new Promise((resolve) =>
		ActionSheetIOS.showActionSheetWithOptions(
			{ options: [t("Photos"), t("Files"), t("Cancel")], cancelButtonIndex: 2 },
			resolve,
		),
	);
	return [pickPhotos, pickDocuments][choice]?.(options) ?? [];
}

async function pickPhotos({ multiple }) {
	const { assets } = await launchImageLibraryAsync({
		allowsMultipleSelection: multiple,
		quality: 1,
	});

	return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) =>
		describePick(uri, fileName ?? uri.split("/").at(-1), mimeType, fileSize),
	);
}

/** A phone always has the live camera. */
export const pickFromCamera = undefined;
