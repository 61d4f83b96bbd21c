import * as z from "zod";
import { check, id, storable } from "../../rules/inputs/basics.js";
import { Refusal, refusalOf } from "../errors.js";
import { hashToken } from "../tokens.js";
import * as shapes from "./shapes.js";

const REQUESTS_A_MINUTE = { signedIn: 60_000, signedOut: 1_200 };

export const rateLimits = {
	global: false,
	timeWindow: "1 minute",
	keyGenerator: (request) => request.tokenHash ?? request.ip,
	max: (request) => REQUESTS_A_MINUTE[request.tokenHash ? "signedIn" : "signedOut"],
	errorResponseBuilder: () => new Refusal("slow_down"),
};

export function validatorCompiler({ schema, httpPart }) {
	return (input) => {
		const { value, problems } = check(schema, input ?? {});
		if (!problems) return { value };
		return { error: httpPart === "params" ? new Refusal("missing") : refusalOf(problems[0]) };
	};
}

/**
 * Gives `route("GET /cards/:id", description, handler)`. A handler finds the database, as its
 * caller sees it, in `request.db`, and returns an object or JSON text. `open` routes need no session.
 */
export function createRouter(app, database, tag) {
	async function identify(request) {
		const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
		if (!token) throw new Refusal("signed_out");
		request.tokenHash = hashToken(token);
		request.db = database.asSession(request.tokenHash);
	}

	return function route(signature, { summary, body, query, gives, open }, handler) {
		const [method, url] = signature.split(" ");
		const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
		const params = z.object(
			Object.fromEntries(names.map((name) => [name, name === "token" ? storable : id])),
		);
		app.route({
			method,
			url,
			config: { rateLimit: {} },
			onRequest: open ? [] : [identify],
			schema: {
				summary,
				tags: [tag],
				security: open ? [] : [{ session: [] }],
				...(names.length && { params }),
				...(body && { body }),
				...(query && { querystring: query }),
				response: { 200: gives ?? shapes.nothing, default: shapes.error },
			},
			async handler(request, reply) {
				reply.type("application/json; charset=utf-8");
				return (await handler(request, reply)) || {};
			},
		});
	};
}
