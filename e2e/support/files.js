import sharp from "sharp";

/** A file as a test picks it. */
export const file = (name, content, mimeType = "application/octet-stream") => ({
	name,
	mimeType,
	buffer: Buffer.from(content),
});

/** A JPEG from a camera that was held on its side. */
export async function photo(name, width, height) {
	const picture = sharp({ create: { width, height, channels: 3, background: "teal" } });
	return file(name, await picture.withMetadata({ orientation: 6 }).jpeg().toBuffer(), "image/jpeg");
}

/** A "dragover", "drop" or "paste" of a file on `target`. A spreadsheet sends its `cells` along. */
export const fireWithFile = (target, type, name, { content = "LINE", cells } = {}) =>
	target.evaluate(
		(node, given) => {
			const data = new DataTransfer();
			data.items.add(new File([given.content], given.name));
			for (const format of given.cells ? ["text/plain", "text/html"] : []) {
				data.setData(format, given.cells);
			}

			const Kind = given.type === "paste" ? ClipboardEvent : DragEvent;
			const init = { bubbles: true, cancelable: true, clipboardData: data, dataTransfer: data };
			node.dispatchEvent(new Kind(given.type, init));
		},
		{ type, name, content, cells },
	);
