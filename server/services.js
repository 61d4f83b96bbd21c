import { mkdir } from "node:fs/promises";
import path from "node:path";
import pino from "pino";
import { openDatabase } from "./database/open.js";
import { sql } from "./database/sql.js";
import { OperatorError } from "./errors.js";
import { createLive } from "./live/live.js";
import { openStorage } from "./storage.js";
import { randomToken } from "./tokens.js";

// A database error can quote the row that it is about, so only its kind and place are logged.
const describeError = ({ message, code, stack, cause }) => ({
	message,
	code,
	stack,
	cause: cause && describeError(cause),
});

const makeFolder = (folder, setting) =>
	mkdir(folder, { recursive: true, mode: 0o700 }).catch((error) => {
		throw new OperatorError(`Bad setting ${setting}: ${error.message}`);
	});

/** What routes, jobs and commands work with. `now` is the clock, which tests pass in. */
export async function openServices(settings, { now = Date.now, logTo } = {}) {
	const log = pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, logTo);
	const spoolDir = path.join(settings.DATA_DIR, "spool");
	await makeFolder(spoolDir, "DATA_DIR");

	if (settings.BACKUP_DIR) await makeFolder(settings.BACKUP_DIR, "BACKUP_DIR");

	const storage = await openStorage(settings);
	const live = createLive();
	const database = await openDatabase(settings, { now, log, onEvents: live.send });
	database.shareEvents?.(live);

	// Kept in the database, so that every server signs and checks file links alike.
	const signingSecret = await database.operator.value(sql`
		insert into server_settings values ('signing_secret', ${randomToken()})
		on conflict (name) do update set value = server_settings.value returning to_json(value)`);

	return {
		settings,
		now,
		log,
		spoolDir,
		database,
		live,
		signingSecret,
		...storage,
		async close() {
			await live.close();
			await database.close();
		},
	};
}
