import { setTimeout } from "node:timers/promises";
import { sql } from "../database/sql.js";

const SECONDS_HELD = 15;
const RENEW_EVERY = 3_000;
const ASK_EVERY = 200;

/** Runs `work` once no other process holds `name`. A killed holder's lease soon runs out. */
export async function withLease({ database: { operator }, log }, name, work) {
	// A lease that reaches far ahead was taken under a wrong clock.
	const take = () =>
		operator.value(sql`
			insert into job_leases as lease
			values (${name}, now() + make_interval(secs => ${SECONDS_HELD}))
			on conflict (name) do update set held_until = excluded.held_until
			where lease.held_until not between now() and now() + interval '1 minute'
			returning to_json(true)`);

	const renew = () =>
		operator.json(sql`
			update job_leases set held_until = now() + make_interval(secs => ${SECONDS_HELD})
			where name = ${name}`);

	const warn = (error) => log.warn({ err: error }, `Could not update the lease on ${name}`);

	while (!(await take())) await setTimeout(ASK_EVERY);
	const renewing = setInterval(() => renew().catch(warn), RENEW_EVERY);
	try {
		return await work();
	} finally {
		clearInterval(renewing);
		await operator.json(sql`delete from job_leases where name = ${name}`).catch(warn);
	}
}

/** For the embedded database, whose one process knows that any earlier holder is dead. */
export const releaseLeases = (database) => database.operator.json(sql`delete from job_leases`);
