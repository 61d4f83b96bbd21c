import * as Notifications from "expo-notifications";
import { AppState } from "react-native";

const CHANNELS = { alarms: "deadlines", notices: "notices" };
// iOS drops an instant's milliseconds, and throws where it then lies in the past.
const SHORTEST_LEAD = 2_000;

let hasAsked = false;

// An open app gets the server's own notice as a banner, so the alarm would be its double.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: false,
		shouldShowList: false,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
});

/** Local notifications, which reach a closed app with no vendor. */
export const alarms = {
	isAvailable: true,

	/** Replaces all alarms with `wanted`, each `{ id, at, title, body, cardId }` by the device's clock. */
	async replace(wanted, channelName) {
		await Notifications.cancelAllScheduledNotificationsAsync();
		if (wanted.length === 0 || !(await isPermitted(CHANNELS.alarms, channelName))) return;

		for (const { id, at, title, body, cardId } of wanted) {
			await Notifications.scheduleNotificationAsync({
				identifier: id,
				content: { title, body, sound: true, data: { cardId } },
				trigger: {
					type: Notifications.SchedulableTriggerInputTypes.DATE,
					date: Math.max(at, Date.now() + SHORTEST_LEAD),
					channelId: CHANNELS.alarms,
				},
			});
		}
	},

	/** A phone asks by itself, with the first reminder or notice. */
	awaitsPress: () => false,
	prepare: (channelName) => isPermitted(CHANNELS.notices, channelName),

	/** Shows `{ id, title, data }` at once. */
	async show({ id, title, data }, channelName) {
		if (!(await isPermitted(CHANNELS.notices, channelName))) return;

		await Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title, sound: true, data },
			trigger: { channelId: CHANNELS.notices },
		});
	},

	async clear() {
		await Notifications.cancelAllScheduledNotificationsAsync();
		await Notifications.dismissAllNotificationsAsync();
	},

	/** Calls `listener` with the `data` of a tapped notification, also of one that started the app. */
	onOpen(listener) {
		const open = (response) => {
			if (!response) return;
			Notifications.clearLastNotificationResponse();
			listener(response.notification.request.content.data);
		};
		open(Notifications.getLastNotificationResponse());
		const subscription = Notifications.addNotificationResponseReceivedListener(open);
		return () => subscription.remove();
	},
};

async function isPermitted(channel, name) {
	// Android asks for permission only once a channel exists.
	await Notifications.setNotificationChannelAsync(channel, {
		name,
		importance: Notifications.AndroidImportance.HIGH,
	});

	// It calls a permission "denied" before it was ever asked for, so only `canAskAgain` tells.
	const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
	if (granted || !canAskAgain || hasAsked || AppState.currentState !== "active") return granted;
	hasAsked = true;
	return (await Notifications.requestPermissionsAsync()).granted;
}
