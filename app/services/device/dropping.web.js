import { describePick } from "../../../rules/files.js";

/** Reports files that are dropped or pasted onto the page, until the function that it gives is called. */
export function watchDrops(onFiles, onHover) {
	const watching = new AbortController();
	const listen = (name, listener) => addEventListener(name, listener, { signal: watching.signal });

	function take(event, { files }, isTyping = false) {
		if (files.length === 0) return;

		event.preventDefault();
		const picks = [...files].map((file) =>
			describePick(URL.createObjectURL(file), file.name, file.type, file.size),
		);
		onFiles(picks, { isTyping });
	}

	listen("dragover", (event) => {
		if (!event.dataTransfer.types.includes("Files")) return;
		event.preventDefault();
		onHover(true);
	});
	listen("dragleave", ({ relatedTarget }) => relatedTarget || onHover(false));
	listen("drop", (event) => {
		onHover(false);
		take(event, event.dataTransfer);
	});
	listen("paste", (event) => {
		// Copied spreadsheet cells come with a picture of themselves, and are meant as text.
		const isText = event.clipboardData.types.includes("text/html");
		const isTyping = event.target.matches("input, textarea");
		if (!(isTyping && isText && event.clipboardData.getData("text/plain")))
			take(event, event.clipboardData, isTyping);
	});

	return () => watching.abort();
}
