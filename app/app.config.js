const ID = process.env.APP_ID ?? "com.example.workshoptracker";

module.exports = {
	name: "Workshop Tracker",
	slug: "workshop-tracker",
	version: require("../package.json").version,
	scheme: "workshoptracker",
	platforms: ["ios", "android"],
	icon: "./assets/icon.png",
	userInterfaceStyle: "automatic",
	extra: { serverUrl: process.env.SERVER_URL ?? "" },
	ios: {
		bundleIdentifier: ID,
		supportsTablet: true,
		infoPlist: {
			NSAppTransportSecurity: {
				NSAllowsLocalNetworking: true,
				// Many routers name their machines *.lan, which iOS does not count as local.
				NSExceptionDomains: {
					lan: { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true },
				},
			},
			NSLocalNetworkUsageDescription:
				"The app reaches your workshop's server over the shop's network.",
		},
	},
	android: {
		package: ID,
		// Without it, Android may ring a reminder up to an hour late.
		permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
		adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: "#0C0F17" },
	},
	plugins: [
		[
			"expo-camera",
			{
				cameraPermission: "The camera scans order labels and takes photos for orders.",
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		// A shop's own server is often plain HTTP on its Wi-Fi.
		["expo-build-properties", { android: { usesCleartextTraffic: true } }],
		["expo-secure-store", { faceIDPermission: false }],
		"expo-notifications",
	],
};
