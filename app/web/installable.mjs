import { VitePWA } from "vite-plugin-pwa";

const PAGE = "#0C0F17";

const icon = (size, purpose) => ({
	src: `icon-${size}.png`,
	sizes: `${size}x${size}`,
	type: "image/png",
	purpose,
});

/** The manifest that lets a browser install the app, and the worker that opens it offline. */
export const installable = () =>
	VitePWA({
		injectRegister: false,
		manifest: {
			name: "Workshop Tracker",
			short_name: "Workshop",
			description: "The order board for small workshops",
			theme_color: PAGE,
			background_color: PAGE,
			icons: [icon(192, "any"), icon(512, "any"), icon(512, "maskable")],
		},
		workbox: {
			skipWaiting: true,
			clientsClaim: true,
			inlineWorkboxRuntime: true,
			importScripts: ["notification-click.js"],
			globPatterns: ["**/*.{js,css,html}"],
			globIgnores: ["assets/pdf*"],
		},
	});
