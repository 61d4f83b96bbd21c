import { readdirSync } from "node:fs";

const folder = new URL("routes/", import.meta.url);
const subjects = await Promise.all(
	readdirSync(folder).map((name) => import(new URL(name, folder))),
);
const gathered = (name) => Object.assign({}, ...subjects.map((subject) => subject[name]));

/**
 * Every route: `who` may call it, and a good call to it in a busy shop. `answers` is the reason
 * given, in place of 200, to those who are let through, where the call cannot succeed as it stands.
 */
export const ROUTES = gathered("ROUTES");

/** Every live event, and who may get it while the routes' good calls are made. */
export const EVENTS = gathered("EVENTS");

/** The parts of a good call to `signature`. */
export function goodCall(signature, shop, caller) {
	const route = ROUTES[signature];
	const params = Object.fromEntries(
		[...signature.matchAll(/:(\w+)/g)].map(([, name]) => [name, route[name](shop)]),
	);
	return { params, query: route.query?.(shop), body: route.body?.(shop, caller) };
}

export const callText = (signature, { params, query }) =>
	signature.replace(/:(\w+)/g, (_, name) => params[name]) +
	(query ? `?${new URLSearchParams(query)}` : "");
