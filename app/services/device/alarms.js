import * as Notifications from "expo-notifications";

const CHANNEL = "deadlines";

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
		if (wanted.length === 0) return;
		// Android asks for permission only once a channel exists.
		await Notifications.setNotificationChannelAsync(CHANNEL, {
			name: channelName,
			importance: Notifications.AndroidImportance.HIGH,
		});
		const current = await Notifications.getPermissionsAsync();
		const { granted } =
			current.status === "undetermined" ? await Notifications.requestPermissionsAsync() : current;
		if (!granted) return;
		for (const { id, at, title, body, cardId } of wanted) {
			await Notifications.scheduleNotificationAsync({
				identifier: id,
				content: { title, body, sound: true, data: { cardId } },
				trigger: {
					type: Notifications.SchedulableTriggerInputTypes.DATE,
					date: at,
					channelId: CHANNEL,
				},
			});
		}
	},

	async clear() {
		await Notifications.cancelAllScheduledNotificationsAsync();
		await Notifications.dismissAllNotificationsAsync();
	},

	/** Calls `listener` with the card of a tapped alarm, also of one that started the app. */
	onOpen(listener) {
		const open = (response) => {
			if (!response) return;
			Notifications.clearLastNotificationResponse();
			listener(response.notification.request.content.data.cardId);
		};
		open(Notifications.getLastNotificationResponse());
		const subscription = Notifications.addNotificationResponseReceivedListener(open);
		return () => subscription.remove();
	},
};
