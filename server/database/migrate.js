import Postgrator from "postgrator";
import { fileURLToPath } from "node:url";
import { OperatorError } from "../errors.js";
import { DROP_ROUTINES, installRoutines } from "./routines.js";

const MIGRATIONS = fileURLToPath(new URL("migrations/*.sql", import.meta.url)).replaceAll(
	"\\",
	"/",
);
const INSUFFICIENT_PRIVILEGE = "42501";

/** Brings the tables up to date, all migrations or none, and then the routines. */
export async function migrate(runScript, migrationPattern = MIGRATIONS) {
	await inTurn(runScript, () => migrateTables(runScript, migrationPattern));
	// A transaction of their own, as a new value of an enum cannot be used before it is committed.
	await inTurn(runScript, () => installRoutines(runScript));
}

// The lock makes servers that start together do the work once.
async function inTurn(runScript, work) {
	await runScript("begin; select pg_advisory_xact_lock(0, 0)");
	try {
		await work();
		await runScript("commit");
	} catch (error) {
		await runScript("rollback");
		if (error.code !== INSUFFICIENT_PRIVILEGE) throw error;
		throw new OperatorError(`The user in DATABASE_URL must own its database: ${error.message}`);
	}
}

async function migrateTables(runScript, migrationPattern) {
	const postgrator = new Postgrator({
		driver: "pg",
		migrationPattern,
		schemaTable: "public.schema_version",
		newline: "LF",
		execQuery: runScript,
	});

	const installed = await postgrator.getDatabaseVersion();
	const newest = await postgrator.getMaxVersion();
	if (installed > newest) {
		throw new OperatorError("The database is from a newer release. Upgrade workshop-tracker.");
	}

	// A table cannot be altered while a routine uses its row type or a check on it is deferred.
	if (installed < newest) await runScript(`${DROP_ROUTINES}; set constraints all immediate`);
	await postgrator.migrate();
}
