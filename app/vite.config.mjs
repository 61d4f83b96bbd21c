// The browser build. Metro, which builds the phone apps, neither drops unused code nor splits it
// finely, and the board page has to be small.
import { defineConfig } from "vite";
import { VitePWA } from "vite-plugin-pwa";
import { iconSubset } from "./web/icon-subset.mjs";
import { precompress } from "./web/precompress.mjs";
import { dropUnusedModules } from "./web/unused-modules.mjs";

const EXTENSIONS = [".jsx", ".js", ".mjs", ".tsx", ".ts"];

export default defineConfig({
	base: "/app/",
	logLevel: "error",
	define: { __DEV__: "false", global: "globalThis", "process.env.EXPO_OS": '"web"' },
	resolve: {
		alias: [
			{ find: /^react-native$/, replacement: "react-native-web" },
			// Its build is CommonJS, which would bring all of react-native-web along.
			{ find: /^@shopify\/flash-list$/, replacement: "@shopify/flash-list/src/FlashList.ts" },
		],
		extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS, ".json"],
		mainFields: ["browser", "module", "main"],
	},
	build: {
		outDir: "../dist/web",
		emptyOutDir: true,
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
		VitePWA({
			injectRegister: false,
			manifest: false,
			workbox: {
				skipWaiting: true,
				clientsClaim: true,
				inlineWorkboxRuntime: true,
				globPatterns: ["**/*.{js,html}"],
			},
		}),
		precompress(),
	],
});
