// The browser build. Metro, which builds the phone apps, neither drops unused code nor splits it
// finely, and the board page has to be small.
import { fileURLToPath } from "node:url";
import { defineConfig } from "vite";
import { firstPage } from "./web/first-page.mjs";
import { iconSubset } from "./web/icon-subset.mjs";
import { installable } from "./web/installable.mjs";
import { precompress } from "./web/precompress.mjs";
import { dropUnusedModules } from "./web/unused-modules.mjs";

const MATERIAL_ICON = fileURLToPath(
	new URL("components/ui/paper/MaterialIcon.jsx", import.meta.url),
);

const ENDINGS = [".jsx", ".js", ".mjs", ".tsx", ".ts"];
const extensions = [...ENDINGS.map((ending) => `.web${ending}`), ...ENDINGS, ".json"];

// React Native's libraries ship JSX in .js files, and re-export types as if they were values.
const FOR_NATIVE_LIBRARIES = { moduleTypes: { ".js": "jsx" }, shimMissingExports: true };

export default defineConfig({
	base: "/app/",
	cacheDir: "../dist/vite",
	publicDir: "web/public",
	logLevel: "error",
	define: {
		__DEV__: "false",
		global: "globalThis",
		"process.env.EXPO_OS": '"web"',
		// This drops an eval() that Expo keeps for servers, which stops the minifier from shortening names.
		"typeof window": '"object"',
	},
	resolve: {
		alias: [
			{ find: /^react-native$/, replacement: "react-native-web" },
			{ find: /^.*vector-icons\/MaterialCommunityIcons$/, replacement: MATERIAL_ICON },
		],
		extensions,
		mainFields: ["browser", "module", "main"],
	},
	optimizeDeps: {
		rolldownOptions: { ...FOR_NATIVE_LIBRARIES, resolve: { extensions } },
	},
	build: {
		outDir: "../dist/web",
		emptyOutDir: true,
		cssCodeSplit: false,
		modulePreload: { polyfill: false },
		reportCompressedSize: false,
		rolldownOptions: FOR_NATIVE_LIBRARIES,
	},
	plugins: [iconSubset(), dropUnusedModules(), firstPage(), installable(), precompress()],
});
