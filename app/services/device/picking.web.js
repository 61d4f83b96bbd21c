import { CameraType, launchCameraAsync } from "expo-image-picker";
import { describePick } from "../../../rules/files.js";

export { pickDocuments as pickFiles } from "./documents";

/** A photo from the phone's own camera app, which a page reaches also over plain HTTP, or none. */
export async function pickFromCamera() {
	const { assets } = await launchCameraAsync({ cameraType: CameraType.back });

	return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) =>
		describePick(uri, fileName, mimeType, fileSize),
	);
}
