import { EventEmitter } from "node:events";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import pino from "pino";
import { releaseLeases } from "./backups/lease.js";
import { openDatabase } from "./database/open.js";
import { sql } from "./database/sql.js";
import { OperatorError } from "./errors.js";
import { createLive } from "./live/live.js";
import { openStorage } from "./storage/open.js";
import { createRoomKeeper } from "./storage/room.js";
import { randomToken } from "./tokens.js";

// A database error can quote the row that it is about, so only its kind and place are logged.
const describeError = ({ message, code, stack, cause }) => ({
	message,
	code,
	stack,
	cause: cause && describeError(cause),
});

/** What routes, jobs and commands work with. `now` is the clock, which tests pass in. */
export async function openServices(settings, { now = Date.now, logTo, mayStartEmpty } = {}) {
	const log = pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, logTo);
	const spoolDir = path.join(settings.DATA_DIR, "spool");
	await mkdir(spoolDir, { recursive: true, mode: 0o700 }).catch((error) => {
		throw new OperatorError(`Bad setting DATA_DIR: ${error.message}`);
	});

	const live = createLive();
	// The live events of this server's own transactions, once they have committed.
	const committed = new EventEmitter().on("events", live.send);
	const onEvents = (events) => committed.emit("events", events);
	const database = await openDatabase(settings, { now, log, onEvents, mayStartEmpty });
	database.shareEvents?.(live);

	async function close() {
		await live.close();
		await database.close();
	}

	try {
		if (database.embedded) await releaseLeases(database);
		return {
			settings,
			now,
			log,
			spoolDir,
			database,
			live,
			committed,
			signingSecret: await readSigningSecret(database),
			...(await openStorage(settings, database, log)),
			withRoom: createRoomKeeper(settings, database),
			close,
		};
	} catch (error) {
		await close();
		throw error;
	}
}

// Kept in the database, so that every server signs and checks file links alike.
const readSigningSecret = (database) =>
	database.operator.value(sql`
		insert into server_settings values ('signing_secret', ${randomToken()})
		on conflict (name) do update set value = server_settings.value returning to_json(value)`);
