import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { start } from "../../database/embedded.js";
import { client, PASSWORD } from "./client.js";
import { emptyInstallation, onCluster } from "./databases.js";

export const fixture = (name) => fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));

/** An installation with the database that `release` wrote, and `furtherSql` run on it. */
export async function releasedInstallation(release, furtherSql = "") {
	const installation = await emptyInstallation();
	const { DATABASE_URL, DATA_DIR } = installation.environment;
	const script = `${await readFile(fixture(`${release}/database.sql`), "utf8")}; ${furtherSql}`;

	if (DATABASE_URL) {
		await onCluster(script, DATABASE_URL);
	} else {
		const driver = await start(DATA_DIR, console);
		await driver.withScripts((runScript) => runScript(script)).finally(() => driver.close());
	}
	return installation;
}

/** One of a fixture's people: "owner", "an" or "bao". */
export async function signIn(server, name) {
	const input = { email: `${name}@example.com`, password: PASSWORD };
	const { token, user } = await client(server).call("POST /auth/login", input);
	return { ...client(server, token), id: user.id };
}
