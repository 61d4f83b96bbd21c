// What the device keeps for an account. The `cache` can be fetched again, and makes room for the
// `outbox`, `drafts` and `receipts`, which cannot.
import AsyncStorage from "@react-native-async-storage/async-storage";

// Browsers allow about 5 million characters in all, and Android 6 MB.
const CACHE_CHARACTERS = 2_500_000;
// Raise this when replies change shape, so that no screen draws a copy that lacks what it reads.
const COPY_FORMAT = 2;
const WRITE_DELAY = 200;
const TRIM_DELAY = 5_000;

let account = null;
let trimTimer = null;
const waiting = new Map();

export function chooseAccount(userId) {
	account = userId;
	waiting.clear();
}

function shelf(name, userId) {
	const prefix = () => `${userId ?? account}/${name}/`;
	const fullKeys = async (start = prefix()) =>
		(await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));
	return {
		prefix,
		fullKeys,
		keys: async () => (await fullKeys()).map((key) => key.slice(prefix().length)),
		read: async (key) => JSON.parse(await AsyncStorage.getItem(prefix() + key)),
		readAll: async () =>
			(await AsyncStorage.multiGet(await fullKeys())).map(([, text]) => JSON.parse(text)),
		async write(key, value) {
			const [fullKey, text] = [prefix() + key, JSON.stringify(value)];
			await AsyncStorage.setItem(fullKey, text).catch(async () => {
				await offlineCopies.clear();
				await AsyncStorage.setItem(fullKey, text);
			});
		},
		remove: (key) => AsyncStorage.removeItem(prefix() + key),
		clear: async () => AsyncStorage.multiRemove(await fullKeys()),
	};
}

export const outboxShelf = shelf("outbox");
export const outboxShelfOf = (userId) => shelf("outbox", userId);
export const draftShelf = shelf("drafts");
export const receiptShelf = shelf("receipts");
export const announcedShelf = shelf("announced");
const cacheShelf = shelf("cache");

export const offlineCopies = {
	keys: cacheShelf.keys,
	async read(key) {
		const copy = await cacheShelf.read(key).catch(() => null);
		return copy?.format === COPY_FORMAT ? copy : null;
	},
	/** A burst of changes is written once. */
	write(key, entry) {
		if (waiting.size === 0) setTimeout(flushCache, WRITE_DELAY);
		waiting.set(key, entry);
	},
	async remove(isUnwanted) {
		for (const key of waiting.keys()) if (isUnwanted(key)) waiting.delete(key);
		const prefix = cacheShelf.prefix();
		const keys = await cacheShelf.fullKeys();
		await AsyncStorage.multiRemove(keys.filter((key) => isUnwanted(key.slice(prefix.length))));
	},
	clear: () => offlineCopies.remove(() => true),
};

export function flushCache() {
	for (const [key, { savedAt, data }] of waiting) {
		const fullKey = cacheShelf.prefix() + key;
		// An entry that no longer fits must not leave its older self behind.
		AsyncStorage.setItem(fullKey, JSON.stringify({ savedAt, format: COPY_FORMAT, data })).catch(
			() => AsyncStorage.removeItem(fullKey),
		);
	}
	waiting.clear();
	trimTimer ??= setTimeout(trimCache, TRIM_DELAY);
}

async function trimCache() {
	trimTimer = null;
	// Each text begins with its time, so text order is age order.
	const newestFirst = [...(await AsyncStorage.multiGet(await cacheShelf.fullKeys()))].sort(
		([, a], [, b]) => (a < b ? 1 : -1),
	);
	let total = 0;
	const surplus = newestFirst.filter(
		([key, text]) => (total += text?.length ?? 0) > CACHE_CHARACTERS && !key.includes("/account/"),
	);
	if (surplus.length) await AsyncStorage.multiRemove(surplus.map(([key]) => key));
}

export const devicePreferences = {
	read: async () => JSON.parse(await AsyncStorage.getItem("preferences")),
	write: (preferences) => AsyncStorage.setItem("preferences", JSON.stringify(preferences)),
};

export const lastTouch = {
	read: async () => Number(await AsyncStorage.getItem("last-touch")),
	write: (millis) => AsyncStorage.setItem("last-touch", String(millis)),
};
