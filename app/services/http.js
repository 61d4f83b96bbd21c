import { noteServerTime } from "./clock";

const TIME_LIMIT = 15_000;
const USER_LEFT = { code: "no_access", reason: "signed_out", isForNobody: true };

/** Where requests go and as whom, and who is told of what they find. The session store sets these. */
export const apiSettings = { serverUrl: "", token: null, onReachable() {}, onSignedOut() {} };

class ApiError extends Error {
	constructor(status, body) {
		super(body.message);
		Object.assign(this, body, { status });
	}

	/** Whether the same request could succeed later. */
	get isTemporary() {
		return this.status === 0 || this.status === 429 || this.status >= 500;
	}
}

export function unreachable() {
	apiSettings.onReachable(false);
	return new ApiError(0, { reason: "offline", message: "The server cannot be reached" });
}

export const authorization = (token = apiSettings.token) =>
	token ? { authorization: `Bearer ${token}` } : {};

export function withQuery(path, query) {
	const given = Object.entries(query).filter(([, value]) => value != null);
	return given.length ? `${path}?${new URLSearchParams(given)}` : path;
}

/** The body of a reply, or the error that it stands for. */
export function settle(status, text, token = apiSettings.token) {
	let body;
	try {
		body = JSON.parse(text);
	} catch {
		// A proxy or a Wi-Fi sign-in page answered in the server's place.
		throw unreachable();
	}
	apiSettings.onReachable(true);
	if (status === 200) return body;
	if (body.reason === "signed_out" && token === apiSettings.token) apiSettings.onSignedOut();
	throw new ApiError(status, body);
}

async function send(
	tokenNow,
	method,
	path,
	body,
	{ timeLimit = TIME_LIMIT, asBytes = false } = {},
) {
	const token = tokenNow();
	const isJson = body && !(body instanceof FormData);
	const abort = new AbortController();
	const timer = setTimeout(() => abort.abort(), timeLimit);
	const sentAt = Date.now();
	let response;
	let text;
	try {
		response = await fetch(apiSettings.serverUrl + path, {
			method,
			headers: { ...authorization(token), ...(isJson && { "content-type": "application/json" }) },
			body: isJson ? JSON.stringify(body) : body,
			signal: abort.signal,
		});
		noteServerTime(Number(response.headers.get("x-server-time")), sentAt, Date.now());
		if (asBytes && response.ok) return new Uint8Array(await response.arrayBuffer());
		text = await response.text();
	} catch {
		throw unreachable();
	} finally {
		clearTimeout(timer);
	}

	// What one person asked for must not reach the stores or the screen of the next.
	if (token && token !== tokenNow()) throw new ApiError(0, USER_LEFT);

	return settle(response.status, text, token);
}

const requestsWith = (tokenNow) => ({
	get token() {
		return tokenNow();
	},
	get: (path, query = {}) => send(tokenNow, "GET", withQuery(path, query)),
	post: (path, body = {}, options) => send(tokenNow, "POST", path, body, options),
	put: (path, body) => send(tokenNow, "PUT", path, body),
	patch: (path, body, options) => send(tokenNow, "PATCH", path, body, options),
	delete: (path, body, options) => send(tokenNow, "DELETE", path, body, options),
	download: (path) =>
		send(tokenNow, "GET", path, undefined, { timeLimit: 20 * TIME_LIMIT, asBytes: true }),
});

/** Requests as whoever is signed in. */
export const http = requestsWith(() => apiSettings.token);

/** Requests with another token, such as a station's or that of someone who has left it. */
export const httpAs = (token) => requestsWith(() => token);
