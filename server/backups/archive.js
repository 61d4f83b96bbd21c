// A backup is a .tar.gz of manifest.json, tables/NAME.jsonl (a row a line) and files/ATTACHMENT_ID.
import { createHash } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { compose } from "node:stream";
import { pipeline } from "node:stream/promises";
import split from "split2";
import * as tar from "tar";
import { OperatorError } from "../errors.js";

const FORMAT = 1;
const FOLDERS = ["tables", "files"];

export const tableFile = (folder, table) => path.join(folder, "tables", `${table}.jsonl`);
export const attachmentFile = (folder, id) => path.join(folder, "files", path.basename(id));

/** A table that is newer than the backup has no lines. */
export function readLines(folder, table) {
	const file = tableFile(folder, table);
	// Node 24's readline also ends a line at U+2028, which a comment can hold.
	return existsSync(file) ? compose(createReadStream(file), split()) : [];
}

export const prepareFolder = (folder) =>
	Promise.all(FOLDERS.map((name) => mkdir(path.join(folder, name))));

export async function pack(folder, description, archive) {
	const manifest = { format: FORMAT, ...description, sha256: await hashContents(folder) };
	await writeFile(path.join(folder, "manifest.json"), JSON.stringify(manifest, null, "\t"));
	await tar.create(
		{ file: archive, cwd: folder, gzip: { level: 1 }, portable: true, mode: 0o600 },
		["manifest.json", ...FOLDERS],
	);
}

/** Unpacks `archive` into `folder` and gives its manifest, unless any of it is not as it was packed. */
export async function unpack(archive, folder) {
	let manifest;
	try {
		const filter = (_name, entry) => ["File", "Directory"].includes(entry.type);
		await tar.extract({
			file: archive,
			cwd: folder,
			strict: true,
			filter,
			maxDecompressionRatio: Infinity,
		});
		manifest = JSON.parse(await readFile(path.join(folder, "manifest.json"), "utf8"));
		const found = await hashContents(folder);
		const altered = Object.keys({ ...found, ...manifest.sha256 }).find(
			(name) => found[name] !== manifest.sha256[name],
		);
		if (altered) throw new Error(`${altered} does not match its checksum`);
	} catch (error) {
		throw new OperatorError(`${archive} is damaged or is not a backup: ${error.message}`);
	}
	if (manifest.format > FORMAT)
		throw new OperatorError(`${archive} is from a newer release. Upgrade first.`);
	return manifest;
}

async function hashContents(folder) {
	const hashes = {};
	for (const part of FOLDERS) {
		for (const name of await readdir(path.join(folder, part))) {
			const hash = createHash("sha256");
			await pipeline(createReadStream(path.join(folder, part, name)), hash);
			hashes[`${part}/${name}`] = hash.digest("hex");
		}
	}
	return hashes;
}
