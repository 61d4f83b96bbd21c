import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";
import {
	CUSTOMER_LINK_AFTERLIFE,
	DELETED_FIELD_LIFETIME,
	INVITE_LIFETIME,
	LATE_WINDOW,
	LIMITS,
	PROMISE_CORRECTION_WINDOW,
	UNDO_WINDOW,
} from "../../rules/limits.js";
import { NOTICE_TEXTS } from "../../rules/notices.js";
import { PLAN_LIMITS, PRO_MONTHS, TRIAL_LENGTH } from "../../rules/plans.js";
import { FINAL_REMINDER_LEAD } from "../../rules/reminders.js";
import { CLOCK_TOLERANCE } from "../../rules/time.js";
import { hashToken } from "../tokens.js";

const SERVER = fileURLToPath(new URL("..", import.meta.url));

const interval = (millis) => ["interval", `${millis / 1000} seconds`];
const jsonb = (value) => ["jsonb", JSON.stringify(value)];

/** The numbers of rules/, as functions that the routines call. */
const CONSTANTS = {
	plan_limits: jsonb(PLAN_LIMITS),
	pro_months: jsonb(PRO_MONTHS),
	notice_texts: jsonb(NOTICE_TEXTS),
	trial_length: interval(TRIAL_LENGTH),
	invite_lifetime: interval(INVITE_LIFETIME),
	undo_window: interval(UNDO_WINDOW),
	promise_correction_window: interval(PROMISE_CORRECTION_WINDOW),
	late_window: interval(LATE_WINDOW),
	deleted_field_lifetime: interval(DELETED_FIELD_LIFETIME),
	final_reminder_lead: interval(FINAL_REMINDER_LEAD),
	clock_tolerance: interval(CLOCK_TOLERANCE),
	customer_link_afterlife: interval(CUSTOMER_LINK_AFTERLIFE),
	customer_files: ["int", String(LIMITS.customerFiles)],
	flagged_entry_minutes: ["int", String(LIMITS.flaggedEntryMinutes)],
};

export const DROP_ROUTINES = "drop schema if exists app cascade";

// A request may call only what its subject's grants.sql names.
const CLOSE_ROUTINES = "revoke execute on all functions in schema app from public;";

const FIX_SEARCH_PATHS = `do $$ declare routine regprocedure; begin
	for routine in select oid from pg_proc where pronamespace = 'app'::regnamespace and prosecdef loop
		execute format('alter function %s set search_path = public, pg_temp', routine);
	end loop;
end $$;`;

/**
 * The schema `app` holds no data: only the functions and triggers in each subject's sql/ folder.
 * It is made anew whenever they change, so they are edited in place and need no migration.
 */
export async function installRoutines(runScript) {
	const script = [
		...constantFunctions(),
		...(await readRoutines()),
		CLOSE_ROUTINES,
		FIX_SEARCH_PATHS,
	].join("\n");
	const checksum = hashToken(script);
	const { rows } = await runScript(
		"select obj_description(to_regnamespace('app'), 'pg_namespace') as checksum",
	);
	if (rows[0].checksum === checksum) return;

	await runScript(`
		${DROP_ROUTINES};
		delete from server_settings where name = 'caught_up';
		create schema app;
		grant usage on schema app to pg_database_owner;
		comment on schema app is '${checksum}';
		${script}`);
}

const constantFunctions = () =>
	Object.entries(CONSTANTS).map(
		([name, [type, value]]) =>
			`create function app.${name}() returns ${type} language sql immutable
			return ${pg.escapeLiteral(value)}::${type};`,
	);

async function readRoutines() {
	const files = (await readdir(SERVER, { recursive: true }))
		.filter((file) => path.basename(path.dirname(file)) === "sql")
		.sort()
		.sort((a, b) => turnOf(a) - turnOf(b));
	return Promise.all(files.map((file) => readFile(path.join(SERVER, file), "utf8")));
}

// SQL bodies are checked against the basics, and grants against everything.
function turnOf(file) {
	if (path.basename(file) === "grants.sql") return 2;
	return file.startsWith("database") ? 0 : 1;
}
