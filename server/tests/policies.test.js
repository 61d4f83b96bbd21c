import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { backUpDueWorkshops } from "../backups/schedule.js";
import { openBusyShop } from "./support/busy-shop.js";
import { startTestServer } from "./support/server.js";

const CARD_TABLES = [
	"cards",
	"card_texts",
	"stage_deadlines",
	"stage_moves",
	"comments",
	"attachments",
	"time_logs",
];

let server, mine, theirs, workshopTables;
before(async () => {
	server = await startTestServer();
	[mine, theirs] = [await openBusyShop(server), await openBusyShop(server)];
	await backUpDueWorkshops(server.services);
	workshopTables = await server.sql(
		`select json_agg(table_name) from information_schema.columns
		where table_schema = 'public' and column_name = 'workshop_id'
			and table_name not in ('closed_workshops', 'deleted_workshops', 'storage_use')`,
	);
});
after(() => server.close());

/** Raw SQL under the role and identity that this person's requests get. */
const as = (person, text, ...values) =>
	server.services.database.asUser(person?.id).value({ text, values });
const countOf = (person, table, shop) =>
	as(person, `select count(*) from ${table} where workshop_id = $1`, shop.id);

test("every table has row security, and requests run under a role that cannot bypass it", async () => {
	assert.equal(
		await server.sql(
			"select json_agg(tablename) from pg_tables where schemaname = 'public' and not rowsecurity",
		),
		null,
	);
	assert.deepEqual(
		await as(
			mine.owner,
			`select json_build_array(rolsuper, rolbypassrls,
			(select count(*) from pg_class where relowner = r.oid), has_schema_privilege('public', 'create'))
			from pg_roles r where rolname = current_user`,
		),
		[false, false, 0, false],
	);
	assert.equal(
		await server.sql(`select json_agg(proname) from pg_proc where prosecdef
			and pronamespace::regnamespace::text in ('app', 'request') and proconfig is null`),
		null,
	);
});

test("another workshop's rows cannot be read in any table, nor any row without a user", async () => {
	for (const table of workshopTables) {
		assert.ok((await countOf(theirs.admin, table, theirs)) > 0, `${table} has nothing to hide`);
		assert.equal(await countOf(mine.owner, table, theirs), 0, table);
		assert.equal(await countOf(null, table, theirs), 0, table);
	}
	assert.deepEqual(await as(mine.an, "select json_agg(id) from workshops"), [mine.id]);
	assert.equal(await as(mine.an, "select count(*) from users"), 4);
	for (const table of ["credentials", "sessions"]) {
		assert.deepEqual(await as(mine.owner, `select json_agg(distinct user_id) from ${table}`), [
			mine.owner.id,
		]);
	}
	await assert.rejects(as(mine.owner, "select count(*) from server_settings"), /permission denied/);
});

test("a hidden stage's card cannot be read, nor anything on it", async () => {
	for (const table of CARD_TABLES) {
		assert.ok((await countOf(mine.an, table, mine)) > 0, table);
		assert.equal(await countOf(mine.bao, table, mine), 0, table);
	}
});

test("private messages are readable by their two people alone, and the owner is not one", async () => {
	for (const table of ["direct_threads", "direct_messages"]) {
		assert.deepEqual(
			[await countOf(mine.an, table, mine), await countOf(mine.owner, table, mine)],
			[1, 0],
		);
	}
});

test("no workshop row can be written directly, the plan least of all", async () => {
	for (const table of workshopTables) {
		for (const statement of [
			`delete from ${table}`,
			`update ${table} set workshop_id = workshop_id`,
			`insert into ${table} select * from ${table}`,
		]) {
			await assert.rejects(as(mine.owner, statement), /permission denied/, statement);
		}
	}
	await assert.rejects(as(mine.owner, "update workshops set max_boards = 99"), /permission denied/);
	await assert.rejects(
		as(mine.owner, "select app.add_months($1, 'pro_6m', 6, 'r')", mine.id),
		/permission denied/,
	);
	await assert.rejects(
		as(mine.owner, "insert into sessions values ('h', $1, 'session', 'infinity')", mine.an.id),
		/row-level security/,
	);
	await as(mine.owner, "update notices set read = true");
	assert.ok((await mine.admin.call("GET /notices")).unread > 0);
});

test("the routines that write refuse a hidden card and another workshop's", async () => {
	for (const intruder of [mine.bao, theirs.owner, null]) {
		for (const call of [
			'app.change_card($1, \'{"version": 1, "title": "X"}\')',
			"app.move_card($1, gen_random_uuid(), gen_random_uuid(), null)",
			"app.post_comment($1, gen_random_uuid(), 'X', '{}', null)",
			"app.log_time($1, gen_random_uuid(), gen_random_uuid(), 1, null)",
			"app.start_timer($1)",
			"app.attach($1, '{}')",
			"app.cancel_card($1)",
		]) {
			await assert.rejects(
				as(intruder, `select ${call}`, mine.card.id),
				/No access to this order/,
				call,
			);
		}
	}
});

test("the readers of a card's events are exactly those whom the policy shows it to", async () => {
	const people = [mine.owner, mine.admin, mine.an, mine.bao, theirs.owner];
	for (const stage of mine.board.stages) {
		for (const holder of [null, mine.an.id, mine.bao.id]) {
			const card = await mine.owner.edit(await mine.addCard({ stage_id: stage.id }), {
				holder_id: holder,
			});
			const shown = await Promise.all(
				people.map((person) =>
					as(person, "select to_json(request.user_id()) from cards where id = $1", card.id),
				),
			);
			assert.deepEqual(card.reader_ids.sort(), shown.filter(Boolean).sort());
		}
	}
});
