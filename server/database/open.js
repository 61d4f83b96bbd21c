import { createDatabase } from "./database.js";
import { migrate } from "./migrate.js";

/** Connects to DATABASE_URL, or starts the embedded PostgreSQL, and brings the schema up to date. */
export async function openDatabase(settings, { now, log, onEvents }) {
	const driver = settings.DATABASE_URL
		? await (await import("./postgres.js")).connect(settings.DATABASE_URL, log)
		: await (await import("./embedded.js")).start(settings.DATA_DIR, log);
	try {
		await driver.withScripts(migrate);
	} catch (error) {
		await driver.close();
		throw error;
	}
	return createDatabase(driver, { now, onEvents });
}
