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
		// Paper asks for the Material icon font, which the app never draws.
		resolveId: (id) =>
			id === "virtual:icons" || id.endsWith("/MaterialCommunityIcons") ? `\0${id}` : null,
		async load(id) {
			if (id === "\0virtual:icons") return describeIcons();
			return id.startsWith("\0") && id.endsWith("/MaterialCommunityIcons")
				? "export default null;"
				: null;
		},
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
