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
