import { startApp } from "./stores/lifecycle";

if (location.pathname.startsWith("/app/wall/")) import("./mount-wall.web");
// The first requests travel while the code that draws is still being fetched and compiled.
else startApp().then(async () => (await import("./mount.web")).mount());

// The worker lets the page open with no network. Plain HTTP has none, and the board comes first.
if (import.meta.env.PROD)
	setTimeout(() => navigator.serviceWorker?.register("/app/sw.js").catch(() => {}), 1_500);
