import AsyncStorage from "@react-native-async-storage/async-storage";
import { chooseAccount, flushCache, offlineCopies } from "../services/storage";
import { createPagedCache, withItem } from "../stores/paged-cache";
import { createServerCache, forget } from "../stores/server-cache";

const OFFLINE = { reason: "offline", isTemporary: true };
const HIDDEN = { reason: "card_hidden", isTemporary: false };

/** A cache whose requests the test answers, one after another. */
function openCache(keptAs) {
	const requests = [];
	const fetch = () => new Promise((resolve, reject) => requests.push({ resolve, reject }));
	const cache = createServerCache({ fetch, keptAs });
	const entry = (key) => cache.store.getState()[key];
	return { cache, requests, entry };
}

async function loaded({ cache, requests }, key, data) {
	const done = cache.load(key);
	requests.at(-1).resolve(data);
	await done;
}

beforeEach(() => chooseAccount(`user-${Math.random()}`));

test("loads of one key share a request", async () => {
	const { cache, requests } = openCache();
	const both = Promise.all([cache.load("a"), cache.load("a")]);
	requests[0].resolve("data");
	await both;

	expect([requests.length, cache.get("a")]).toEqual([1, "data"]);
});

test("an event that overtakes a reply is applied to it", async () => {
	const { cache, requests } = openCache();
	const done = cache.load("a");
	cache.update("a", (list) => [...list, "newer"]);
	requests[0].resolve(["older"]);
	await done;

	expect(cache.get("a")).toEqual(["older", "newer"]);
});

test("a reply that was invalidated on its way is shown, and marked to load again", async () => {
	const { cache, requests, entry } = openCache();
	const done = cache.load("a");
	cache.invalidate("a");
	requests[0].resolve("data");
	await done;

	expect(entry("a")).toMatchObject({ data: "data", stale: true });
});

test("a reply that arrives after access has ended is thrown away", async () => {
	const { cache, requests, entry } = openCache();
	const done = cache.load("lost");
	forget("lost", "card_hidden");
	requests[0].resolve("secret");
	await done;

	expect(entry("lost")).toEqual({ error: { reason: "card_hidden" }, stale: false });
});

test("after a restart with no connection, the kept copy shows as unconfirmed", async () => {
	await loaded(openCache("things"), "a", "kept");
	flushCache();

	const { cache, requests, entry } = openCache("things");
	const done = cache.load("a");
	requests[0].reject(OFFLINE);
	await done;

	expect(entry("a")).toMatchObject({ data: "kept", confirmed: false, error: OFFLINE });
	cache.drop(() => true);
});

test("a copy that an earlier release kept is not shown", async () => {
	chooseAccount("upgraded");
	await AsyncStorage.setItem("upgraded/cache/things/a", '{"savedAt":1,"data":"old shape"}');

	expect(await offlineCopies.read("things/a")).toBeNull();
});

test("a refusal takes the data off the screen and the device", async () => {
	const opened = openCache("things");
	await loaded(opened, "a", "secret");
	flushCache();
	expect(await offlineCopies.keys()).toEqual(["things/a"]);

	const done = opened.cache.load("a");
	opened.requests.at(-1).reject(HIDDEN);
	await done;
	await new Promise(setImmediate);

	expect([opened.cache.get("a"), await offlineCopies.keys()]).toEqual([undefined, []]);
});

test("a paged list reloads as far down as it was read", async () => {
	const pages = {
		first: { items: [{ id: "new" }], next: "second" },
		second: { items: [{ id: "old" }], next: null },
	};
	const cache = createPagedCache({ fetchPage: async (_key, cursor = "first") => pages[cursor] });
	await cache.load("a");
	await cache.loadMore("a");

	expect((await cache.reload("a")).items).toEqual([{ id: "new" }, { id: "old" }]);
});

test("an item from below the loaded pages stays out of the list", () => {
	const list = { items: [{ id: "b", arrival: 5 }], next: "5" };
	const idsWith = (item) => withItem(list, item).items.map(({ id }) => id);

	expect(idsWith({ id: "a", arrival: 2 })).toEqual(["b"]);
	expect(idsWith({ id: "c", arrival: 9 })).toEqual(["c", "b"]);
});
