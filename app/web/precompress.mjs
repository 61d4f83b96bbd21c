import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

// Browsers take brotli only over HTTPS or from localhost, so a shop's Wi-Fi needs gzip as well.
const FORMATS = {
	br: promisify(brotliCompress),
	gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

export const precompress = () => ({
	name: "precompress",
	async writeBundle({ dir }, bundle) {
		const files = Object.keys(bundle).filter((name) => /\.(js|wasm)$/.test(name));
		await Promise.all(
			files.flatMap((name) =>
				Object.entries(FORMATS).map(async ([extension, compress]) => {
					const file = path.join(dir, name);
					await writeFile(`${file}.${extension}`, await compress(await readFile(file)));
				}),
			),
		);
	},
});
