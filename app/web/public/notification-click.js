// Part of the service worker, which alone hears that a system notification was pressed.
self.addEventListener("notificationclick", (event) => {
	event.notification.close();
	event.waitUntil(openInApp(event.notification.data));
});

async function openInApp(data) {
	const [tab] = await self.clients.matchAll({ type: "window" });
	if (!tab) return self.clients.openWindow("/app/inbox");

	tab.postMessage({ opened: data });
	return tab.focus();
}
