import { create } from "zustand";
import { serverNow } from "../services/clock";
import { offlineCopies } from "../services/storage";

const RETRY_DELAY = 5_000;

const caches = [];

/**
 * A zustand store of one kind of server data, by key. An entry is
 * `{ data, error, savedAt, stale, confirmed }`, where `confirmed` is false for an offline copy.
 * A screen that shows a stale entry loads it again. With `keptAs`, entries outlast a restart.
 */
export function createServerCache({ fetch, keptAs }) {
	const store = create(() => ({}));
	const loading = new Map();
	const showings = new Map();
	const entryOf = (key) => store.getState()[key];
	const put = (key, entry) => store.setState({ [key]: entry });

	function save(key, data, { stale = false, confirmed = true } = {}) {
		const entry = {
			data,
			stale,
			confirmed,
			savedAt: confirmed ? serverNow() : entryOf(key).savedAt,
		};
		put(key, entry);
		if (keptAs) offlineCopies.write(`${keptAs}/${key}`, entry);
	}

	async function recall(key, job) {
		const kept = keptAs && !entryOf(key) && (await offlineCopies.read(`${keptAs}/${key}`));
		if (kept && !entryOf(key) && loading.get(key) === job) put(key, { ...kept, confirmed: false });
	}

	async function run(key, job) {
		const recalled = recall(key, job);
		try {
			const data = await fetch(key, entryOf(key)?.data);
			// Events that came while the reply was on its way may be newer than it.
			if (finish(key, job))
				save(
					key,
					job.changes.reduce((sum, change) => change(sum), data),
					job,
				);
		} catch (error) {
			await recalled;
			if (!finish(key, job)) return;
			if (!error.isTemporary) return refuse(key, error, job.stale);
			put(key, { ...entryOf(key), error, stale: job.stale });
			setTimeout(() => entryOf(key)?.error === error && cache.invalidate(key), RETRY_DELAY);
		}
	}

	// False for a load that was dropped meanwhile, by a sign-out or a loss of access.
	const finish = (key, job) => loading.get(key) === job && loading.delete(key);

	function refuse(key, error, stale = false) {
		loading.delete(key);
		put(key, { error, stale });
		if (keptAs) offlineCopies.remove((cached) => cached === `${keptAs}/${key}`);
	}

	const cache = {
		store,
		/** Notes that a screen holds the entry, until the function that it gives is called. */
		show(key) {
			const count = (change) => void showings.set(key, (showings.get(key) ?? 0) + change);
			count(1);
			return () => count(-1);
		},
		isShown: (key) => showings.get(key) > 0,
		get: (key) => entryOf(key)?.data,
		set(key, data) {
			// A reply that is on its way may be older or newer than this, so it is asked for again.
			const stale = loading.delete(key);
			save(key, data, { stale });
		},
		keys: () => [...new Set([...Object.keys(store.getState()), ...loading.keys()])],

		load(key) {
			if (!loading.has(key)) {
				const job = { changes: [], stale: false };
				loading.set(key, job);
				job.done = run(key, job);
			}
			return loading.get(key)?.done;
		},

		/** Loads with a request that starts now, and gives the data. */
		async reload(key) {
			await loading.get(key)?.done;
			await cache.load(key);
			return cache.get(key);
		},

		/** `change` may be applied twice, and must then give the same result. */
		update(key, change) {
			loading.get(key)?.changes.push(change);
			const entry = entryOf(key);
			const data = entry?.data && change(entry.data);
			if (data !== entry?.data) save(key, data, entry);
		},

		updateAll: (change) => cache.keys().forEach((key) => cache.update(key, change)),

		invalidate(key) {
			if (loading.has(key)) loading.get(key).stale = true;
			else if (entryOf(key) && !entryOf(key).stale) put(key, { ...entryOf(key), stale: true });
		},

		invalidateAll: () => cache.keys().forEach(cache.invalidate),

		refuse: (key, error) => cache.keys().includes(key) && refuse(key, error),

		drop(isUnwanted) {
			for (const key of loading.keys()) if (isUnwanted(key)) loading.delete(key);
			store.setState(
				Object.fromEntries(Object.entries(store.getState()).filter(([key]) => !isUnwanted(key))),
				true,
			);
		},
	};
	caches.push(cache);
	return cache;
}

export const eachCache = (action) => caches.forEach(action);

/** Takes everything that is kept under `id` off the screen and the device. */
export function forget(id, reason) {
	eachCache((cache) => cache.refuse(id, { reason }));
	offlineCopies.remove((key) => key.endsWith(id));
}
