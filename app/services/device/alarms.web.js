const worker = () => navigator.serviceWorker?.getRegistration();

// Plain HTTP has no worker, and an iPhone has notifications only once the app is installed.
const permission = () => navigator.serviceWorker && globalThis.Notification?.permission;

/** Nothing wakes a closed page without a push vendor, but an open tab can speak from behind. */
export const alarms = {
	isAvailable: false,

	/** Whether the user has yet to be asked, which a browser allows only on a press. */
	awaitsPress: () => permission() === "default",
	askOnPress: () => Notification.requestPermission(),
	async prepare() {},

	async show({ id, title, data }) {
		if (permission() !== "granted") return;
		// With one tag, several tabs show one notification.
		await (await worker())?.showNotification(title, { tag: id, data, icon: "/app/icon-192.png" });
	},

	async clear() {
		if (permission() !== "granted") return;
		for (const shown of (await (await worker())?.getNotifications()) ?? []) shown.close();
	},

	onOpen(listener) {
		const open = ({ data }) => data.opened && listener(data.opened);
		navigator.serviceWorker?.addEventListener("message", open);
		return () => navigator.serviceWorker?.removeEventListener("message", open);
	},
};
