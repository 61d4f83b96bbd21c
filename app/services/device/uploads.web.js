import { del, get, set } from "idb-keyval";

export async function keepFile(id, uri) {
	// The bytes are copied, as a picked file can be moved or edited while it waits.
	const bytes = await (await fetch(uri)).arrayBuffer();
	URL.revokeObjectURL(uri);
	await set(id, bytes);
	return bytes.byteLength;
}

export const readKeptFile = get;

export const discardFile = del;

// Only XMLHttpRequest reports an upload's progress.
export async function sendFile(id, url, { mime, headers, signal, onProgress }) {
	const bytes = await get(id);
	if (!bytes) return null;

	const form = new FormData();
	form.append("file", new Blob([bytes], { type: mime }));

	return new Promise((resolve, reject) => {
		const request = new XMLHttpRequest();
		request.open("POST", url);
		for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
		request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
		request.onload = () => resolve({ status: request.status, body: request.responseText });
		request.onerror = request.onabort = reject;
		signal.addEventListener("abort", () => request.abort());
		request.send(form);
	});
}
