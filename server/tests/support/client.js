import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { io } from "socket.io-client";

export const PASSWORD = "correct horse battery";

/** A caller of the API at `server.url`, signed in where it has a token. */
export function client(server, token) {
	/** Gives `{ status, body, headers }`, whatever the status. */
	async function attempt(call, input) {
		const [method, path] = call.split(/ (.*)/s);
		const isJson = input !== undefined && !(input instanceof FormData);
		const response = await fetch(server.url + path, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(isJson && { "content-type": "application/json" }),
			},
			body: isJson ? JSON.stringify(input) : input,
		});
		const { status, headers } = response;
		if (!headers.get("content-type").startsWith("application/json")) {
			return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
		}
		const body = await response.json();
		server.contract?.verify(call, status, body);
		return { status, headers, body };
	}

	async function call(signature, input) {
		const { status, body } = await attempt(signature, input);
		assert.equal(status, 200, status === 200 ? "" : `${signature}: ${JSON.stringify(body)}`);
		return body;
	}

	return {
		token,
		attempt,
		call,
		list: async (path) => (await call(`GET ${path}`)).items,
		/** Asserts that the call is refused with `expected`, as "409 stale moved_meanwhile". */
		async refused(expected, signature, input) {
			const { status, body } = await attempt(signature, input);
			assert.equal(
				`${status} ${body.code} ${body.reason}`,
				expected,
				`${signature}: ${body.message}`,
			);
			return body;
		},
		move: (card, from, to) => call(`POST /cards/${card.id}/moves`, moveInput(from, to)),
		comment: (card, body) => call(`POST /cards/${card.id}/comments`, { id: randomUUID(), body }),
		async edit(card, change) {
			const { version } = await call(`GET /cards/${card.id}`);
			return call(`PATCH /cards/${card.id}`, { version, ...change });
		},
		async editBoard(board, change) {
			const { version } = await call(`GET /boards/${board.id}`);
			return call(`PATCH /boards/${board.id}`, { version, ...change });
		},
		listen: (scope) => listen(server, token, scope),
	};
}

export const moveInput = (from, to) => ({
	id: randomUUID(),
	from_stage_id: from.id,
	to_stage_id: to?.id ?? null,
});

export function fileForm(name, bytes, type = "application/octet-stream") {
	const form = new FormData();
	form.append("file", new Blob([bytes], { type }), name);
	return form;
}

export async function signUp(server, name, email = `${randomUUID()}@example.com`) {
	const { token, user } = await client(server).call("POST /auth/signup", {
		email,
		password: PASSWORD,
		display_name: name,
	});
	return { ...client(server, token), id: user.id, email, name };
}

async function listen(server, token, scope) {
	const socket = io(server.url, {
		auth: { token },
		transports: ["websocket"],
		reconnection: false,
		forceNew: true,
		autoUnref: true,
	});
	await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));
	let events = [];
	socket.onAny((name, payload) => events.push({ name, payload }));
	return {
		socket,
		joined: scope && (await socket.emitWithAck("join", scope)),
		next: async (name) => (await once(socket, name, { signal: AbortSignal.timeout(15_000) }))[0],
		/** The events so far. A round trip first lets all that was sent before it arrive. */
		async drain() {
			if (socket.connected) await socket.emitWithAck("join", {}).catch(() => {});
			const drained = events;
			events = [];
			return drained;
		},
	};
}
