import { createRequire } from "node:module";
import swagger from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";

export const { version: VERSION } = createRequire(import.meta.url)("../../package.json");

/** Has to come before the routes, whose descriptions it gathers. */
export const collectOpenApi = (app) =>
	app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Workshop Tracker API", version: VERSION },
			components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
		},
		hideUntagged: true,
		transform: jsonSchemaTransform,
		transformObject: jsonSchemaTransformObject,
	});

export async function serveOpenApi(app) {
	app.get("/openapi.json", () => app.swagger());
	await app.register(swaggerUi, { routePrefix: "/docs" });
}
