import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const APP = fileURLToPath(new URL("..", import.meta.url));
const VENDOR = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const GLYPHS = `${VENDOR}/glyphmaps/Ionicons.json`;
const FONT = `${VENDOR}/Fonts/Ionicons.ttf`;
const FOLDERS = ["components", "hooks", "navigation"];

/** Cuts Ionicons' 390 kB down to the glyphs whose names stand in quotes in the app's code. */
export const iconSubset = () => ({
	name: "icon-subset",
	apply: "build",
	enforce: "pre",
	async load(id) {
		if (id.endsWith(GLYPHS)) return JSON.stringify(await usedGlyphs());
		return id.endsWith(FONT) ? `export default "${await fontOf(await usedGlyphs())}";` : null;
	},
});

async function usedGlyphs() {
	const source = await readSource();
	const all = Object.entries(require(GLYPHS));
	return Object.fromEntries(all.filter(([name]) => source.includes(`"${name}"`)));
}

async function fontOf(glyphs) {
	const font = await subsetFont(
		await readFile(require.resolve(FONT)),
		String.fromCodePoint(...Object.values(glyphs)),
		{ targetFormat: "woff2" },
	);
	return `data:font/woff2;base64,${font.toString("base64")}`;
}

async function readSource() {
	let source = "";
	for (const folder of FOLDERS) {
		for (const file of await readdir(path.join(APP, folder), { recursive: true })) {
			if (/\.jsx?$/.test(file)) source += await readFile(path.join(APP, folder, file), "utf8");
		}
	}
	return source;
}
