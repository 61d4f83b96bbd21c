// What can be checked of the phone apps without Xcode or the Android SDK: that both bundles build,
// and that app.config.js reaches the native projects.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const APP = path.join(ROOT, "app");
const EXPO = createRequire(path.join(APP, "package.json")).resolve("expo/bin/cli");
const PLATFORMS = ["ios", "android"];

const scratch = mkdtempSync(path.join(os.tmpdir(), "workshop-tracker-phones-"));
try {
	await checkIcon();
	checkNativeProjects(path.join(scratch, "app"));
	checkBundles(path.join(scratch, "bundles"));
	console.log("Both phone apps bundle, and their native projects carry the app's settings.");
} finally {
	rmSync(scratch, { recursive: true, force: true });
}

async function checkIcon() {
	const pixelsOf = (name) =>
		sharp(path.join(APP, "assets", name), { density: 1_200 })
			.resize(1024)
			.removeAlpha()
			.raw()
			.toBuffer();
	const [drawn, source] = await Promise.all(["icon.png", "icon.svg"].map(pixelsOf));

	const isAlike = drawn.every((value, index) => Math.abs(value - source[index]) < 10);
	assert.ok(isAlike, "icon.png differs from icon.svg. Run node scripts/draw-icons.js");
}

// Prebuild rewrites package.json, so it works on a copy of the little that it reads.
function checkNativeProjects(copy) {
	for (const name of ["package.json", "app/package.json", "app/app.config.js", "app/assets"])
		cpSync(path.join(ROOT, name), path.join(copy, "..", name), { recursive: true });
	symlinkSync(path.join(ROOT, "node_modules"), path.join(copy, "../node_modules"), "junction");
	expo(copy, "prebuild", "--no-install", "--platform", "all");

	checkIos(copy);
	checkAndroid(copy);
}

function checkIos(copy) {
	const read = (name) => readFileSync(path.join(copy, "ios/WorkshopTracker", name), "utf8");
	const plist = read("Info.plist");

	assert.match(plist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>workshoptracker</);
	assert.match(plist, /<key>NSCameraUsageDescription<\/key>\s*<string>The camera scans order/);
	assert.match(plist, /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
	assert.match(plist, /<key>UIApplicationSceneManifest</);
	assert.match(plist, /<key>CFBundleLocalizations<\/key>\s*<array>[^]*?<string>vi</);
	assert.match(plist, /<key>UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing</);
	assert.match(plist, /<key>NSPhotoLibraryUsageDescription<\/key>\s*<string>Photos that you/);
	assert.doesNotMatch(plist, /NSMicrophoneUsageDescription/);
	assert.match(read("Supporting/vi.lproj/InfoPlist.strings"), /Máy ảnh/);
	assert.doesNotMatch(read("WorkshopTracker.entitlements"), /aps-environment/);
}

function checkAndroid(copy) {
	const manifest = readFileSync(
		path.join(copy, "android/app/src/main/AndroidManifest.xml"),
		"utf8",
	);
	assert.match(manifest, /android:scheme="workshoptracker"/);
	assert.match(manifest, /android:name="android\.permission\.CAMERA"\/>/);
	assert.match(manifest, /android:name="android\.permission\.USE_EXACT_ALARM"\/>/);
	assert.match(
		manifest,
		/default_notification_icon" android:resource="@drawable\/notification_icon/,
	);
	assert.match(manifest, /android:usesCleartextTraffic="true"/);
	assert.doesNotMatch(manifest, /android:name="android\.permission\.RECORD_AUDIO"\/>/);
}

function checkBundles(output) {
	const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
	// The Hermes compiler has no build for Linux on Arm.
	expo(APP, "export", ...platforms, "--no-bytecode", "--max-workers", "2", "--output-dir", output);

	const { fileMetadata } = JSON.parse(readFileSync(path.join(output, "metadata.json"), "utf8"));
	for (const platform of PLATFORMS) {
		const { bundle, assets } = fileMetadata[platform];
		const code = readFileSync(path.join(output, bundle), "utf8");
		assert.match(code, /Allow the camera/);
		assert.ok(!code.includes("expo/fetch expected"), "The app should keep React Native's fetch");

		const fonts = assets.filter(({ ext }) => ext === "ttf");
		assert.equal(fonts.length, 1, `Ionicons should be the only font in the ${platform} app`);
	}
}

function expo(cwd, ...args) {
	const { status } = spawnSync(process.execPath, [EXPO, ...args], {
		cwd,
		stdio: "inherit",
		env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	});
	assert.equal(status, 0, `expo ${args[0]} failed`);
}
