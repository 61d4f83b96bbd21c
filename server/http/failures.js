import { Refusal } from "../errors.js";

/** The refusal that a client gets for `error`. A fault on the server's side is also logged. */
export function asRefusal(error, log, route) {
	const refusal = explain(error);
	if (refusal.statusCode >= 500) log.error({ err: error, route }, refusal.message);
	return refusal;
}

function explain(error) {
	if (error instanceof Refusal) return error;
	if (error.code === "ENOSPC") return new Refusal("disk_full");
	if (error.statusCode === 413) return new Refusal("request_too_large");
	if ([403, 404, 414].includes(error.statusCode)) return new Refusal("missing");
	if (error.statusCode < 500) return new Refusal("bad_value", { detail: error.message });
	return new Refusal("server_fault");
}
