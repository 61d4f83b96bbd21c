import path from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import serveStatic from "@fastify/static";

const BUILT_APP = fileURLToPath(new URL("../../dist/web", import.meta.url));

/** The browser app under /app/. Any address in it that is not a file gets the app's one page. */
export async function webApp(app) {
	await app.register(helmet, {
		// A phone on the shop's Wi-Fi comes over plain HTTP, which these would break or complain of.
		strictTransportSecurity: false,
		crossOriginOpenerPolicy: false,
		originAgentCluster: false,
		contentSecurityPolicy: {
			directives: {
				upgradeInsecureRequests: null,
				scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
				styleSrc: ["'self'", "'unsafe-inline'"],
				fontSrc: ["'self'", "data:"],
				imgSrc: ["'self'", "data:", "blob:"],
				connectSrc: ["'self'", "data:", "blob:"],
				workerSrc: ["'self'", "blob:"],
			},
		},
	});
	await app.register(serveStatic, { root: BUILT_APP, serve: false, preCompressed: true });

	for (const address of ["/", "/app"])
		app.get(address, (_request, reply) => reply.redirect("/app/"));
	app.get("/app/*", (request, reply) => {
		const file = request.params["*"];
		// Built assets have their content's hash in their name.
		if (file.startsWith("assets/")) return reply.sendFile(file, { maxAge: "1y", immutable: true });
		return reply.sendFile(path.extname(file) ? file : "index.html");
	});
}
