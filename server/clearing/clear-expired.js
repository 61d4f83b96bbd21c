import { forgetLongDeletedWorkshops } from "../backups/deletion.js";
import { sql } from "../database/sql.js";
import { clearLeftovers } from "../spool.js";

/** The job that destroys what has had its time, unless the clock has just made a leap. */
export async function clearExpired(services) {
	const { database, files, archives, spoolDir } = services;
	if (!(await database.job.value(sql`select to_json(app.believe_clock())`))) return;

	await database.job.json(sql`select app.clear_expired()`);
	while (await database.job.value(sql`select app.prune_read_notices()`));

	await clearLeftovers(spoolDir);
	for (const store of new Set([files, archives])) await store.clearUnfinished();
	await forgetLongDeletedWorkshops(services);
}
