import { after, before } from "node:test";
import { startServer } from "../../server.js";
import { readSettings } from "../../settings.js";
import { loadContract } from "./contract.js";
import { emptyInstallation } from "./databases.js";

/** A real server on a database of its own. Its clock runs until `setTime` stops it at an instant. */
export async function startTestServer({ environment, installation, logTo } = {}, server = {}) {
	const installed = installation ?? (await emptyInstallation());
	let stoppedAt = null;
	let running;

	Object.assign(server, {
		installation: installed,
		now: () => stoppedAt ?? Date.now(),
		setTime(instant) {
			stoppedAt = typeof instant === "string" ? Date.parse(instant) : instant;
		},
		advance(millis) {
			stoppedAt = server.now() + millis;
		},
		/** One value by SQL, past the row policies. */
		sql: (text, ...values) => running.services.database.operator.value({ text, values }),
		async start() {
			const port = server.url && { PORT: new URL(server.url).port };
			const settings = readSettings({ ...installed.environment, ...environment, ...port });
			running = await startServer(settings, { now: server.now, logTo });
			await running.jobs.idle();
			// Tests run the jobs themselves, at the instants that they choose.
			server.nextJobRun = running.jobs.nextRun();
			await running.jobs.stop();
			Object.assign(server, { url: running.url, services: running.services });
		},
		stop: () => running.close(),
		async restart() {
			await server.stop();
			await server.start();
		},
		async close() {
			await server.stop();
			await installed.remove();
		},
	});
	await server.start();
	server.contract = await loadContract(server.url);
	return server;
}

/** The server for one test file. */
export function useServer(options) {
	const server = {};
	before(() => startTestServer(options, server));
	after(() => server.close());
	return server;
}
