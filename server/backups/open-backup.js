import { finished } from "node:stream/promises";
import { json } from "node:stream/consumers";
import { Readable } from "node:stream";
import { checkArchive, POOLED } from "./archive.js";
import { createRowSpool } from "./row-spool.js";

const BYTES_AN_APPEND = 2 ** 20;

/** Checks a whole archive, and puts its rows in a spool in `folder`. Its files stay where they are. */
export async function openBackup(source, folder) {
	const spool = createRowSpool(folder);
	let pooled = {};

	const manifest = await checkArchive(source, async (name, content) => {
		const [, table] = /^tables\/(\w+)\.jsonl$/.exec(name) ?? [];
		if (table) await spoolTable(spool, table, content);
		else if (name === POOLED) pooled = await json(content);
		else await finished(Readable.from(content).resume());
	});

	return { source, manifest, spool, pooled };
}

async function spoolTable(spool, table, content) {
	let chunks = [];
	let size = 0;
	for await (const chunk of content) {
		chunks.push(chunk);
		if ((size += chunk.length) < BYTES_AN_APPEND) continue;

		await spool.append(table, Buffer.concat(chunks));
		[chunks, size] = [[], 0];
	}
	await spool.append(table, Buffer.concat(chunks));
}
