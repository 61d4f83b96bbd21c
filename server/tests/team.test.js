import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { DEFAULT_CALENDAR } from "../../rules/calendar.js";
import { DAY } from "../../rules/time.js";
import { client, fileForm, signUp } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";

const server = useServer();

test("an invite is for one address, works once, lasts 7 days and carries role and stages", async () => {
	server.setTime("2026-03-01T00:00:00Z");
	const { weld, invite, plan } = await openShop(server, { pro: true });
	const [bao, other] = [
		await signUp(server, "Bảo", "bao@example.com"),
		await signUp(server, "Other"),
	];
	const accept = ({ token }) => `POST /invites/${token}/accept`;

	const replaced = await invite("bao@example.com");
	const lapsed = await invite(" BAO@Example.com ");
	assert.equal(lapsed.url, `${server.url}/app/invite/${lapsed.token}`);
	assert.equal((await plan()).seats.invited, 1);
	await bao.refused("404 not_found invite_unknown", accept(replaced), {});
	server.advance(7 * DAY);
	await bao.refused("409 conflict invite_expired", accept(lapsed), {});
	assert.equal((await plan()).seats.invited, 0);

	const current = await invite("bao@example.com", { stages: [weld] });
	server.advance(7 * DAY - 1);
	assert.equal(
		(await client(server).call(`GET /invites/${current.token}`)).workshop_name,
		"Test Works",
	);
	await other.refused("403 no_access invite_wrong_address", accept(current), {});
	const { role, stage_ids, handle } = await bao.call(accept(current), {});
	assert.deepEqual(
		{ role, stage_ids, handle },
		{ role: "member", stage_ids: [weld.id], handle: "bao" },
	);
	await bao.refused("409 conflict invite_used", accept(current), {});
});

test("an invite cannot name a member, another workshop's stage or the owner's role, and can be revoked", async () => {
	const [{ owner, path, invite }, other] = [await openShop(server), await openShop(server)];
	const send = `POST ${path}/invites`;
	await owner.refused("409 conflict already_member", send, { email: owner.email });
	await owner.refused("400 invalid unknown_stage", send, {
		email: "a@example.com",
		stage_ids: [other.cut.id],
	});
	await owner.refused("400 invalid bad_value", send, { email: "a@example.com", role: "owner" });
	const { id } = await invite("a@example.com");
	await owner.call(`DELETE ${path}/invites/${id}`);
	assert.deepEqual(await owner.list(`${path}/invites`), []);
});

test("handles come from names and are unique in a workshop", async () => {
	const { path, hire } = await openShop(server, { pro: true });
	const people = [];
	for (const name of ["Đức Lê", "An", "Ân Vũ", "Иван"]) people.push(await hire(name));
	assert.deepEqual(
		people.map(({ membership }) => membership.handle),
		["duc", "an", "an2", "иван"],
	);
	await people[0].refused("409 conflict handle_taken", `PUT ${path}/handle`, { handle: "AN" });
	assert.equal((await people[0].call(`PUT ${path}/handle`, { handle: "@Lê" })).handle, "le");
});

test("removal ends access and the connection, frees the seat, stops the timer and hands the cards on", async () => {
	const { owner, id, path, cut, addCard, hire, invite, plan } = await openShop(server);
	const [an, bao] = [await hire("An", { stages: [cut] }), await hire("Bảo")];
	const card = await addCard({
		schedule: [{ stage_id: cut.id, holder_id: an.id, due_at: "2020-01-01T00:00:00Z" }],
	});
	await an.call(`POST /cards/${card.id}/timer`, {});
	const dropped = (await an.listen({ workshop_id: id })).next("disconnect");

	await owner.call(`DELETE /members/${an.membership.id}?reassign_to=${bao.id}`);
	assert.equal(await dropped, "io server disconnect");
	await an.refused("403 no_access card_hidden", `GET /cards/${card.id}`);
	assert.deepEqual(
		(await an.list("/notices")).map(({ text }) => text),
		["You were removed from Test Works"],
	);
	assert.equal((await plan()).seats.used, 2);
	assert.equal((await bao.call(`GET /cards/${card.id}`)).holder_id, bao.id);
	assert.deepEqual(
		(await owner.list(`/cards/${card.id}/time-logs`)).map(({ user_id, minutes }) => [
			user_id,
			minutes,
		]),
		[[an.id, 1]],
	);
	assert.equal(
		(await owner.call(`GET ${path}`)).people.find(({ user_id }) => user_id === an.id).display_name,
		"An",
	);

	const back = await an.call(`POST /invites/${(await invite(an.email)).token}/accept`, {});
	assert.deepEqual([back.id, back.stage_ids], [an.membership.id, []]);
});

test("the owner stays until they hand over; others can leave", async () => {
	const { owner, path, hire } = await openShop(server);
	const [admin, an] = [await hire("Ada", { role: "admin" }), await hire("An")];
	const [own] = await owner.list(`${path}/members`);
	await admin.refused("403 no_access owner_stays", `DELETE /members/${own.id}`);
	await admin.refused("403 no_access owner_stays", `PATCH /members/${own.id}`, { role: "member" });
	await owner.refused("403 no_access owner_stays", `DELETE /members/${own.id}`);
	await an.refused("403 no_access admins_only", `PATCH /members/${an.membership.id}`, {
		role: "admin",
	});

	await owner.call(`POST ${path}/owner`, { user_id: admin.id });
	await an.call(`DELETE /members/${an.membership.id}`);
	assert.deepEqual(
		(await owner.list(`${path}/members`)).map(({ user_id, role }) => [user_id, role]),
		[
			[admin.id, "owner"],
			[owner.id, "admin"],
		],
	);
});

test("the owner deletes a workshop by typing its name, and nothing of it stays", async () => {
	const { owner, id, path, cut, addCard } = await openShop(server);
	const card = await addCard({ schedule: [{ stage_id: cut.id, due_at: "2020-01-01T00:00:00Z" }] });
	await owner.call(`POST /cards/${card.id}/attachments`, fileForm("a.txt", "a"));
	await owner.refused("400 invalid name_mismatch", `DELETE ${path}`, { name: "Other" });
	await owner.call(`DELETE ${path}`, { name: "test works" });

	const tables = await server.sql(
		"select json_agg(table_name) from information_schema.columns where table_schema = 'public' and column_name = 'workshop_id' and table_name <> 'deleted_workshops'",
	);
	for (const table of tables)
		assert.equal(
			await server.sql(`select count(*) from ${table} where workshop_id = $1`, id),
			0,
			table,
		);
	assert.ok(!(await readdir(server.services.files.locate("workshops"))).includes(id));
});

test("a calendar starts as Monday to Friday, is changed by admins, and outlasts other changes", async () => {
	const { owner, path } = await openShop(server);
	assert.deepEqual((await owner.call(`GET ${path}`)).calendar, DEFAULT_CALENDAR);

	const calendar = { days: [2, 6], opens: "07:30", closes: "15:00", closed_days: ["2027-03-10"] };
	await owner.call(`PATCH ${path}`, { calendar });
	await owner.refused("400 invalid closes_too_early", `PATCH ${path}`, {
		calendar: { ...calendar, closes: "07:00" },
	});

	assert.deepEqual((await owner.call(`PATCH ${path}`, { name: "Renamed" })).calendar, calendar);
});
