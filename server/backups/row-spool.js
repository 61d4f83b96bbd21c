import { createReadStream } from "node:fs";
import { appendFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream";
import { promisify } from "node:util";
import { createGunzip, gzip } from "node:zlib";
import split from "split2";
import { leavingRoom } from "../storage/disk.js";

const compress = promisify(gzip);

/** Named lists of rows, a row a line, in a scratch folder. Compressed, they take a fifth of the room. */
export function createRowSpool(folder) {
	const sizes = new Map();
	const fileOf = (name) => path.join(folder, `${name}.gz`);

	// A failure reaches whoever reads the last stream.
	const read = (name, ...steps) =>
		sizes.has(name)
			? pipeline(createReadStream(fileOf(name)), createGunzip(), ...steps, () => {})
			: [];

	// Node 24's readline would also end a line at U+2028, which a comment can hold.
	const lines = (name) => read(name, split());

	return {
		async append(name, text) {
			if (!text?.length) return;
			await appendFile(fileOf(name), leavingRoom([await compress(text, { level: 1 })], folder));
			sizes.set(name, (sizes.get(name) ?? 0) + Buffer.byteLength(text));
		},

		size: (name) => sizes.get(name) ?? 0,
		bytes: (name) => read(name),

		/** A name that nothing was appended to, such as a table newer than the backup, has none. */
		lines,

		async all(name) {
			const rows = [];
			for await (const line of lines(name)) rows.push(JSON.parse(line));
			return rows;
		},
	};
}
