import { version } from "../../../package.json";

const onVisibility = (state, listener) =>
	document.addEventListener(
		"visibilitychange",
		() => document.visibilityState === state && listener(),
	);

const hasMouse = !matchMedia("(pointer: coarse)").matches;

export const environment = {
	defaultServerUrl: location.origin,
	locale: navigator.language,
	canChooseServer: false,
	canUseCamera: isSecureContext,
	hasMouse,
	canBeInstalled: !hasMouse && !matchMedia("(display-mode: standalone)").matches,
	/** Asks the browser not to erase unsent work. It may refuse, and over plain HTTP it cannot be asked. */
	keepStorage: () => void navigator.storage?.persist?.().catch(() => {}),
	isInFront: () => document.visibilityState === "visible",
	openSettings: null,
	confirmByTouch() {},
	reload: () => location.reload(),
	isBehind: (release) => release !== version,
	/** The service worker would serve the release that it has kept, so it goes first. */
	async loadNewRelease() {
		await (await navigator.serviceWorker?.getRegistration())?.unregister();
		location.reload();
	},
	onWake(listener) {
		onVisibility("visible", listener);
		for (const name of ["online", "offline"]) addEventListener(name, listener);
	},
	onSleep: (listener) => onVisibility("hidden", listener),
	/** Gives a function that takes the warning away. */
	warnBeforeUnload() {
		const warn = (event) => event.preventDefault();
		addEventListener("beforeunload", warn);
		return () => removeEventListener("beforeunload", warn);
	},
	linkedBoardId: () => /^\/app\/boards\/([\w-]{36})$/.exec(location.pathname)?.[1],
};
