import assert from "node:assert/strict";
import { test } from "node:test";
import { fileForm } from "./support/client.js";
import { ask } from "./support/customers.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

/** An order that An holds, with a proof. */
async function orderWithProof() {
	const shop = await openShop(server);
	const an = await shop.hire("An", { stages: [shop.cut] });
	const card = await shop.addCard({ schedule: [{ stage_id: shop.cut.id, holder_id: an.id }] });
	const upload = (name) => an.call(`POST /cards/${card.id}/attachments`, fileForm(name, "proof"));

	async function standing() {
		const { approval, hold } = await an.call(`GET /cards/${card.id}`);
		return [approval, hold?.reason ?? null];
	}
	return { ...shop, an, card, upload, standing, proof: await upload("proof.pdf") };
}

const approval = (id) => ({ question: id, outcome: "approved", name: "Cara Customer" });

test("an answer is kept with what was shown, ends the hold, and reaches the thread, the asker and the holder", async () => {
	const { owner, an, card, proof, standing } = await orderWithProof();
	const { id, customer } = await ask(owner, card, { file_ids: [proof.id], hold: true });

	const page = await customer.open();
	assert.match(page.text, /Please approve Repair for 900 proof.pdf/);
	assert.equal(page.headers.get("refresh"), null);
	assert.deepEqual(await standing(), ["asked", "Waiting for the customer"]);

	const hears = await an.listen({ card_id: card.id });
	const answer = { ...approval(id), message: "Fine, @an\r\nGo ahead" };
	const replies = await Promise.all([customer.answer(answer), customer.answer(answer)]);
	assert.deepEqual(
		replies.map(({ status }) => status),
		[303, 303],
	);
	assert.match((await customer.open()).text, /Repair for 900 proof.pdf Approved by Cara Customer/);
	assert.deepEqual(await standing(), ["approved", null]);

	const [comment, ...others] = await an.list(`/cards/${card.id}/comments`);
	assert.deepEqual(
		[comment.author_id, comment.customer, comment.body, comment.mentions, others],
		[null, { name: "Cara Customer", outcome: "approved" }, "Fine, @an\nGo ahead", [], []],
	);
	for (const person of [owner, an]) {
		const notices = (await person.list("/notices")).filter(({ kind }) => kind === "customer");
		assert.deepEqual(
			notices.map(({ text }) => text),
			["The customer approved order #1"],
		);

		const address = `/cards/${card.id}/comments/${comment.id}`;
		await person.refused("403 no_access not_yours", `PATCH ${address}`, { body: "Other" });
		await person.refused("403 no_access not_yours", `DELETE ${address}`);
	}

	const [asked] = (await owner.call(`GET /cards/${card.id}/customer`)).questions;
	assert.deepEqual([asked.text, asked.files[0].id], ["Repair for 900", proof.id]);
	const membersView = [await an.call(`GET /cards/${card.id}/customer`), await hears.drain()];
	assert.equal(membersView[0].questions[0].answer.outcome, "approved");
	assert.doesNotMatch(JSON.stringify(membersView), /Repair for/);
});

test("a question is answered once, and a bad or late answer keeps what was typed", async () => {
	const { owner, card, standing } = await orderWithProof();
	const { id, customer } = await ask(owner, card, { hold: true });
	const changes = { question: id, outcome: "changes", name: "Cara", message: "Too dear" };

	const nameless = await customer.answer({ ...changes, name: " " });
	assert.equal(nameless.status, 400);
	assert.match(nameless.text, /Give your name.*Too dear/);
	assert.match((await customer.answer({ ...changes, message: "" })).text, /Say what should change/);

	await customer.answer(changes);
	const late = await customer.answer({ ...approval(id), message: "Or go on" });
	assert.equal(late.status, 409);
	assert.match(late.text, /was not sent.*Or go on.*Changes asked for by Cara/);
	assert.deepEqual(await standing(), ["changes", "Waiting for the customer"]);
	await owner.refused("409 stale question_closed", `DELETE /cards/${card.id}/approvals/${id}`);

	const second = await ask(owner, card, { text: "Repair for 700", hold: true });
	await customer.answer(approval(second.id));
	assert.deepEqual(await standing(), ["approved", null]);
});

test("an answer to a replaced, withdrawn or revoked question counts for nothing", async () => {
	const { owner, card, standing } = await orderWithProof();
	const first = await ask(owner, card, { hold: true });
	const second = await ask(owner, card, { text: "Repair for 1,200", hold: true });
	await ask(owner, card, { id: second.id, text: "A retry" });

	const stale = await first.customer.answer(approval(first.id));
	assert.equal(stale.status, 409);
	assert.match(stale.text, /Repair for 1,200/);
	assert.doesNotMatch(stale.html, / checked/);

	await owner.call(`DELETE /cards/${card.id}/approvals/${second.id}`);
	assert.equal((await first.customer.answer(approval(second.id))).status, 409);
	assert.deepEqual(await standing(), [null, null]);

	const third = await ask(owner, card);
	await owner.call(`DELETE /cards/${card.id}/customer-link`);
	assert.equal((await third.customer.answer(approval(third.id))).status, 404);
	assert.deepEqual(await standing(), [null, null]);
});

test("a new version of the file needs a new question, and another hold outlasts the answer", async () => {
	const { owner, an, card, proof, upload, standing } = await orderWithProof();
	await an.call(`POST /cards/${card.id}/hold`, { reason: "Waiting for material" });
	const first = await ask(owner, card, { file_ids: [proof.id], hold: true });
	await first.customer.answer(approval(first.id));

	await upload("photo.jpg");
	assert.deepEqual(await standing(), ["approved", "Waiting for material"]);
	const newer = await upload("Proof.pdf");
	assert.equal((await standing())[0], "outdated");
	assert.equal((await first.customer.open(`/files/${newer.id}`)).status, 404);

	const second = await ask(owner, card, { file_ids: [newer.id] });
	await an.call(`DELETE /attachments/${newer.id}`);
	assert.equal((await second.customer.answer(approval(second.id))).status, 409);
	assert.equal((await standing())[0], null);
});
