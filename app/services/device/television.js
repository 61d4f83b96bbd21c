// The wall runs in a browser only.

/** A browser allows this over HTTPS only, and forgets it whenever the page is hidden. */
export function keepScreenAwake() {
	const ask = () => navigator.wakeLock?.request("screen").catch(() => {});

	ask();
	document.addEventListener("visibilitychange", ask);
}
