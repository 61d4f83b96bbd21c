import assert from "node:assert/strict";
import sharp from "sharp";
import { fileForm } from "../server/tests/support/client.js";
import { eventually } from "../server/tests/support/eventually.js";
import { openShop } from "../server/tests/support/shop.js";
import { browserFilming } from "./support/camera.js";
import { file, photo } from "./support/files.js";
import { printedBy } from "./support/paper.js";
import { useStage } from "./support/stage.js";
import { dueIn, fromMenu, MORNING } from "./support/steps.js";

const { server, open, story } = useStage();

const linkOf = (card) => `${server.url}/app/q/${card.qr_token}`;

async function lookUp(user, name) {
	await user.type("Order or job number", name);
	await user.press("Open");
}

story(
	"a job sheet is one page with the order's route and picture, and no field for admins",
	async () => {
		server.setTime(MORNING);
		const { owner, board, cut, weld, addCard } = await openShop(server, {
			fields: [
				{ label: "Quantity", type: "number" },
				{ label: "Price", type: "number", admins_only: true },
				{ label: "Quote", type: "file", admins_only: true },
			],
		});
		const [quantity, price, quote] = board.fields;
		const card = await addCard({
			title: "<i>Gate</i>",
			reference: "00742",
			description: "Hinges on the left",
			promised_at: "2031-03-14",
			skipped_stage_ids: [weld.id],
			schedule: [dueIn(server, cut, 30)],
			values: { [quantity.id]: 12, [price.id]: 987.65 },
		});
		const { buffer } = await photo("sketch.jpg", 400, 300);
		const attach = (query) =>
			owner.call(
				`POST /cards/${card.id}/attachments?${query}`,
				fileForm("a.jpg", buffer, "image/jpeg"),
			);
		const [, sketch] = [await attach(`field_id=${quote.id}`), await attach("")];
		const user = await open(owner, `cards/${card.id}/label`);

		const [label] = await printedBy(user, () => user.press("Print"));
		assert.deepEqual([label.text, label.codes], ["#1 00742 <i>Gate</i>", [linkOf(card)]]);

		await user.press("Job sheet");
		const [sheet, ...more] = await printedBy(user, () => user.press("Print"));
		assert.deepEqual([sheet.millimetres, sheet.codes, more], [[210, 297], [linkOf(card)], []]);
		assert.match(
			sheet.text,
			/<i>Gate<\/i>.*00742.*Fri 14 Mar, 17:00.*Quantity 12.*Hinges on the left/,
		);
		assert.match(sheet.text, /Done by Date Cut Wed 12 Mar, 15:00 Paint Fri 14 Mar, 17:00$/);
		assert.doesNotMatch(sheet.text, /Weld|Price|987/);

		const picture = user.page.frameLocator("#print-frame").locator("img");
		assert.match(await picture.getAttribute("src"), new RegExp(sketch.id));
		await eventually(async () =>
			assert.equal(await picture.evaluate((node) => node.naturalWidth), 300),
		);
	},
);

story("twenty labels or sheets print in one dialog, and every code reads back", async () => {
	const { owner, board, addCard } = await openShop(server);
	const cards = await Promise.all(
		Array.from({ length: 20 }, () =>
			addCard({ title: "Bracket ".repeat(25), customer: "Lee ".repeat(50) }),
		),
	);
	const user = await open(owner, `orders?board_id=${board.id}`);
	await user.tick("Select all");

	async function print(format, paper, adjust) {
		await fromMenu(user, "More", /^Print/);
		await user.choose(format);
		await user.choose(paper);
		await adjust?.();

		const pages = await printedBy(user, () => user.press("Print"));
		assert.deepEqual(pages.flatMap(({ codes }) => codes).sort(), cards.map(linkOf).sort());
		return pages.map(({ codes }) => codes.length);
	}
	async function startAtNinth() {
		await user.press(/^First free label/);
		await user.press("9");
	}

	assert.deepEqual(await print("Labels on plain paper", "A4"), [14, 6]);
	assert.deepEqual(await print("Label sheet", "Letter", startAtNinth), [2, 10, 8]);
	assert.deepEqual(await print("Job sheets", "Letter"), Array(20).fill(1));
});

story("the camera finds no order for a foreign code, and takes a photo", async (t) => {
	const { owner, addCard } = await openShop(server);
	const card = await addCard();
	const user = await open(owner, "settings/two-factor");
	await user.press("Set it up");
	const worker = await open(owner, "scan", {
		size: "phone",
		...(await browserFilming(user.page.getByRole("img", { name: /^QR code/ }), t)),
	});
	await worker.sees("Code not recognised");

	await lookUp(worker, "1");
	await worker.tab("Files");
	await worker.press("Take a photo");
	await worker.press("Capture");
	await worker.tab("Files 1");
	assert.equal((await owner.list(`/cards/${card.id}/attachments`))[0].mime, "image/jpeg");
});

story(
	"over plain HTTP a label is read from a photo, and a blocked camera says what to do",
	async () => {
		const { owner, addCard } = await openShop(server);
		const card = await addCard();
		const office = await open(owner, `cards/${card.id}/label`, { permissions: [] });
		const [{ png }] = await printedBy(office, () => office.press("Print"));
		const askew = await sharp(png)
			.resize(3000)
			.rotate(12, { background: "grey" })
			.blur(2)
			.jpeg()
			.toBuffer();

		const worker = await open(owner, "scan", { size: "phone", plainHttp: true });
		const photograph = (picture) =>
			worker.pick(() => worker.press("Photograph the label"), picture);
		await photograph(await photo("floor.jpg", 400, 300));
		await worker.sees("No code was found on the photo");
		await photograph(file("label.jpg", askew, "image/jpeg"));
		await worker.sees("#1 Gate");

		await office.go("scan");
		await office.sees("allow the camera, and reload the page");
	},
);

story("Scan takes an address, a number or a job number, and the last two offline", async () => {
	const { owner, board, addCard } = await openShop(server);
	const gate = await addCard({ reference: "WO-77" });
	await addCard({ title: "Fence", reference: "1" });
	const user = await open(owner, `boards/${board.id}`, { size: "phone" });
	await user.card(2).waitFor();
	await user.tab("Scan");
	async function opens(name, title) {
		await lookUp(user, name);
		await user.page.getByRole("heading", { name: title }).waitFor();
		await user.press("Back");
	}

	await lookUp(user, "#7");
	await user.sees("No order has this number");
	await lookUp(user, "1");
	await user.press(/^#2 Fence/);
	await user.press("Back");
	await opens("wo-77", "#1 Gate");

	await user.context.setOffline(true);
	for (const name of [linkOf(gate), "#1", "WO-77"]) await opens(name, "#1 Gate");
});

story("a hand scanner opens its order from any screen, but types into a field", async () => {
	const { owner, board, addCard } = await openShop(server);
	const [gate, fence] = [await addCard(), await addCard({ title: "Fence" })];
	const user = await open(owner, `boards/${board.id}`);
	const scan = (card) => user.page.keyboard.type(`${linkOf(card)}\n`);
	const isOpen = (name) => user.page.getByRole("heading", { name }).waitFor();

	await user.card(1).focus();
	await scan(fence);
	await isOpen("#2 Fence");
	await scan(gate);
	await isOpen("#1 Gate");

	await user.input("Write a comment").focus();
	await scan(fence);
	const link = user.byId("bubble").getByRole("link");
	assert.equal(await link.getAttribute("href"), linkOf(fence));
	await isOpen("#1 Gate");
});
