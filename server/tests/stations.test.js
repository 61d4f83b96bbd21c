import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MINUTE, toIso } from "../../rules/time.js";
import { client, PASSWORD } from "./support/client.js";
import { useServer } from "./support/server.js";
import { openShop } from "./support/shop.js";
import { addWorker, enrol, PIN, setOwnPin } from "./support/stations.js";

const server = useServer();
const SIGNED_OUT = "401 unauthenticated signed_out";

const tryPin = (station, person, pin) =>
	station.attempt("POST /station/sign-in", { user_id: person.id, pin });
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test("a worker takes a seat: invites count, a race has one winner, and a repeat adds nobody", async () => {
	const shop = await openShop(server);
	await shop.invite("someone@example.com");
	const inputs = Array.from({ length: 6 }, () => ({
		user_id: randomUUID(),
		display_name: "Tam",
		pin: PIN,
	}));
	const add = (input) => shop.owner.attempt(`POST ${shop.path}/workers`, input);

	const replies = await Promise.all(inputs.map(add));
	assert.deepEqual([countOf(replies, 200), countOf(replies, 402)], [1, 5]);

	const winner = replies.findIndex(({ status }) => status === 200);
	assert.deepEqual((await add(inputs[winner])).body, replies[winner].body);
	assert.deepEqual((await shop.plan()).seats, { used: 2, invited: 1, max: 3 });
});

test("a PIN is 4 to 8 digits, is stored hashed, and is worth nothing without its station", async () => {
	const [shop, other] = [await openShop(server), await openShop(server)];
	for (const pin of ["123", "123456789", "12a4"]) {
		await shop.owner.refused("400 invalid bad_pin", `POST ${shop.path}/workers`, {
			display_name: "Tam",
			pin,
		});
	}

	const tam = await addWorker(shop, "Tam");
	assert.match(
		await server.sql(
			"select to_json(pin_hash) from pins where membership_id = $1",
			tam.membership.id,
		),
		/^\$argon2id\$/,
	);

	for (const caller of [client(server), shop.owner, await enrol(server, other)]) {
		assert.equal((await tryPin(caller, tam, PIN)).status, 401);
	}
});

test("five wrong PINs lock one person out of all stations for 15 minutes, or until a reset", async () => {
	server.setTime("2030-01-01T00:00:00Z");
	const shop = await openShop(server);
	const [tam, lan] = [await addWorker(shop, "Tam"), await addWorker(shop, "Lan")];
	const [saw, booth] = [await enrol(server, shop), await enrol(server, shop)];

	const guesses = await Promise.all(Array.from({ length: 12 }, () => tryPin(saw, tam, "9999")));
	assert.deepEqual([countOf(guesses, 401), countOf(guesses, 423)], [4, 8]);
	assert.equal((await tryPin(booth, tam, PIN)).body.retry_at, toIso(server.now() + 15 * MINUTE));
	await saw.signIn(lan);

	server.advance(15 * MINUTE);
	for (let wrong = 0; wrong < 4; wrong++) await tryPin(saw, tam, "9999");
	const session = await saw.signIn(tam);

	for (let wrong = 0; wrong < 5; wrong++) await tryPin(saw, tam, "9999");
	await shop.owner.call(`PUT /members/${tam.membership.id}/pin`, { pin: "777777" });
	await saw.signIn(tam, "777777");
	await session.refused(SIGNED_OUT, "GET /me");
});

test("an admin sets a member's PIN, and never the owner's", async () => {
	const { owner, path, hire } = await openShop(server);
	const ada = await hire("Ada", { role: "admin" });
	const [own] = await owner.list(`${path}/members`);

	await ada.refused("403 no_access owner_only", `PUT /members/${own.id}/pin`, { pin: PIN });
});

test("sessions and connections end with the station, or with the worker's removal", async () => {
	const shop = await openShop(server);
	const [tam, lan] = [await addWorker(shop, "Tam"), await addWorker(shop, "Lan")];
	const station = await enrol(server, shop);
	const [asTam, asLan] = [await station.signIn(tam), await station.signIn(lan)];

	await shop.owner.call(`DELETE /members/${tam.membership.id}`);
	await asTam.refused(SIGNED_OUT, "GET /me");
	assert.deepEqual(
		(await station.call("GET /station")).people.map(({ user_id }) => user_id),
		[lan.id],
	);

	const dropped = (await asLan.listen({ workshop_id: shop.id })).next("disconnect");
	await shop.owner.call(`DELETE /stations/${station.id}`);
	await dropped;
	await asLan.refused(SIGNED_OUT, "GET /me");
});

