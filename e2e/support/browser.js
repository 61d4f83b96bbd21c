import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

/** A name for the server that, unlike loopback's, is no secure context, as on a shop's Wi-Fi. */
export const SHOP_HOST = "shop.test";

export const SIZES = {
	phone: { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true },
	desktop: { viewport: { width: 1280, height: 800 } },
};

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
	const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
		PROGRAMS.map((name) => path.join(folder, name)),
	);
	const found = process.env.TEST_CHROMIUM ?? onPath.find(existsSync);
	if (!found)
		throw new Error("Chromium is not on PATH. Install it, or set TEST_CHROMIUM to its path.");
	return found;
}

export const launchBrowser = (args = []) =>
	chromium.launch({
		executablePath: findChromium(),
		args: ["--disable-quic", `--host-resolver-rules=MAP ${SHOP_HOST} 127.0.0.1`, ...args],
	});
