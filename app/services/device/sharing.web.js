/** Undefined where the browser has no share sheet. */
export const shareText =
	navigator.share &&
	((text) =>
		navigator
			.share({ text })
			.catch((error) => error.name === "AbortError" || Promise.reject(error)));

/** The print dialog saves a PDF, so a browser needs no more than printPage. */
export const sharePage = undefined;

// expo-print would print the whole app.
export function printPage({ html }) {
	document.getElementById("print-frame")?.remove();
	const frame = Object.assign(document.createElement("iframe"), {
		id: "print-frame",
		srcdoc: html,
		inert: true,
	});
	frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
	frame.onload = () => frame.contentWindow.print();
	document.body.append(frame);
}

export function saveFile(name, bytes) {
	const href = URL.createObjectURL(new Blob([bytes], { type: "application/octet-stream" }));
	Object.assign(document.createElement("a"), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const openFile = saveFile;
