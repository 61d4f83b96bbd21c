const { withEntitlementsPlist } = require("expo/config-plugins");

const ID = process.env.APP_ID ?? "com.example.workshoptracker";

// What iOS says when it asks for a permission.
const REASONS = {
	en: {
		NSCameraUsageDescription: "The camera scans order labels and takes photos for orders.",
		NSPhotoLibraryUsageDescription: "Photos that you choose are added to orders.",
		NSLocalNetworkUsageDescription:
			"The app reaches your workshop's server over the shop's network.",
	},
	vi: {
		NSCameraUsageDescription: "Máy ảnh dùng để quét nhãn và chụp ảnh cho đơn hàng.",
		NSPhotoLibraryUsageDescription: "Ảnh bạn chọn sẽ được thêm vào đơn hàng.",
		NSLocalNetworkUsageDescription: "Ứng dụng kết nối với máy chủ của xưởng qua mạng nội bộ.",
	},
};

// expo-notifications asks for remote push, which a free Apple account cannot sign.
const withoutRemotePush = (config) =>
	withEntitlementsPlist(config, (project) => {
		delete project.modResults["aps-environment"];
		return project;
	});

module.exports = {
	name: "Workshop Tracker",
	slug: "workshop-tracker",
	version: require("../package.json").version,
	scheme: "workshoptracker",
	platforms: ["ios", "android"],
	icon: "./assets/icon.png",
	userInterfaceStyle: "automatic",
	extra: { serverUrl: process.env.SERVER_URL ?? "" },
	locales: { en: { ios: REASONS.en }, vi: { ios: REASONS.vi } },
	ios: {
		bundleIdentifier: ID,
		supportsTablet: true,
		infoPlist: {
			...REASONS.en,
			// iOS tells an app only of the languages that it declares.
			CFBundleLocalizations: Object.keys(REASONS),
			NSAppTransportSecurity: {
				NSAllowsLocalNetworking: true,
				// Many routers name their machines *.lan, which iOS does not count as local.
				NSExceptionDomains: {
					lan: { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true },
				},
			},
		},
	},
	android: {
		package: ID,
		// Without these a reminder may ring an hour late. The first is for Android 12, and from 14 it
		// starts out denied. The second is granted on installation.
		permissions: ["android.permission.SCHEDULE_EXACT_ALARM", "android.permission.USE_EXACT_ALARM"],
		adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: "#0C0F17" },
	},
	plugins: [
		// The first in this list has the last word.
		withoutRemotePush,
		["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
		["expo-image-picker", { microphonePermission: false }],
		[
			"expo-build-properties",
			{
				// A shop's own server is often plain HTTP on its Wi-Fi.
				android: { usesCleartextTraffic: true },
				// Built with the iOS 27 SDK, an app without scenes stops at launch.
				ios: { enableSceneSupport: true },
			},
		],
		["expo-secure-store", { faceIDPermission: false }],
		["expo-notifications", { icon: "./assets/notification-icon.png", color: "#0EA5E9" }],
		"expo-background-task",
	],
};
