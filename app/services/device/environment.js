import Constants from "expo-constants";
import * as Haptics from "expo-haptics";
import { AppState, Linking } from "react-native";

export const environment = {
	defaultServerUrl: Constants.expoConfig.extra.serverUrl,
	locale: new Intl.DateTimeFormat().resolvedOptions().locale,
	canChooseServer: true,
	canUseCamera: true,
	hasMouse: false,
	openSettings: () => Linking.openSettings(),
	/** A buzz that gloves can feel. A phone without one is no fault. */
	confirmByTouch: () =>
		Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {}),
	canBeInstalled: false,
	keepStorage() {},
	isInFront: () => AppState.currentState !== "background",
	onWake: (listener) =>
		AppState.addEventListener("change", (state) => state === "active" && listener()),
	onSleep: (listener) =>
		AppState.addEventListener("change", (state) => state === "background" && listener()),
	// A phone's app does not come from the server.
	isBehind: () => false,
	// A phone has no page to leave.
	warnBeforeUnload() {},
	linkedBoardId: () => undefined,
};
