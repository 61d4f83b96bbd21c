import { buffer } from "node:stream/consumers";
import { Mutex } from "async-mutex";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";

export const THUMBNAIL_TYPE = "image/webp";

const EDGE = 640;
// A 400 dpi scan of an A3 sheet fits, and so does a 50 megapixel photo.
const MOST_PIXELS = 52_000_000;

// One at a time, as a large scan takes much memory to shrink.
const shrinking = new Mutex();

export const thumbnailKey = (objectKey) => `${objectKey}.thumbnail`;

/** A picture's small version, which is made when it is first asked for and kept beside it. */
export async function readThumbnail(services, objectKey) {
	const key = thumbnailKey(objectKey);
	return (await services.files.get(key)) ?? makeThumbnail(services, objectKey);
}

async function makeThumbnail({ database, files }, objectKey) {
	const key = thumbnailKey(objectKey);
	const small = await shrinking.runExclusive(async () => {
		const original = await files.get(objectKey);
		if (!original) throw new Refusal("missing");
		return shrink(await buffer(original));
	});

	await files.put(key, small);

	// The picture may have been removed meanwhile.
	if (!(await database.job.value(sql`select app.is_object_used(${objectKey})`))) {
		await files.delete(key);
	}

	return small;
}

async function shrink(bytes) {
	const { default: sharp } = await import("sharp");
	sharp.cache(false);
	// A file may claim to be a picture and be an SVG, or anything else that libvips would read.
	sharp.block({ operation: ["VipsForeignLoad"] });
	sharp.unblock({
		operation: ["Jpeg", "Png", "Webp", "Nsgif"].map((format) => `VipsForeignLoad${format}Buffer`),
	});

	return sharp(bytes, { limitInputPixels: MOST_PIXELS })
		.autoOrient()
		.resize(EDGE, EDGE, { fit: "inside", withoutEnlargement: true })
		.webp()
		.toBuffer()
		.catch(() => Promise.reject(new Refusal("not_a_picture")));
}
