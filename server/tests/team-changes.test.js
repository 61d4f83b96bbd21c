import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../rules/time.js";
import { signUp } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

const idsOf = (stages) => stages.map(({ id }) => id).sort();
const change = (admin, person, input) =>
	admin.call(`PATCH /members/${person.membership.id}`, input);

test("one admin removes a stage while another adds one, and both changes stand", async () => {
	const { owner, cut, weld, paint, hire } = await openShop(server);
	const [ada, an] = [
		await hire("Ada", { role: "admin" }),
		await hire("An", { stages: [cut, weld] }),
	];

	await Promise.all([
		change(owner, an, { remove_stage_ids: [cut.id] }),
		change(ada, an, { add_stage_ids: [paint.id] }),
	]);

	assert.deepEqual((await change(owner, an, {})).stage_ids.sort(), idsOf([weld, paint]));
});

test("a deleted stage breaks neither an invite nor a change that names it", async () => {
	const { owner, board, cut, weld, paint, hire, invite } = await openShop(server);
	const [an, bao] = [await hire("An"), await signUp(server, "Bảo")];
	await invite(bao.email, { stages: [cut, weld] });
	await owner.editBoard(board, { stages: [cut, paint] });

	const renewed = await invite(bao.email, { stages: [cut, weld] });
	assert.deepEqual((await bao.call(`POST /invites/${renewed.token}/accept`, {})).stage_ids, [
		cut.id,
	]);
	assert.deepEqual((await change(owner, an, { stage_ids: [weld.id, paint.id] })).stage_ids, [
		paint.id,
	]);
});

test("whoever has all of a board's stages gets a new one, also by a pending invite", async () => {
	const { owner, path, board, cut, weld, paint, hire, invite } = await openShop(server, {
		pro: true,
	});
	const [an, bao] = [
		await hire("An", { stages: board.stages }),
		await hire("Bảo", { stages: [cut, weld] }),
	];
	await invite("later@example.com", { stages: board.stages });

	const { stages } = await owner.editBoard(board, {
		stages: [cut, weld, paint, { name: "Pack" }, { name: "Ship" }],
	});

	assert.deepEqual((await change(owner, an, {})).stage_ids.sort(), idsOf(stages));
	assert.deepEqual((await change(owner, bao, {})).stage_ids.sort(), idsOf([cut, weld]));
	assert.deepEqual((await owner.list(`${path}/invites`))[0].stage_ids.sort(), idsOf(stages));
});

test("an admin's pending invites end when they are removed or demoted, and others' stay", async () => {
	const { owner, path, hire, invite } = await openShop(server, { pro: true });
	const [ada, eve] = [await hire("Ada", { role: "admin" }), await hire("Eve", { role: "admin" })];
	const friend = await signUp(server, "Friend");

	const { token } = await ada.call(`POST ${path}/invites`, { email: friend.email, role: "admin" });
	await eve.call(`POST ${path}/invites`, { email: "eves@example.com" });
	await invite("olgas@example.com");

	await owner.call(`DELETE /members/${ada.membership.id}`);
	await change(owner, eve, { role: "member" });

	await friend.refused("404 not_found invite_unknown", `POST /invites/${token}/accept`, {});
	assert.deepEqual(
		(await owner.list(`${path}/invites`)).map(({ email }) => email),
		["olgas@example.com"],
	);
});

test("a demoted admin stops being the default assignee of stages that are not theirs", async () => {
	const { owner, board, cut, weld, paint, hire, addCard } = await openShop(server);
	const ada = await hire("Ada", { role: "admin" });
	await owner.editBoard(board, { stages: [{ ...cut, assignee_ids: [ada.id] }, weld, paint] });

	await change(owner, ada, { stage_ids: [] });
	assert.equal((await addCard()).holder_id, ada.id);

	await change(owner, ada, { role: "member" });
	assert.equal((await addCard()).holder_id, null);
});

test("a successor gets the held orders and the planned stages, with history and a notice", async () => {
	const { owner, cut, weld, hire, addCard } = await openShop(server);
	const [an, bao] = [await hire("An"), await hire("Bảo")];
	const plannedFor = (stage) => ({ schedule: [{ stage_id: stage.id, holder_id: an.id }] });
	const [held, coming] = [await addCard(plannedFor(cut)), await addCard(plannedFor(weld))];
	await addCard(plannedFor(cut));

	await owner.call(`DELETE /members/${an.membership.id}?reassign_to=${bao.id}`);

	const kindsOn = async (card) =>
		(await owner.list(`/cards/${card.id}/history`)).map(({ kind }) => kind);
	assert.ok((await kindsOn(held)).includes("holder"));
	assert.ok((await kindsOn(coming)).includes("planned_holder"));
	assert.deepEqual(
		(await bao.list("/notices")).map(({ text }) => text),
		["2 orders have come to you: #1, #3"],
	);

	await owner.move(coming, cut, weld);
	assert.equal((await bao.call(`GET /cards/${coming.id}`)).holder_id, bao.id);
});

test("someone who is hired again does not read the finished orders that they once held", async () => {
	const { owner, paint, hire, invite, addCard } = await openShop(server);
	const an = await hire("An");
	const card = await addCard({
		stage_id: paint.id,
		schedule: [{ stage_id: paint.id, holder_id: an.id }],
	});
	await an.move(card, paint, null);
	await an.call(`GET /cards/${card.id}`);

	await owner.call(`DELETE /members/${an.membership.id}`);
	await an.call(`POST /invites/${(await invite(an.email)).token}/accept`, {});

	await an.refused("403 no_access card_hidden", `GET /cards/${card.id}`);
});

test("a workshop whose plan has ended can be handed to a member", async () => {
	const { owner, path, hire } = await openShop(server);
	const an = await hire("An");

	server.advance(91 * DAY);
	const { people } = await owner.call(`POST ${path}/owner`, { user_id: an.id });

	assert.deepEqual(
		people.map(({ role }) => role),
		["admin", "owner"],
	);
});

test("the zones are listed with their country, cities and present offset", async () => {
	server.setTime("2027-07-01T00:00:00Z");
	const places = await (await signUp(server, "An")).list("/time-zones/places?language=vi");
	const zonesFor = (name) =>
		places
			.filter(({ country_names, cities }) => [...country_names, ...cities].includes(name))
			.map((place) => `${place.time_zone} ${place.utc_offset}`);

	assert.deepEqual(zonesFor("Hanoi"), ["Asia/Ho_Chi_Minh 420"]);
	assert.deepEqual(zonesFor("Vietnam"), zonesFor("Việt Nam"));
	assert.ok(zonesFor("Germany").includes("Europe/Berlin 120"));
});
