import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import { constants as zlib } from "node:zlib";
import { LIMITS } from "../../rules/limits.js";
import { MINUTE } from "../../rules/time.js";
import { accountRoutes } from "../accounts/routes.js";
import { backupRoutes } from "../backups/routes.js";
import { boardRoutes } from "../boards/routes.js";
import { cardRoutes } from "../cards/routes.js";
import { commentRoutes } from "../comments/routes.js";
import { displayRoutes } from "../displays/routes.js";
import { customerPages } from "../customers/public/pages.js";
import { PAGES } from "../customers/public/paths.js";
import { customerRoutes } from "../customers/routes.js";
import { Refusal } from "../errors.js";
import { exportRoutes } from "../exports/routes.js";
import { fileRoutes } from "../files/routes.js";
import { forecastRoutes } from "../forecasts/routes.js";
import { labelRoutes } from "../labels/routes.js";
import { importRoutes } from "../imports/routes.js";
import { messageRoutes } from "../messages/routes.js";
import { noticeRoutes } from "../notices/routes.js";
import { serverRoutes } from "../operator/routes.js";
import { reportRoutes } from "../reports/routes.js";
import { planRoutes } from "../plans/routes.js";
import { searchRoutes } from "../search/routes.js";
import { stationRoutes } from "../stations/routes.js";
import { teamRoutes } from "../team/routes.js";
import { timeRoutes } from "../time/routes.js";
import { workloadRoutes } from "../workload/routes.js";
import { workshopRoutes } from "../workshops/routes.js";
import { linkOrigin } from "./addresses.js";
import { asRefusal } from "./failures.js";
import { collectOpenApi, serveOpenApi } from "./openapi.js";
import { createRouter, rateLimits, validatorCompiler } from "./router.js";
import { webApp } from "./web-app.js";

const SUBJECTS = {
	Server: serverRoutes,
	Accounts: accountRoutes,
	Workshops: workshopRoutes,
	Plans: planRoutes,
	Team: teamRoutes,
	Stations: stationRoutes,
	Displays: displayRoutes,
	Boards: boardRoutes,
	Cards: cardRoutes,
	Forecasts: forecastRoutes,
	Search: searchRoutes,
	Workload: workloadRoutes,
	Comments: commentRoutes,
	Customers: customerRoutes,
	Messages: messageRoutes,
	Notices: noticeRoutes,
	Time: timeRoutes,
	Files: fileRoutes,
	Labels: labelRoutes,
	Imports: importRoutes,
	Exports: exportRoutes,
	Report: reportRoutes,
	Backups: backupRoutes,
};

export async function buildApp(services) {
	const { settings, log, now, database } = services;

	function refuse(error, request, reply) {
		// The route's pattern is logged and not its address, which can hold a token.
		const { statusCode, body } = asRefusal(error, log, request.routeOptions?.url);
		return reply
			.code(statusCode)
			.type("application/json; charset=utf-8")
			.send(JSON.stringify(body));
	}

	const app = Fastify({
		trustProxy: settings.TRUST_PROXY && ((_address, hop) => hop === 0),
		forceCloseConnections: true,
		requestTimeout: 30 * MINUTE,
		frameworkErrors: refuse,
	});
	app.setErrorHandler(refuse);
	app.setNotFoundHandler((request, reply) => refuse(new Refusal("missing"), request, reply));
	app.setValidatorCompiler(validatorCompiler);
	app.setSerializerCompiler(() => JSON.stringify);
	app.decorateRequest("db", null);
	app.decorateRequest("tokenHash", null);
	app.decorateRequest("publicUrl", {
		getter() {
			return linkOrigin(this, settings);
		},
	});

	await collectOpenApi(app);
	await app.register(async (api) => {
		acceptEmptyJson(api);
		await api.register(rateLimit, rateLimits);
		await api.register(multipart, { limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10 } });
		await api.register(compress, {
			threshold: 16_384,
			encodings: ["br", "gzip"],
			customTypes: /^application\/json/,
			globalDecompression: false,
			respectNoTransform: true,
			zlibOptions: { level: 1 },
			brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
		});
		api.addHook("onSend", (_request, reply, _payload, done) => {
			// Apps set their clocks by this, so that every device shows the same colours.
			reply.headers({ "x-server-time": now(), "x-content-type-options": "nosniff" });
			if (!reply.hasHeader("cache-control")) reply.header("cache-control", "no-store");
			done();
		});
		for (const [tag, routes] of Object.entries(SUBJECTS)) {
			routes(createRouter(api, database, tag), services);
		}
	});
	await app.register(customerPages, { prefix: PAGES, services });
	await app.register(serveOpenApi);
	await app.register(webApp);
	return app;
}

// Many clients send the JSON content type with every call, also with a DELETE that has no body.
function acceptEmptyJson(api) {
	const parseJson = api.getDefaultJsonParser("error", "error");
	api.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
		parseJson(request, body || "{}", done),
	);
}
