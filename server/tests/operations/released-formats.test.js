// What earlier releases stored has to open for good. Mend the server, and never a fixture.
import assert from "node:assert/strict";
import { cp, readFile, writeFile } from "node:fs/promises";
import { test } from "node:test";
import { start } from "../../database/embedded.js";
import { migrate } from "../../database/migrate.js";
import { connect } from "../../database/postgres.js";
import { client } from "../support/client.js";
import { customerAt } from "../support/customers.js";
import { emptyInstallation } from "../support/databases.js";
import { runCommand } from "../support/process.js";
import { fixture, releasedInstallation, signIn } from "../support/releases.js";
import { startTestServer } from "../support/server.js";

async function serve(t, options) {
	const server = await startTestServer(options);
	t.after(() => server.close());
	server.setTime("2027-01-05T09:00:00Z");
	return server;
}

/** Reads the shop back that every release's fixtures hold, works on in it, and gives its file. */
async function assertFirstShop(server) {
	const [owner, an, bao] = await Promise.all(
		["owner", "an", "bao"].map((name) => signIn(server, name)),
	);
	const [shop] = await owner.list("/workshops");
	const path = `/workshops/${shop.id}`;
	assert.deepEqual([shop.name, shop.time_zone], ["Test Works", "Europe/Berlin"]);
	const { plan, ends_at: endsAt, seats } = await owner.call(`GET ${path}/plan`);
	assert.deepEqual(
		[plan, endsAt, seats],
		["pro", "2028-04-04T09:00:00.000Z", { used: 4, invited: 1, max: 20 }],
	);

	const [{ id: boardId }] = await owner.list(`${path}/boards`);
	const { stages, fields, cards } = await owner.call(`GET /boards/${boardId}`);
	const stageOf = (thing) => stages.find(({ id }) => id === thing.stage_id).name;
	cards.sort((a, b) => a.number - b.number);
	assert.deepEqual(
		cards.map((card) => [card.number, card.title, stageOf(card), card.due_at]),
		[
			[1, "Classified gate\n\u2028\\", "Cut", "2020-01-01T00:00:00.000Z"],
			[2, "Railing", "Paint", null],
		],
	);
	const titles = (list) => list.map(({ title }) => title);
	assert.deepEqual(titles(await owner.list(`/boards/${boardId}/finished`)), ["Bracket"]);
	assert.deepEqual(titles(await owner.list(`${path}/search?q=muller`)), ["Railing"]);
	assert.deepEqual(titles((await bao.call(`GET /boards/${boardId}`)).cards), ["Railing"]);

	const history = await owner.list(`/cards/${cards[1].id}/history`);
	const { moves } = await owner.call(`GET /cards/${cards[1].id}`);
	assert.ok(moves.length > 1);
	assert.deepEqual(
		history.map(({ kind, at, details }) => [kind, at, details.to_stage_id]).reverse(),
		moves.map(({ kind, at, to_stage_id: stageId }) => [kind, at, stageId]),
	);

	const gate = `/cards/${cards[0].id}`;
	const bodies = (list) => list.map(({ body }) => body);
	assert.equal((await an.call(`GET ${gate}`)).values[fields[0].id], 2.5);
	assert.deepEqual(bodies(await an.list(`${gate}/comments`)), ["Classified remark for @ada"]);
	assert.deepEqual(
		(await an.list(`${gate}/time-logs`)).map((entry) => [stageOf(entry), entry.minutes]),
		[["Cut", 30]],
	);
	const [thread] = await an.list(`${path}/threads`);
	assert.deepEqual(bodies(await an.list(`/threads/${thread.id}/messages`)), ["Private word"]);
	const [file] = await an.list(`${gate}/attachments`);
	assert.equal(file.filename, "Classified 図.pdf");

	await an.comment(cards[0], "Still here");
	assert.equal((await an.list(`${gate}/comments`))[0].body, "Still here");
	assert.equal((await owner.call(`POST /boards/${boardId}/cards`, { title: "Next" })).number, 4);
	return file;
}

