const KEY = "before-reload";

const wasReloaded = performance.getEntriesByType("navigation")[0]?.type === "reload";
const earlier = (wasReloaded && JSON.parse(sessionStorage.getItem(KEY))) || {};
const notes = { ...earlier };

addEventListener("pagehide", () => sessionStorage.setItem(KEY, JSON.stringify(notes)));

/** What a page knew before it was reloaded, such as the way back and how far its lists were scrolled. */
export const pageMemory = {
	recall: (key) => earlier[key],
	note: (key, value) => void (notes[key] = value),
};
