const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Expo's own fetch takes a download that was cut off for a whole one on Android.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, "../rules"));

// Paper asks for the 1.3 MB Material icon font, and gets Ionicons under its names.
const MATERIAL_ICONS = /^.*vector-icons\/MaterialCommunityIcons$/;
config.resolver.resolveRequest = (context, name, platform) =>
	context.resolveRequest(
		context,
		name.replace(MATERIAL_ICONS, path.join(__dirname, "components/ui/paper/MaterialIcon.jsx")),
		platform,
	);

module.exports = config;
