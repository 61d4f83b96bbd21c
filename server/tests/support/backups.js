import path from "node:path";
import { COMMANDS } from "../../operator/commands.js";
import { startTestServer } from "./server.js";

/** A server for one test, which expects the errors that it provokes. */
export async function ownServer(t, { environment, ...options } = {}) {
	const server = await startTestServer({
		...options,
		environment: { LOG_LEVEL: "silent", ...environment },
	});
	t.after(() => server.close());
	return server;
}

export const scratch = (server, name) => path.join(server.services.settings.DATA_DIR, name);

/** The path of a new backup in storage. */
export const storedBackup = async (server, shop, options) =>
	(await COMMANDS.backup(server.services, { workshop: shop.id, ...options })).split(": ")[1];

/** The path of a new self-contained archive. */
export const writtenBackup = (server, shop) =>
	storedBackup(server, shop, { out: scratch(server, "out") });

export const restore = (server, archive, options) =>
	COMMANDS.restore(server.services, { archive, ...options });

/** Runs `interruption` once, when the operator's transactions have got as far as `isReached` says. */
export function interruptWhen(t, server, isReached, interruption) {
	const { operator } = server.services.database;
	const { transaction } = operator;
	const mock = t.mock.method(operator, "transaction", async (...parameters) => {
		const result = await transaction(...parameters);
		if (await isReached(result)) {
			mock.mock.restore();
			await interruption();
		}
		return result;
	});
}