test("an admin on a station sees every stage, and nothing private, for admins or of another workshop", async () => {
	const fields = [{ label: "Price", type: "text", admins_only: true }];
	const [shop, other] = [await openShop(server, { fields }), await openShop(server)];
	const [ada, an] = [await shop.hire("Ada", { role: "admin" }), await shop.hire("An")];
	await ada.call(
		`POST /invites/${(await other.invite(ada.email, { role: "admin" })).token}/accept`,
		{},
	);
	await setOwnPin(ada);

	const onStation = await (await enrol(server, shop)).signIn(ada);
	const hears = await onStation.listen({ workshop_id: shop.id });
	const forAda = ({ cut }) => [{ stage_id: cut.id, holder_id: ada.id }];

	const card = await shop.addCard({
		values: { [shop.board.fields[0].id]: "Secret price" },
		stage_id: shop.paint.id,
	});
	await shop.addCard({ schedule: forAda(shop) });
	await shop.owner.editBoard(shop.board, { name: "Renamed" });
	const foreign = await other.addCard({ title: "Secret order", schedule: forAda(other) });
	const thread = await an.call(`POST ${shop.path}/threads`, { user_id: ada.id });
	await an.call(`POST /threads/${thread.id}/messages`, { id: randomUUID(), body: "Secret word" });

	const events = await hears.drain();
	const seen = [events];
	for (const path of [
		"/me",
		"/notices",
		`/boards/${shop.board.id}`,
		`/cards/${card.id}`,
		`${shop.path}/threads`,
	]) {
		seen.push(await onStation.call(`GET ${path}`));
	}
	assert.doesNotMatch(JSON.stringify(seen), new RegExp(`Secret|Price|New message|${other.id}`));
	assert.deepEqual(
		new Set(events.map(({ name }) => name)),
		new Set(["card.created", "notice.new", "refresh"]),
	);

	await onStation.move(card, shop.paint, null);
	await onStation.refused("403 no_access card_hidden", `POST /cards/${foreign.id}/timer`, {});
	await onStation.refused("403 no_access workshop_hidden", `GET ${other.path}/plan`);
	assert.equal((await hears.socket.emitWithAck("join", { card_id: foreign.id })).ok, false);
});

test("a worker's account link ends with the rights of the admin who made it", async () => {
	const shop = await openShop(server);
	const [ada, tam] = [await shop.hire("Ada", { role: "admin" }), await addWorker(shop, "Tam", [])];
	const { token } = await ada.call(`POST /members/${tam.membership.id}/account-link`);

	await shop.owner.call(`PATCH /members/${ada.membership.id}`, { role: "member" });
	await client(server).refused("401 unauthenticated reset_link_expired", "POST /auth/claim", {
		token,
		email: "taken.over@example.com",
		password: PASSWORD,
	});
});

test("a worker is given an email and a password, and keeps their history and PIN", async () => {
	const shop = await openShop(server);
	const { owner, cut } = shop;
	const tam = await addWorker(shop, "Tma", [cut]);
	const member = `/members/${tam.membership.id}`;
	const [station, card] = [await enrol(server, shop), await shop.addCard()];

	await (await station.signIn(tam)).comment(card, "Cut to size");
	await owner.call(`PUT ${member}/name`, { display_name: "Tam" });
	await owner.refused("409 conflict station_only", `PATCH ${member}`, { role: "admin" });

	const { token } = await owner.call(`POST ${member}/account-link`);
	const account = { email: "tam@example.com", password: PASSWORD };
	const nobody = client(server);
	await nobody.refused("409 conflict email_taken", "POST /auth/claim", {
		...account,
		token,
		email: owner.email,
	});
	await nobody.call("POST /auth/claim", { ...account, token });
	await nobody.refused("401 unauthenticated reset_link_expired", "POST /auth/claim", {
		...account,
		token,
	});

	const { user } = await nobody.call("POST /auth/login", account);
	assert.deepEqual([user.id, user.display_name], [tam.id, "Tam"]);
	assert.equal((await owner.list(`/cards/${card.id}/comments`))[0].author_id, user.id);
	await station.signIn(tam);
	await owner.refused("409 conflict has_own_account", `POST ${member}/account-link`);
});
