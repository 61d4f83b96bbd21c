// A backup is a .tar.gz of tables/NAME.jsonl (a row a line) and manifest.json, which has the
// checksum of every other entry. Format 1 has the files too, as files/ATTACHMENT_ID. Format 2
// starts with pooled.json, which names them in the workshop's pool.
import { createHash } from "node:crypto";
import path from "node:path";
import { pipeline as connect } from "node:stream";
import { json } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import tar from "tar-stream";
import { OperatorError, Refusal } from "../errors.js";

export const FORMATS = { selfContained: 1, pooled: 2 };
export const POOLED = "pooled.json";
const MANIFEST = "manifest.json";

// A failure reaches whoever reads the last of the connected streams.
const ignore = () => {};

export const bytesEntry = (name, bytes) => ({ name, size: bytes.length, content: [bytes] });

export const jsonEntry = (name, value) =>
	bytesEntry(name, Buffer.from(JSON.stringify(value, null, "\t")));

export const checksumOf = (bytes) => createHash("sha256").update(bytes).digest("hex");

/**
 * The archive as a stream. `entries` gives each `{name, size, content}` when its turn comes, and
 * `manifest` is read after the last.
 */
export function packArchive(entries, manifest) {
	const pack = tar.pack();
	const sha256 = {};

	const add = ({ name, size, content }) =>
		pipeline(hashed(content, name, sha256), pack.entry({ name, size, mode: 0o600 }));

	async function fill() {
		for await (const entry of entries) await add(entry);
		await add(jsonEntry(MANIFEST, { ...manifest, sha256 }));
		pack.finalize();
	}

	fill().catch((error) => pack.destroy(error));
	return connect(pack, createGzip({ level: 1 }), ignore);
}

/**
 * Reads a whole archive, passing each entry's name and content to `take`, and gives its manifest
 * unless any of it is not as it was packed. `source` is `{location, open()}`.
 */
export async function checkArchive(source, take) {
	const found = {};
	let manifest;

	try {
		for await (const { name, content } of readEntries(source)) {
			if (name === MANIFEST) manifest = await json(content);
			else await take(name, hashed(content, name, found));
		}
		if (!manifest) throw new Error(`it has no ${MANIFEST}`);

		const altered = Object.keys({ ...found, ...manifest.sha256 }).find(
			(name) => found[name] !== manifest.sha256[name],
		);
		if (altered) throw new Error(`${altered} does not match its checksum`);
	} catch (error) {
		if (error instanceof Refusal || error.syscall === "write") throw error;
		throw new OperatorError(`${source.location} is damaged or is not a backup: ${error.message}`);
	}

	if (manifest.format > FORMATS.pooled) {
		throw new OperatorError(`${source.location} is from a newer release. Upgrade first.`);
	}
	return manifest;
}

/** The archive's files in their order. Nothing is unpacked faster than it is read. */
export async function* readEntries(source) {
	const input = await source.open();
	const extract = connect(input, createGunzip(), tar.extract(), ignore);

	for await (const entry of extract) {
		const { name, type } = entry.header;
		if (type === "file") yield { name: path.posix.normalize(name), content: entry };
		entry.resume();
	}
}

export const storedArchive = (archives, key) => ({
	location: archives.locate(key),
	open: async () => (await archives.get(key)) ?? Promise.reject(new Error("it is not there")),
});

async function* hashed(content, name, checksums) {
	const hash = createHash("sha256");
	for await (const chunk of content) {
		hash.update(chunk);
		yield chunk;
	}
	checksums[name] = hash.digest("hex");
}
