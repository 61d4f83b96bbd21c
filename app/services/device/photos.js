import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { isPhoto, photoResize } from "../../../rules/files.js";

/** A photo made upright and no larger than the limit. Any other file is left as it is. */
export async function compressPhoto(file) {
	if (!isPhoto(file.mime)) return file;
	// What cannot be decoded here, as HEIC in most browsers, goes up as the file that it is.
	const original = await ImageManipulator.manipulate(file.uri)
		.renderAsync()
		.catch(() => null);
	if (!original) return file;
	const size = photoResize(original);
	const image = size
		? await ImageManipulator.manipulate(file.uri).resize(size).renderAsync()
		: original;
	const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
	return { uri, name: file.name.replace(/\.hei[cf]$/i, ".jpg"), mime: "image/jpeg" };
}
