import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { browserFilming } from "./support/camera.js";
import { useStage } from "./support/stage.js";
import { comment, openMenu } from "./support/steps.js";

const { server, open, story, atBothSizes } = useStage();

const file = (name, buffer, mimeType = "application/octet-stream") => ({ name, mimeType, buffer });

// An EXIF block that says the camera was held on its side.
const TURNED = Buffer.from(
	"ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
	"hex",
);

async function photo(user, width, height) {
	const base64 = await user.page.evaluate(
		(size) =>
			Object.assign(document.createElement("canvas"), size).toDataURL("image/jpeg").split(",")[1],
		{ width, height },
	);
	const jpeg = Buffer.from(base64, "base64");
	return Buffer.concat([jpeg.subarray(0, 2), TURNED, jpeg.subarray(2)]);
}

atBothSizes(
	"photos are made upright and no larger than 2048 px, and other files keep their bytes and names",
	async (openAt) => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		const user = await openAt(owner, `cards/${card.id}?tab=files`, { plainHttp: true });
		const pick = (...files) => user.pick(() => user.press("Pick a file"), files);
		const drawing = file("Bản vẽ 図.dxf", Buffer.from("0\nSECTION\0"));
		await pick(
			file("large.jpg", await photo(user, 4000, 3000), "image/jpeg"),
			file("small.jpg", await photo(user, 400, 300), "image/jpeg"),
			drawing,
		);
		await user.tab("Files 3");

		const { name, bytes } = await user.download(() => user.press(/^Bản vẽ/));
		assert.deepEqual([name, bytes], [drawing.name, drawing.buffer]);
		for (const [picture, size] of [
			["large.jpg", [1536, 2048]],
			["small.jpg", [300, 400]],
		]) {
			await user.press(new RegExp(`^${picture}`));
			const image = user.page.getByRole("dialog").locator("img");
			await eventually(async () =>
				assert.deepEqual(
					await image.evaluate((node) => [node.naturalWidth, node.naturalHeight]),
					size,
				),
			);
			await user.press("Close");
		}
		await pick(file("big.zip", Buffer.alloc(26_214_401)));
		await user.sees("big.zip: A file can be at most 25 MB");
		await pick(file("empty.txt", Buffer.alloc(0)));
		await user.sees("empty.txt: The file is empty");
	},
);

story(
	"a failed upload stays queued with a retry button, over a reload, and goes with its comment",
	async () => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		const user = await open(owner, `cards/${card.id}?tab=thread`);
		await user.page.route("**/attachments?*", (route) => route.abort());
		await user.pick(() => user.press("Attach a file"), file("plan.pdf", Buffer.from("%PDF")));
		await user.sees("plan.pdf");
		await comment(user, "See the plan");
		await user.sees("Retry");
		await user.page.reload();
		await user.press("Retry");
		await user.page.unrouteAll();
		await user.reads("bubble", /See the plan[^]*plan.pdf\s+1 kB/);
		assert.equal((await owner.list(`/cards/${card.id}/attachments`)).length, 1);
	},
);

story(
	"a label prints alone, a foreign code is not recognised, and the camera takes a photo",
	async (t) => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard({ title: "<i>Gate</i>" });
		const user = await open(owner, `cards/${card.id}/label`);
		await user.press("Print");
		const printed = user.page.frameLocator("#print-frame").locator("body");
		await eventually(async () =>
			assert.match(await printed.textContent(), /^\s*#1<i>Gate<\/i>\s*$/),
		);
		assert.equal(await printed.locator("svg").count(), 1);

		await user.go("settings/two-factor");
		await user.press("Set it up");
		const worker = await open(owner, "scan", {
			size: "phone",
			...(await browserFilming(user.page.getByRole("img", { name: /^QR code/ }), t)),
		});
		await worker.sees("Code not recognised");
		await worker.type("Order number", "#7");
		await worker.press("Open");
		await worker.sees("No order has this number");
		await worker.type("Order number", "1");
		await worker.press("Open");
		await worker.tab("Files");
		await worker.press("Take a photo");
		await worker.press("Capture");
		await worker.tab("Files 1");
		assert.equal((await owner.list(`/cards/${card.id}/attachments`))[0].mime, "image/jpeg");
	},
);

story("without a camera, Scan says what to do", async () => {
	const { owner } = await openShop(server);
	await (await open(owner, "scan", { plainHttp: true })).sees("The camera needs HTTPS");
	await (
		await open(owner, "scan", { permissions: [] })
	).sees("allow the camera, and reload the page");
});

atBothSizes(
	"a timer survives closing the app, and hours are added and corrected",
	async (openAt) => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		await (await openAt(owner, `cards/${card.id}?tab=time`)).press("Start timer");
		const user = await openAt(owner, "boards");
		await user.press("Open");
		await user.press(/^Stop timer/);
		await user.press("Add hours");
		await user.type("Hours", "soon");
		await user.press("Save");
		await user.sees("Enter up to 1000 hours");
		await user.type("Hours", "13");
		await user.press("Save");
		await user.sees("Over 12 h");
		await user.go("boards");
		await openMenu(user, "My hours");
		await user.press("Correct the time");
		await user.type("Hours", "1:30");
		await user.press("Save");
		await user.reads("time-entry", /^1:30 · #1 Gate/);
		await user.go(`cards/${card.id}?tab=time`);
		await user.reads("time-totals", /Cut\s+1:31/);
	},
);

atBothSizes(
	"a thread completes names, warns about outsiders, keeps bad text, is edited and paged",
	async (openAt) => {
		const { owner, addCard, hire } = await openShop(server);
		const card = await addCard();
		await hire("Đức Lê");
		for (let n = 1; n <= 55; n++) await owner.comment(card, `Note ${n}.`);
		const user = await openAt(owner, `cards/${card.id}?tab=thread`);
		await user.isInView("Note 55.");

		await comment(user, "x".repeat(10_001));
		await user.sees("Use at most 10000 characters");
		assert.equal((await user.input("Write a comment").inputValue()).length, 10_001);
		await user.type("Write a comment", "<b>Hi</b> @DU");
		await user.press("Đức Lê @duc");
		await user.sees("Đức Lê cannot see this order");
		await user.press("Send");
		await user.isInView("<b>Hi</b> @duc");
		await user
			.byId("bubble")
			.filter({ hasText: "<b>Hi</b>" })
			.getByRole("button", { name: "Edit comment" })
			.click();
		await user.type("Comment", "Rewritten");
		await user.press("Save");
		await user.sees(/· edited/);
		await owner.comment(card, "From elsewhere");
		await user.isInView("From elsewhere");

		await user.press("Show earlier");
		await user.tab("Thread 57");
	},
);

atBothSizes("a private message arrives live, is counted, and is marked read", async (openAt) => {
	const { owner, path, hire } = await openShop(server);
	const anAccount = await hire("An");
	const [olga, an] = [await openAt(owner, "messages"), await openAt(anAccount, "boards")];
	await olga.press("New message");
	await olga.press(/^An\b/);
	await olga.type("Write a message", "Lunch?");
	await olga.press("Send");
	await an.tab("Messages, 1 unread");
	await an.press(/^Olga Owner\s*Lunch/);
	await olga.reads("bubble", /· Read/);
	const [thread] = await owner.list(`${path}/threads`);
	await anAccount.call(`POST /threads/${thread.id}/messages`, {
		id: randomUUID(),
		body: "At noon",
	});
	await olga.sees("At noon");
});
