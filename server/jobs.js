import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { Cron } from "croner";
import { DAY } from "../rules/time.js";
import { backUpDueWorkshops } from "./backups/schedule.js";
import { sql } from "./database/sql.js";
import { sendDueReminders } from "./notices/reminders.js";

// Each is safe to run on several servers at once, and none waits for another.
const JOBS = { reminders: sendDueReminders, backups: backUpDueWorkshops, clearing: clearExpired };

/** Runs every job now, and then every five minutes by the clock. */
export function startJobs(services) {
	const running = new Map();

	function run(name) {
		if (!running.has(name)) {
			const work = JOBS[name](services)
				.catch((error) => services.log.error({ err: error }, `The ${name} job failed`))
				.finally(() => running.delete(name));
			running.set(name, work);
		}
		return running.get(name);
	}

	const runAll = () => Promise.all(Object.keys(JOBS).map(run));
	const idle = () => Promise.all(running.values());
	const schedule = new Cron("*/5 * * * *", runAll);
	runAll();

	return {
		idle,
		nextRun: () => schedule.nextRun(),
		stop() {
			schedule.stop();
			return idle();
		},
	};
}

export async function clearExpired({ database, spoolDir }) {
	await database.operator.json(sql`
		with ended as (delete from sessions where expires_at <= request.now()),
			forgotten as (delete from password_attempts where resets_at <= request.now())
		select app.purge_deleted_fields()`);

	// What a killed server left of an upload or a backup.
	for (const name of await readdir(spoolDir)) {
		const leftover = path.join(spoolDir, name);
		const age = await stat(leftover).then(
			({ mtimeMs }) => Date.now() - mtimeMs,
			() => 0,
		);
		if (age > DAY) await rm(leftover, { recursive: true, force: true });
	}
}
