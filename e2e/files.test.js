import assert from "node:assert/strict";
import { fileForm } from "../server/tests/support/client.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";
import { comment, fromMenu } from "./support/steps.js";
import { file, fireWithFile, photo } from "./support/files.js";

const { server, open, story, atBothSizes } = useStage();

const sizeOf = (image) => image.evaluate((node) => [node.naturalWidth, node.naturalHeight]);
const hasSize = (image, size) =>
	eventually(async () => assert.deepEqual(await sizeOf(image), size));

async function shopWithCard() {
	const shop = await openShop(server);
	const card = await shop.addCard();
	const names = async () =>
		(await shop.owner.list(`/cards/${card.id}/attachments`)).map(({ filename }) => filename).sort();

	return {
		...shop,
		card,
		names,
		hasFiles: (wanted) => eventually(async () => assert.deepEqual(await names(), wanted)),
	};
}

atBothSizes(
	"photos are made upright and no larger than 2048 px, and other files keep their bytes and names",
	async (openAt) => {
		const { owner, card, hasFiles } = await shopWithCard();
		const user = await openAt(owner, `cards/${card.id}?tab=files`, { plainHttp: true });
		const pick = (...files) => user.pick(() => user.press("Pick a file"), files);
		const drawing = file("Bản vẽ 図.dxf", "0\nSECTION\0");

		await pick(await photo("large.jpg", 4000, 3000), drawing);
		await user.pick(() => user.press("Take a photo"), await photo("small.jpg", 400, 300));
		await user.tab("Files 3");

		const { name, bytes } = await user.download(() => user.press(/^Bản vẽ/));
		assert.deepEqual([name, bytes], [drawing.name, drawing.buffer]);
		await hasSize(user.page.getByRole("button", { name: /^large/ }).locator("img"), [480, 640]);
		for (const [picture, size] of Object.entries({ large: [1536, 2048], small: [300, 400] })) {
			await user.press(new RegExp(`^${picture}`));
			await hasSize(user.byId("zoomed").locator("img"), size);
			await user.press("Close");
		}

		await pick(file("big.zip", Buffer.alloc(26_214_401)), file("empty.txt", ""));
		await user.sees(/big.zip: A file can be at most 25 MB\s+empty.txt: The file is empty/);

		await fromMenu(user, "More for large.jpg", "Remove");
		await user.press("Remove");
		await hasFiles([drawing.name, "small.jpg"]);
		await user.tab("Files 2");
	},
);

story("a PDF opens over the whole screen, turns its pages and zooms", async () => {
	const { owner, card } = await shopWithCard();
	const user = await open(owner, "boards", { size: "phone", plainHttp: true });
	const printer = await user.context.newPage();
	await printer.setContent('<h1 style="break-after: page">Front</h1><h1>Side</h1>');
	const pdf = await printer.pdf({ width: "400px", height: "200px" });
	await printer.close();
	await owner.call(`POST /cards/${card.id}/attachments`, fileForm("gate.pdf", pdf));

	await user.go(`cards/${card.id}?tab=files`);
	await user.press(/^gate.pdf/);
	await user.press("Next page");
	await user.sees("Page 2 of 2");
	const page = user.byId("zoomed");
	await eventually(async () => assert.equal((await sizeOf(page.locator("img")))[0], 4096));

	const screen = user.page.viewportSize().width;
	const zoom = async () => Math.round(((await page.boundingBox()).width / screen) * 10) / 10;
	assert.equal(await zoom(), 1);
	await user.press("Zoom in");
	assert.equal(await zoom(), 1.6);

	const fingers = await user.context.newCDPSession(user.page);
	const touch = (type, ...xs) =>
		fingers.send("Input.dispatchTouchEvent", {
			type,
			touchPoints: xs.map((x, id) => ({ x, y: 400, id })),
		});
	await touch("touchStart", 150, 210);
	for (let apart = 10; apart <= 120; apart += 10)
		await touch("touchMove", 150 - apart, 210 + apart);
	await touch("touchEnd");
	await eventually(async () => assert.ok((await zoom()) > 3));
});

story(
	"a comment's file is checked when picked, outlasts a reload, and can go without words",
	async () => {
		const { owner, card, hasFiles } = await shopWithCard();
		const user = await open(owner, `cards/${card.id}?tab=thread`, { size: "phone" });
		const pick = (picked) => user.pick(() => user.press("Attach a file"), picked);

		await pick(file("big.zip", Buffer.alloc(26_214_401)));
		await user.sees("big.zip: A file can be at most 25 MB");
		await pick(await photo("weld.jpg", 400, 300));
		await user.sees("weld.jpg");
		await user.tab("Time");
		await user.tab(/^Thread/);
		await user.page.reload();
		await user.sees("weld.jpg");
		await hasFiles([]);

		await user.press("Send");
		await user.byId("bubble").getByRole("button", { name: "weld.jpg" }).waitFor();
		await hasFiles(["weld.jpg"]);
	},
);

story("two tabs share a failed upload, which goes once and with its comment", async () => {
	const { owner, card, hasFiles } = await shopWithCard();
	const user = await open(owner, `cards/${card.id}?tab=thread`);
	await user.context.route("**/attachments?*", (route) => route.abort());
	await user.pick(() => user.press("Attach a file"), file("plan.pdf", "%PDF"));
	await user.sees("plan.pdf");
	await comment(user, "See the plan");
	await user.sees("Retry");

	const otherTab = await user.context.newPage();
	await otherTab.goto(`${server.url}/app/unsent`);
	await otherTab.getByText("Retry").waitFor();
	await user.context.unrouteAll();

	await user.reads("bubble", /See the plan[^]*plan.pdf\s+1 kB/);
	await otherTab.getByText("Everything has been sent").waitFor();
	await hasFiles(["plan.pdf"]);
	assert.doesNotMatch(await user.stored(), /outbox/);
});

story("a file that is refused can be saved from Unsent", async () => {
	const { owner, board, card } = await shopWithCard();
	const user = await open(owner, `cards/${card.id}?tab=files`, { size: "phone" });
	await user.page.route("**/attachments?*", (route) => route.abort());
	await user.pick(() => user.press("Pick a file"), file("only copy.dxf", "LINE"));
	await user.sees("Retry");
	await owner.editBoard(board, { archived: true });
	await user.page.unrouteAll();

	await user.press("Review");
	const { name, bytes } = await user.download(() => user.press("Save the file"));

	assert.deepEqual([name, String(bytes)], ["only copy.dxf", "LINE"]);
});

story("files are dropped or pasted onto an order, and pasted cells stay text", async () => {
	const { owner, card, hasFiles } = await shopWithCard();
	const user = await open(owner, `cards/${card.id}?tab=thread`);
	const composer = user.input("Write a comment");

	await fireWithFile(composer, "dragover", "dropped.dxf");
	await user.sees("Drop to add to #1");
	await fireWithFile(composer, "drop", "dropped.dxf");
	await fireWithFile(user.page.locator("body"), "paste", "pasted.dxf");
	await hasFiles(["dropped.dxf", "pasted.dxf"]);

	await fireWithFile(composer, "paste", "cells.png", { cells: "1\t2" });
	await fireWithFile(composer, "paste", "sketch.dxf");
	await user.sees("sketch.dxf");
	await comment(user, "Like this");
	await user.reads("bubble", /Like this[^]*sketch.dxf/);
	await hasFiles(["dropped.dxf", "pasted.dxf", "sketch.dxf"]);
});
