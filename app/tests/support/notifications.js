import { Platform } from "react-native";

/** A stand-in for expo-notifications, which answers as its Swift and Kotlin do. */
export function createNotifications() {
	const tray = {
		permission: "unasked",
		answer: "granted",
		prompts: 0,
		channels: [],
		scheduled: [],
		shown: [],
		lastResponse: null,
		tap(request) {
			tray.lastResponse = { notification: { request } };
			listeners.forEach((listener) => listener(tray.lastResponse));
		},
	};
	const listeners = new Set();
	const isAndroid = Platform.OS === "android";

	const getPermissionsAsync = async () => ({
		granted: tray.permission === "granted",
		status: tray.permission.replace("unasked", isAndroid ? "denied" : "undetermined"),
		// Android allows a second request after a refusal.
		canAskAgain: isAndroid || tray.permission !== "denied",
	});

	const module = {
		AndroidImportance: { HIGH: 6 },
		SchedulableTriggerInputTypes: { DATE: "date" },
		getPermissionsAsync,
		requestPermissionsAsync() {
			tray.prompts += 1;
			tray.permission = tray.answer;
			return getPermissionsAsync();
		},
		setNotificationHandler: (handler) => (tray.handler = handler),
		setNotificationChannelAsync: async (id) => tray.channels.push(id),
		async scheduleNotificationAsync(request) {
			if (!request.trigger.date) return void tray.shown.push(request);
			if (!isAndroid && Math.floor(request.trigger.date / 1000) * 1000 <= Date.now())
				throw new Error("time interval must be greater than 0");
			tray.scheduled.push(request);
		},
		cancelAllScheduledNotificationsAsync: async () => (tray.scheduled = []),
		dismissAllNotificationsAsync: async () => (tray.shown = []),
		getLastNotificationResponse: () => tray.lastResponse,
		clearLastNotificationResponse: () => (tray.lastResponse = null),
		addNotificationResponseReceivedListener(listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
	};
	return { tray, module };
}
