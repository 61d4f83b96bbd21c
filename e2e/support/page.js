import assert from "node:assert/strict";
import { eventually } from "../../server/tests/support/eventually.js";

/** What a person does on a page, by the words that they see. Covered screens do not count. */
export function personAt(page, origin) {
	// The app registers for push last of all, once it has connected and caught up.
	let isLive = false;
	// Playwright starts to catch file choosers a moment after the first listener is added.
	page.on("filechooser", () => {});
	page.on("request", (request) => (isLive ||= request.url().endsWith("/me/push-token")));
	// Only the topmost dialog can be used while one is open.
	const scope = page.getByRole("dialog").last().or(page.locator("body:not(:has([role=dialog]))"));
	const named = (role) => (name) =>
		scope
			.getByRole(role, { name, exact: typeof name === "string" })
			.first()
			.click();
	const text = (words) => page.getByText(words).filter({ visible: true }).first();
	const byId = (id) => page.getByTestId(id).filter({ visible: true });
	const input = (label) =>
		page
			.getByLabel(label, { exact: true })
			.filter({ visible: true })
			.and(page.locator("input, textarea"));

	return {
		page,
		text,
		byId,
		input,
		go: (path) => page.goto(`${origin}/app/${path}`),
		press: named("button"),
		tab: named("tab"),
		tick: named("checkbox"),
		choose: named("radio"),
		type: (label, value) => input(label).fill(value),
		sees: (words) => text(words).waitFor(),
		seesNo: (words) => text(words).waitFor({ state: "hidden" }),
		reads: (id, pattern) =>
			eventually(
				async () => assert.match(await byId(id).first().innerText({ timeout: 500 }), pattern),
				{ tries: 150 },
			),
		card: (number) => byId(`card-${number}`),
		isLive: () => eventually(() => assert.ok(isLive)),
		/** A move button's name goes on to say who gets the order. */
		move: (label) => named("button")(new RegExp(`^${label}`)),
		/** The orders in a column, or on the screen, from the top down. */
		lists: (id, numbers) =>
			eventually(
				async () => {
					const orders = (id ? byId(id) : page)
						.getByTestId(/^(card|order)-\d+$/)
						.filter({ visible: true });
					const found = await orders.evaluateAll((nodes) =>
						nodes.map((node) => [
							node.getBoundingClientRect().top,
							Number(node.dataset.testid.split("-")[1]),
						]),
					);
					assert.deepEqual(
						found.sort(([a], [b]) => a - b).map(([, number]) => number),
						numbers,
					);
				},
				{ tries: 150 },
			),
		isInView: (words) =>
			eventually(
				async () =>
					assert.ok(
						await text(words).evaluate((node) => {
							const { x, y, height } = node.getBoundingClientRect();
							return node.parentElement.contains(document.elementFromPoint(x + 2, y + height / 2));
						}),
					),
				{ tries: 150 },
			),
		stored: () => page.evaluate(() => JSON.stringify(Object.entries(localStorage))),
		async download(action) {
			const [download] = await Promise.all([page.waitForEvent("download"), action()]);
			return {
				name: download.suggestedFilename(),
				bytes: Buffer.concat(await (await download.createReadStream()).toArray()),
			};
		},
		async pick(action, files) {
			const [chooser] = await Promise.all([page.waitForEvent("filechooser"), action()]);
			await chooser.setFiles(files);
		},
	};
}

const STRIPS = {
	"rgb(245, 158, 11)": "amber",
	"rgb(239, 68, 68)": "red",
	"rgb(220, 38, 38)": "red",
};

/** Waits until the strip on top of `card` is "amber", "red" or "normal". */
export const isColoured = (card, colour) =>
	eventually(
		async () =>
			assert.equal(
				STRIPS[await card.evaluate((node) => getComputedStyle(node).borderTopColor)] ?? "normal",
				colour,
			),
		{ tries: 150 },
	);
