import { create } from "zustand";
import { serverNow } from "../services/clock";
import { cache } from "../services/storage";

const RETRY_DELAY = 5_000;

const subjects = [];

/**
 * A zustand store of one kind of server data, by key. An entry is
 * `{ data, error, savedAt, stale, confirmed }`, where `confirmed` is false for an offline copy.
 * A screen that shows a stale entry loads it again. With `cacheAs`, entries outlast a restart.
 */
export function createSubject({ fetch, cacheAs }) {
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
		if (cacheAs) cache.write(`${cacheAs}/${key}`, entry);
	}

	async function recall(key, job) {
		const kept = cacheAs && !entryOf(key) && (await cache.read(`${cacheAs}/${key}`));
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
			if (!error.isPassing) return refuse(key, error, job.stale);
			put(key, { ...entryOf(key), error, stale: job.stale });
			setTimeout(() => entryOf(key)?.error === error && subject.invalidate(key), RETRY_DELAY);
		}
	}

	// False for a load that was dropped meanwhile, by a sign-out or a loss of access.
	const finish = (key, job) => loading.get(key) === job && loading.delete(key);

	function refuse(key, error, stale = false) {
		loading.delete(key);
		put(key, { error, stale });
		if (cacheAs) cache.remove((cached) => cached === `${cacheAs}/${key}`);
	}

	const subject = {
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
			await subject.load(key);
			return subject.get(key);
		},

		/** `change` may be applied twice, and must then give the same result. */
		update(key, change) {
			loading.get(key)?.changes.push(change);
			const entry = entryOf(key);
			const data = entry?.data && change(entry.data);
			if (data !== entry?.data) save(key, data, entry);
		},

		updateAll: (change) => subject.keys().forEach((key) => subject.update(key, change)),

		invalidate(key) {
			if (loading.has(key)) loading.get(key).stale = true;
			else if (entryOf(key) && !entryOf(key).stale) put(key, { ...entryOf(key), stale: true });
		},

		invalidateAll: () => subject.keys().forEach(subject.invalidate),

		refuse: (key, error) => subject.keys().includes(key) && refuse(key, error),

		drop(isUnwanted) {
			for (const key of loading.keys()) if (isUnwanted(key)) loading.delete(key);
			store.setState(
				Object.fromEntries(Object.entries(store.getState()).filter(([key]) => !isUnwanted(key))),
				true,
			);
		},
	};
	subjects.push(subject);
	return subject;
}

export const eachSubject = (action) => subjects.forEach(action);

/** Takes everything that is kept under `id` off the screen and the device. */
export function forget(id, reason) {
	eachSubject((subject) => subject.refuse(id, { reason }));
	cache.remove((key) => key.endsWith(id));
}
