import assert from "node:assert/strict";
import { sendDueReminders } from "../server/notices/reminders.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story } = useStage();

story(
	"of five orders' reminders at 07:00 each is one banner, and none covers an order",
	async () => {
		server.setTime("2031-03-09T08:00:00Z");
		const { owner, board, cut, addCard } = await openShop(server);
		const schedule = [{ stage_id: cut.id, due_at: "2031-03-11T12:00:00Z", holder_id: owner.id }];
		for (let n = 0; n < 5; n++) await addCard({ schedule });
		const user = await open(owner, `boards/${board.id}`, { size: "phone" });
		await user.isLive();

		server.setTime("2031-03-11T06:00:00Z");
		await sendDueReminders(server.services);
		await user.reads("toast", /\+4/);
		const [toast, card] = [
			await user.byId("toast").boundingBox(),
			await user.card(1).boundingBox(),
		];
		assert.ok(toast.y + toast.height <= card.y);

		const numbers = new Set();
		await eventually(
			async () => {
				const [shown] = await user.byId("toast").allInnerTexts();
				if (shown) numbers.add(/#(\d)/.exec(shown)[1]);
				assert.equal(numbers.size, 5);
			},
			{ tries: 600 },
		);
		await user.byId("toast").getByRole("button", { name: "Dismiss" }).click();
		await user.byId("toast").waitFor({ state: "hidden" });
	},
);

story("a phone is told once to install the app, which a browser can", async () => {
	const { owner } = await openShop(server);
	const user = await open(owner, "boards", {
		size: "phone",
		prepare: (page) =>
			page.addInitScript(() => {
				navigator.storage.persist = async () => (window.wasAskedToKeep = true);
			}),
	});
	await user.sees("Add this app to your home screen");
	await user.page.waitForFunction(() => window.wasAskedToKeep);

	const devtools = await user.context.newCDPSession(user.page);
	const { errors, data } = await devtools.send("Page.getAppManifest");
	const { display, start_url: start, icons } = JSON.parse(data);
	assert.deepEqual([errors, display, start], [[], "standalone", "/app/"]);
	for (const { src, sizes } of icons) {
		const png = Buffer.from(await (await fetch(`${server.url}/app/${src}`)).arrayBuffer());
		assert.equal(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`, sizes);
	}

	await user.page.reload();
	await user.sees("Orders");
	await user.seesNo("Add this app to your home screen");
});

story("a footer and a dialog stay above a keyboard that lies over the page", async () => {
	const { owner, board } = await openShop(server);
	const user = await open(owner, `boards/${board.id}/new-order`, { size: "phone" });
	await user.type("Title", "Gate");

	// Chromium has no such keyboard, so this says what iOS Safari says when it opens one.
	const leaveVisible = (height, offsetTop) =>
		user.page.evaluate(
			(viewport) => {
				for (const [name, value] of Object.entries(viewport))
					Object.defineProperty(visualViewport, name, { value, configurable: true });
				visualViewport.dispatchEvent(new Event("resize"));
			},
			{ height, offsetTop },
		);
	const endsBetween = (name, top, bottom) =>
		eventually(async () => {
			const { y, height } = await user.page
				.getByRole("button", { name, exact: true })
				.boundingBox();
			assert.ok(y + height > top && y + height <= bottom, `${name} ends at ${y + height}`);
		});

	await leaveVisible(400, 50);
	await endsBetween("Save order", 400, 450);
	await user.press("Back");
	await endsBetween("Keep editing", 400, 450);

	await leaveVisible(740, 0);
	await endsBetween("Keep editing", 690, 740);
});

story("a tab in the background counts in its title, and shows a system notification", async () => {
	const { owner, cut, hire, addCard } = await openShop(server);
	const bao = await hire("Bao", { stages: [cut] });
	const card = await addCard();
	await bao.call("POST /notices/read", {});
	const user = await open(bao, "boards", {
		serviceWorkers: "allow",
		permissions: ["notifications"],
	});
	await user.isLive();
	await user.page.evaluate(async () => {
		window.worker = await navigator.serviceWorker.ready;
		Object.defineProperty(document, "visibilityState", { value: "hidden" });
	});

	await owner.comment(card, "@bao look at this");

	const shown = () =>
		user.page.evaluate(async () =>
			(await window.worker.getNotifications()).map(({ title }) => title),
		);
	await eventually(async () =>
		assert.deepEqual(await shown(), ["Olga Owner mentioned you on order #1"]),
	);
	await eventually(async () => assert.match(await user.page.title(), /^\(1\) /));

	const [worker] = user.context.serviceWorkers();
	await worker.evaluate(async () => {
		const [notification] = await self.registration.getNotifications();
		// Only a real press may bring a tab to the front.
		await self.openInApp(notification.data).catch(() => {});
	});
	await user.reads("order-pane", /look at this/);
});

story(
	"a tab whose screens an upgrade has replaced loads them anew, and keeps a draft",
	async () => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		const gone = /LabelScreen-.*\.js$/;
		const user = await open(owner, `cards/${card.id}?tab=thread`, {
			size: "phone",
			prepare: (page) => page.route(gone, (route) => route.fulfill({ status: 404 })),
		});
		await user.type("Write a comment", "Half a thought");

		await user.press("Show QR");
		await user.sees("This could not be loaded");
		await user.page.unroute(gone);
		await user.press("Try again");
		await user.sees("QR label");

		await user.press("Back");
		await eventually(async () =>
			assert.equal(await user.input("Write a comment").inputValue(), "Half a thought"),
		);
	},
);

story("a tab that is open over an upgrade offers to reload, and keeps a draft", async () => {
	const { owner, addCard } = await openShop(server);
	const user = await open(owner, `cards/${(await addCard()).id}`);
	await user.type("Write a comment", "Half a thought");
	await user.isLive();
	await user.seesNo("A new version is ready");

	await user.page.route("**/me", async (route) =>
		route.fulfill({ json: { ...(await owner.call("GET /me")), release: "99.0.0" } }),
	);
	await server.restart();
	await user.sees("A new version is ready");

	await user.page.unroute("**/me");
	await Promise.all([user.page.waitForEvent("load"), user.press("Reload")]);
	await eventually(async () =>
		assert.equal(await user.input("Write a comment").inputValue(), "Half a thought"),
	);
	await user.seesNo("A new version is ready");
});
