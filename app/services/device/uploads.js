import { Directory, File, Paths, UploadType } from "expo-file-system";

// The system may empty the cache folder, where pickers and the camera leave their files.
const folder = () => new Directory(Paths.document, "outbox");
const kept = (id) => new File(folder(), id);

/** Keeps a copy of the file at `uri` until it is discarded, and gives its size. */
export async function keepFile(id, uri) {
	folder().create({ idempotent: true });
	await new File(uri).copy(kept(id));
	return kept(id).size;
}

export const readKeptFile = async (id) => (kept(id).exists ? kept(id).bytes() : null);

export async function discardFile(id) {
	if (kept(id).exists) kept(id).delete();
}

/** Gives the reply's `{ status, body }`, or null where the file is no longer kept. */
export async function sendFile(id, url, { mime, headers, signal, onProgress }) {
	if (!kept(id).exists) return null;

	return kept(id).upload(url, {
		uploadType: UploadType.MULTIPART,
		fieldName: "file",
		mimeType: mime,
		sessionType: "foreground",
		headers,
		signal,
		onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
	});
}
