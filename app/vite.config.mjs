// The browser build. Metro, which builds the phone apps, neither drops unused code nor splits it
// finely, and the board page has to be small.
import { fileURLToPath } from "node:url";
import { defineConfig } from "vite";
import { VitePWA } from "vite-plugin-pwa";
import { firstPage } from "./web/first-page.mjs";
import { iconSubset } from "./web/icon-subset.mjs";
import { precompress } from "./web/precompress.mjs";
import { dropUnusedModules } from "./web/unused-modules.mjs";

const MATERIAL_ICON = fileURLToPath(
	new URL("components/ui/paper/MaterialIcon.jsx", import.meta.url),
);
const EXTENSIONS = [".jsx", ".js", ".mjs", ".tsx", ".ts"];

export default defineConfig({
	base: "/app/",
	logLevel: "error",
	define: { __DEV__: "false", global: "globalThis", "process.env.EXPO_OS": '"web"' },
	resolve: {
		alias: [
			{ find: /^react-native$/, replacement: "react-native-web" },
			{ find: /^.*vector-icons\/MaterialCommunityIcons$/, replacement: MATERIAL_ICON },
		],
		extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
		mainFields: ["browser", "module", "main"],
	},
	build: {
		outDir: "../dist/web",
		emptyOutDir: true,
		cssCodeSplit: false,
		modulePreload: { polyfill: false },
		reportCompressedSize: false,
		rolldownOptions: {
			// React Native's libraries ship JSX in .js files, and re-export types as if they were values.
			moduleTypes: { ".js": "jsx" },
			shimMissingExports: true,
		},
	},
	plugins: [
		iconSubset(),
		dropUnusedModules(),
		firstPage(),
		VitePWA({
			injectRegister: false,
			manifest: false,
			workbox: {
				skipWaiting: true,
				clientsClaim: true,
				inlineWorkboxRuntime: true,
				globPatterns: ["**/*.{js,css,html}"],
			},
		}),
		precompress(),
	],
});
