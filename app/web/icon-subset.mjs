import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const APP = fileURLToPath(new URL("..", import.meta.url));
const VENDOR = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const FOLDERS = ["components", "hooks", "navigation"];

/** Cuts Ionicons' 390 kB down to the glyphs whose names stand in quotes in the app's code. */
export function iconSubset() {
	return {
		name: "icon-subset",
		enforce: "pre",
		resolveId: (id) => (id === "virtual:icons" ? `\0${id}` : null),
		load: (id) => (id === "\0virtual:icons" ? describeIcons() : null),
	};
}

async function describeIcons() {
	const source = await readSource();
	const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`))
		.filter(([name]) => source.includes(`"${name}"`))
		.map(([name, code]) => [name, String.fromCodePoint(code)]);
	const font = await subsetFont(
		await readFile(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`)),
		glyphs.map(([, glyph]) => glyph).join(""),
		{ targetFormat: "woff2" },
	);
	return `export const glyphs = ${JSON.stringify(Object.fromEntries(glyphs))};
		export const fontUrl = "data:font/woff2;base64,${font.toString("base64")}";`;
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
