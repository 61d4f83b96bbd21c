import assert from "node:assert/strict";
import { mkdir } from "node:fs/promises";
import { after, afterEach, before, test } from "node:test";
import { useServer } from "../../server/tests/support/server.js";
import { launchBrowser, SHOP_HOST, SIZES } from "./browser.js";
import { personAt } from "./page.js";

const SCREENSHOTS = process.env.TEST_SCREENSHOTS;

/** A server and a browser for one test file. Any page error, or request to another host, fails the test. */
export function useStage(serverOptions) {
	const server = useServer(serverOptions);
	let browser;
	let contexts = [];
	let faults = [];
	before(async () => (browser = await launchBrowser()));
	after(() => browser.close());
	afterEach(async () => {
		await Promise.all(contexts.map((context) => context.close()));
		const found = faults;
		[contexts, faults] = [[], []];
		server.setTime(null);
		assert.deepEqual(found, []);
	});

	/** Opens `path` on a device of its own, signed in as `person` if there is one. */
	async function open(
		person,
		path,
		{ size = "desktop", plainHttp, on = browser, preferences, prepare, ...options } = {},
	) {
		const origin = plainHttp ? server.url.replace("127.0.0.1", SHOP_HOST) : server.url;
		const localStorage = Object.entries({
			session: person && { token: person.token, userId: person.id },
			preferences,
		})
			.filter(([, value]) => value)
			.map(([name, value]) => ({ name, value: JSON.stringify(value) }));
		const context = await on.newContext({
			...SIZES[size],
			timezoneId: "Europe/Berlin",
			locale: "en-GB",
			colorScheme: "dark",
			serviceWorkers: "block",
			storageState: { cookies: [], origins: [{ origin, localStorage }] },
			...options,
		});
		contexts.push(context);
		context.setDefaultTimeout(Number(process.env.TEST_TIMEOUT ?? 30_000));
		const page = await context.newPage();
		page.on("pageerror", (error) => faults.push(error.stack));
		page.on(
			"request",
			(request) =>
				/^http/.test(request.url()) &&
				!request.url().startsWith(origin) &&
				faults.push(request.url()),
		);
		await prepare?.(page);
		const user = { ...personAt(page, origin), context };
		await user.go(path);
		return user;
	}

	async function photograph(name) {
		await mkdir(SCREENSHOTS, { recursive: true });
		for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
			await page.screenshot({
				path: `${SCREENSHOTS}/${name.replace(/\W+/g, "-").slice(0, 60)}-${index}.png`,
			});
		}
	}

	/** A test, whose pages are photographed into TEST_SCREENSHOTS if it fails. */
	function story(name, play) {
		test(name, async (t) => {
			try {
				await play(t);
			} catch (error) {
				if (SCREENSHOTS) await photograph(name);
				throw error;
			}
		});
	}

	/** The same story on a phone and on a desktop. */
	function atBothSizes(name, play) {
		for (const size of Object.keys(SIZES)) {
			story(`${size}: ${name}`, (t) =>
				play((person, path, options) => open(person, path, { size, ...options }), size, t),
			);
		}
	}

	return { server, open, story, atBothSizes };
}
