import { catchUp } from "../cards/catch-up.js";
import { createDatabase } from "./database.js";
import { migrate } from "./migrate.js";
import { sql } from "./sql.js";

/** Connects to DATABASE_URL, or starts the embedded PostgreSQL, and brings the schema up to date. */
export async function openDatabase(settings, { now, log, onEvents, mayStartEmpty }) {
	const driver = settings.DATABASE_URL
		? await (await import("./postgres.js")).connect(settings.DATABASE_URL, log)
		: await (await import("./embedded.js")).start(settings.DATA_DIR, log, { mayStartEmpty });
	const database = createDatabase(driver, { now, onEvents });
	try {
		await driver.withScripts(migrate);
		await catchUpAfterUpgrade(database.operator);
	} catch (error) {
		await driver.close();
		throw error;
	}
	return database;
}

// New routines clear the mark. It is set last, so that a start that is cut short does this again.
async function catchUpAfterUpgrade(db) {
	const workshopIds = await db.value(sql`
		select case when not exists (select from server_settings where name = 'caught_up')
			then to_json(array(select id from workshops)) end`);
	if (!workshopIds) return;

	for (const id of workshopIds) await catchUp(db, id);
	await db.json(
		sql`insert into server_settings values ('caught_up', 'yes') on conflict do nothing`,
	);
}
