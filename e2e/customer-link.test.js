import assert from "node:assert/strict";
import sharp from "sharp";
import { fileForm } from "../server/tests/support/client.js";
import { linkFor } from "../server/tests/support/customers.js";
import { openShop } from "../server/tests/support/shop.js";
import { useStage } from "./support/stage.js";

const { server, open, story } = useStage();

const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };
const clipboardOf = (user) => user.page.evaluate(() => navigator.clipboard.readText());

const picture = () =>
	sharp({ create: { width: 900, height: 500, channels: 3, background: "teal" } })
		.png()
		.toBuffer();

async function customerOn(url, options) {
	const customer = await open(null, "", { size: "phone", ...options });
	await customer.page.goto(url);
	return customer;
}

story("a customer on a phone approves a proof, and the shop's open screen follows", async () => {
	const { owner, addCard } = await openShop(server);
	const card = await addCard({ title: "Flyers RUSH - slow payer" });
	await owner.call(
		`POST /cards/${card.id}/attachments`,
		fileForm("proof.png", await picture(), "image/png"),
	);

	const office = await open(owner, `cards/${card.id}`, CLIPBOARD);
	await office.isLive();
	await office.press("Ask for approval");
	await office.type("What should they approve?", "500 flyers for 120");
	await office.tick("proof.png");
	await office.tick("Hold the order until they approve");
	await office.press("Ask");
	await office.reads("page-preview", /Please approve\s+500 flyers for 120[^]*proof.png/);
	await office.sees(/cannot open this link from outside/);
	await office.press("Copy message");
	await office.sees("Copied");
	const [url] = /http\S+$/.exec(await clipboardOf(office));
	await office.press("Close");
	await office.reads("card-1", /Approval asked/);

	const customer = await customerOn(url, { javaScriptEnabled: false });
	assert.ok((await customer.page.locator("img").boundingBox()).height > 100);
	await customer.choose("I approve");
	await customer.type("Your name", "Cara Customer");
	await customer.page.getByLabel("Message").fill("<b>Lovely</b>");
	await customer.press("Send answer");
	await customer.sees(/^Approved by Cara Customer/);

	await office.sees("Cara Customer, the customer, approved: <b>Lovely</b>");
	await office.reads("card-1", /Customer approved/);
	await office.reads("bubble", /Cara Customer[^]*<b>Lovely<\/b>/);
	await office.seesNo("Lift hold");
});

story("sharing takes two presses, and a finish offers a ready message", async () => {
	const { owner, cut, addCard } = await openShop(server);
	const card = await addCard({ title: "Gate RUSH", promised_at: "2100-01-01" });
	const office = await open(owner, `cards/${card.id}`, { size: "phone", ...CLIPBOARD });
	await office.isLive();

	await office.press("Share with customer");
	await office.press("Copy message");
	await office.sees("Copied");
	assert.match(
		await clipboardOf(office),
		/^Test Works: your order #1 is at Cut.*\nPromised for .*2100.*\n.*\/c\//,
	);

	await office.press("Title and files");
	await office.type("Title for the customer", "Garden gate");
	await office.press("Save");
	await office.reads("page-preview", /Order #1 · Garden gate/);
	await office.press("Close");

	await owner.move(card, cut, null);
	await office.press("Tell the customer");
	await office.press("Copy message");
	await office.sees("Copied");
	assert.match(await clipboardOf(office), /your order #1 \(Garden gate\) is finished/);
	await office.press("Close");
	await office.seesNo("Tell the customer");

	const { url } = await linkFor(owner, card);
	await office.press("Revoke link");
	await office.sees("Revoke the link?");
	await office.press("Revoke link");
	await office.seesNo(url);
	await (await customerOn(url)).sees("This link does not work");
});
