// The phone around the app. Its state lives here, so it outlasts a restart of the app's modules.
import AsyncStorage from "@react-native-async-storage/async-storage/jest/async-storage-mock";
import { File, Paths } from "expo-file-system";
import { randomUUID } from "node:crypto";
import { useImperativeHandle, useState } from "react";
import { ActionSheetIOS, AppState, Dimensions, View } from "react-native";
import { createNotifications } from "./notifications";

const notifications = createNotifications();
const appStateListeners = new Set();

export const phone = {
	storage: AsyncStorage,
	keychain: new Map(),
	notifications: notifications.tray,
	camera: { permission: "granted", answer: "granted" },
	/** What the user will choose in the file picker. */
	picks: [],
	/** What they will choose in Photos. While it holds any, that is where they look. */
	photos: [],
	/** "on", "off", or "losing replies", where a request arrives and its answer does not. */
	wifi: "on",
	setAppState(state) {
		AppState.currentState = state;
		[...appStateListeners].forEach((listener) => listener(state));
	},
};

export function fileOnPhone(content) {
	const file = new File(Paths.cache, randomUUID());
	file.write(content);
	return file.uri;
}

/** A picture here is a file that holds its size, as "4000x3000". */
function manipulate(uri, resize = {}) {
	return {
		resize: (size) => manipulate(uri, size),
		async renderAsync() {
			const [, ...sides] = /^(\d+)x(\d+)$/.exec(await new File(uri).text());
			const scale = resize.width / sides[0] || resize.height / sides[1] || 1;
			const [width, height] = sides.map((side) => Math.round(side * scale));
			const saveAsync = async ({ format }) => ({
				uri: fileOnPhone(`${width}x${height} ${format}`),
			});
			return { width, height, saveAsync };
		},
	};
}

function CameraView({ ref, ...props }) {
	useImperativeHandle(ref, () => ({
		takePictureAsync: async () => ({ uri: fileOnPhone("4000x3000") }),
	}));
	return <View testID="camera" {...props} />;
}

function useCameraPermissions() {
	const [status, setStatus] = useState(phone.camera.permission);
	const recheck = () => setStatus(phone.camera.permission);
	return [
		{ status, canAskAgain: phone.camera.canAskAgain },
		() => setStatus((phone.camera.permission = phone.camera.answer)),
		recheck,
	];
}

const MODULES = {
	"@react-native-async-storage/async-storage": AsyncStorage,
	"expo-camera": { CameraView, useCameraPermissions },
	"expo-constants": { expoConfig: jest.requireActual("../../app.config") },
	"expo-crypto": { randomUUID },
	"expo-document-picker": {
		getDocumentAsync: async () => ({ assets: phone.picks.length ? phone.picks.splice(0) : null }),
	},
	"expo-image-picker": {
		launchImageLibraryAsync: async () => ({ assets: phone.photos.splice(0) }),
	},
	"expo-intent-launcher": { startActivityAsync: jest.fn(async () => {}) },
	"expo-image-manipulator": { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } },
	"expo-notifications": notifications.module,
	"expo-print": {
		printAsync: jest.fn(async () => {}),
		printToFileAsync: async ({ html }) => ({ uri: fileOnPhone(html) }),
	},
	"expo-secure-store": {
		getItemAsync: async (key) => phone.keychain.get(key) ?? null,
		setItemAsync: async (key, value) => void phone.keychain.set(key, value),
		deleteItemAsync: async (key) => void phone.keychain.delete(key),
	},
	"expo-sharing": { shareAsync: jest.fn(async () => {}) },
};
for (const [name, module] of Object.entries(MODULES)) jest.doMock(name, () => module);

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: SCREEN, screen: SCREEN });

ActionSheetIOS.showActionSheetWithOptions = ({ options }, choose) =>
	choose(options.indexOf(phone.photos.length ? "Photos" : "Files"));

AppState.currentState = "active";
AppState.addEventListener = (name, listener) => {
	if (name === "change") appStateListeners.add(listener);
	return { remove: () => appStateListeners.delete(listener) };
};

// Expo would otherwise put its own fetch back when a test restarts the app.
jest.doMock("expo/src/winter", () => ({}));
globalThis.fetch = async (...request) => {
	const { wifi } = phone;
	const response = wifi !== "off" && (await globalThis.network.fetch(...request));
	if (wifi !== "on") throw new TypeError("Network request failed");
	return response;
};

// Expo's own stand-in for the file system keeps files in memory, but sends none.
File.prototype.upload = async function upload(url, { fieldName, mimeType, headers, onProgress }) {
	const { Blob, FormData } = globalThis.network;
	const body = new FormData();
	body.append(fieldName, new Blob([await this.bytes()], { type: mimeType }), this.name);
	const response = await fetch(url, { method: "POST", headers, body });
	onProgress({ bytesSent: this.size, totalBytes: this.size });
	return { status: response.status, body: await response.text() };
};
