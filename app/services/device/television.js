// The wall runs in a browser only.

/** A browser allows this over HTTPS only, and forgets it whenever the page is hidden. */
export function keepScreenAwake() {
	const ask = () => navigator.wakeLock?.request("screen").catch(() => {});

	ask();
	document.addEventListener("visibilitychange", ask);
}

/** The service worker would serve the release that it has kept, so it goes first. */
export async function loadNewRelease() {
	await (await navigator.serviceWorker?.getRegistration())?.unregister();
	location.reload();
}