/** What 1.1.0 added to the same shop. */
async function assertPromiseAndLinks(server) {
	const links = JSON.parse(await readFile(fixture("1.1.0/links.json")));
	const owner = await signIn(server, "owner");
	const [shop] = await owner.list("/workshops");

	const [found] = await owner.list(`/workshops/${shop.id}/search?q=J-0042`);
	const bracket = await owner.call(`GET /cards/${found.id}`);
	assert.deepEqual(
		[bracket.title, bracket.promised_at, bracket.rush, bracket.skipped_stage_ids.length],
		["Bracket", "2027-01-08T16:00:00.000Z", true, 1],
	);

	assert.match((await customerAt(server.url + links.customer).open()).text, /Classified price/);
	assert.match(JSON.stringify(await client(server, links.display).call("GET /display")), /Railing/);
	const an = await signIn(server, "an");
	const { token } = await client(server, links.station).call("POST /station/sign-in", {
		user_id: an.id,
		pin: links.pin,
	});
	assert.equal((await client(server, token).list("/workshops"))[0].id, shop.id);
}

const RELEASES = {
	"1.0.0": { archives: ["backup.tar.gz"] },
	"1.1.0": {
		archives: ["backup.tar.gz", "scheduled/backups/backup.tar.gz"],
		assertMore: assertPromiseAndLinks,
	},
};

for (const [release, { archives, assertMore }] of Object.entries(RELEASES)) {
	test(`a database of ${release} opens`, async (t) => {
		const installation = await releasedInstallation(release);
		// A dump has no files, which the weekly backup would report.
		const server = await serve(t, { installation, environment: { LOG_LEVEL: "silent" } });
		await assertFirstShop(server);
		await assertMore?.(server);
	});

	for (const archive of archives) {
		test(`${archive} of ${release} restores, with its files`, async (t) => {
			const installation = await emptyInstallation();
			const { stdout, stderr } = await runCommand(
				installation.environment,
				"restore",
				fixture(`${release}/${archive}`),
			);
			assert.equal(stdout, "Restored Test Works as it was at 2027-01-04T09:00:00.000Z.", stderr);

			const server = await serve(t, { installation });
			const { url } = await assertFirstShop(server);
			assert.equal(await (await fetch(url)).text(), "drawing \0 bytes");
			await assertMore?.(server);
		});
	}
}

test("an ordinary migration runs on a database of 1.0.0", async (t) => {
	const { environment, remove } = await releasedInstallation("1.0.0");

	const migrations = `${environment.DATA_DIR}/migrations`;
	await cp(new URL("../../database/migrations", import.meta.url), migrations, { recursive: true });
	const tables = ["cards", "stage_moves", "time_logs", "notices", "stage_deadlines"];
	await writeFile(
		`${migrations}/999.do.later.sql`,
		`alter type move_kind add value 'later';
		update stage_deadlines set card_id = card_id;
		${tables.map((table) => `alter table ${table} add added text not null default '';`).join("")}
		alter table cards alter title type varchar(500);`,
	);

	const { DATABASE_URL, DATA_DIR } = environment;
	const driver = await (DATABASE_URL ? connect(DATABASE_URL, console) : start(DATA_DIR, console));
	t.after(() => driver.close().then(remove));
	const { rows } = await driver.withScripts(async (runScript) => {
		await migrate(runScript, `${migrations}/*.sql`);
		return runScript("select count(added)::int from cards where app.iso(created_at) > ''");
	});
	assert.deepEqual(rows, [{ count: 3 }]);
});

test("summaries are derived again when the routines have changed", async (t) => {
	const installation = await releasedInstallation(
		"1.0.0",
		"alter table public.cards disable trigger derive; update public.cards set summary = '{}'",
	);
	await assertFirstShop(await serve(t, { installation, environment: { LOG_LEVEL: "silent" } }));
});
