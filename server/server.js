import { OperatorError } from "./errors.js";
import { listensEverywhere, originOf, outsideOrigin } from "./http/addresses.js";
import { buildApp } from "./http/app.js";
import { startJobs } from "./jobs.js";
import { acceptConnections } from "./live/connections.js";
import { acceptCommands } from "./operator/relay.js";
import { openServices } from "./services.js";

const LISTEN_FAILURES = {
	EADDRINUSE: ({ PORT }) => `Port ${PORT} is taken. Stop what is using it, or set PORT to another.`,
	EACCES: ({ PORT }) => `Bad setting PORT: this user may not listen on ${PORT}`,
};

/** Serves the API, live events and the browser app on one port, and runs the jobs. */
export async function startServer(settings, options) {
	const services = await openServices(settings, options);
	const app = await buildApp(services);
	acceptConnections(app.server, services);
	await app.ready();
	try {
		await app.listen({ port: settings.PORT, host: settings.HOST });
	} catch (error) {
		await services.close();
		throw new OperatorError(
			LISTEN_FAILURES[error.code]?.(settings) ?? `Bad setting HOST: ${error.message}`,
		);
	}
	const jobs = startJobs(services);
	const stopCommands = services.database.embedded ? await acceptCommands(services) : undefined;

	const { port } = app.server.address();
	return {
		url: originOf(listensEverywhere(settings.HOST) ? "127.0.0.1" : settings.HOST, port),
		outsideUrl: outsideOrigin(settings, port),
		app,
		services,
		jobs,
		async close() {
			await stopCommands?.();
			services.live.io.engine.close();
			await app.close();
			await jobs.stop();
			await services.close();
		},
	};
}
