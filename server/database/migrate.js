import Postgrator from "postgrator";
import { fileURLToPath } from "node:url";
import { OperatorError } from "../errors.js";
import { installRoutines } from "./routines.js";

const MIGRATIONS = fileURLToPath(new URL("migrations/*.sql", import.meta.url)).replaceAll(
	"\\",
	"/",
);
const INSUFFICIENT_PRIVILEGE = "42501";

/** Runs in one transaction, under a lock, so that servers starting together migrate once. */
export async function migrate(runScript) {
	const postgrator = new Postgrator({
		driver: "pg",
		migrationPattern: MIGRATIONS,
		schemaTable: "public.schema_version",
		newline: "LF",
		execQuery: runScript,
	});

	await runScript("begin; select pg_advisory_xact_lock(0, 0)");
	try {
		if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
			throw new OperatorError("The database is from a newer release. Upgrade workshop-tracker.");
		}
		await postgrator.migrate();
		await installRoutines(runScript);
		await runScript("commit");
	} catch (error) {
		await runScript("rollback");
		if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
		throw new OperatorError(`The user in DATABASE_URL must own its database: ${error.message}`);
	}
}
