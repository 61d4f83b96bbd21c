import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { OperatorError, Refusal } from "../errors.js";
import { toParameter } from "./parameters.js";
import { onlyCell, PLANNER_SETTINGS, statementName } from "./sql.js";
import { BEGIN, COMMIT, rolledBackOnFailure } from "./transactions.js";

const OLDEST_VERSION = 150000;
const AS_TEXT = { getTypeParser: () => (text) => text };

/** The driver for a PostgreSQL server. */
export async function connect(connectionString, log) {
	const pool = new pg.Pool({
		connectionString,
		connectionTimeoutMillis: 5_000,
		idleTimeoutMillis: 10 * 60_000,
		keepAlive: true,
		pipeline: true,
		options: Object.entries(PLANNER_SETTINGS)
			.map(([name, value]) => `-c ${name}=${value}`)
			.join(" "),
	});
	// A client that loses its connection emits an error, which would otherwise end the process.
	pool.on("connect", (client) => client.on("error", () => {}));
	pool.on("error", (error) => log.warn({ err: error }, "Lost a database connection"));
	await requireUsableServer(pool);

	async function withClient(work) {
		const client = await pool.connect().catch(rethrow);
		try {
			return await work(client);
		} finally {
			client.release();
		}
	}

	const withConnection = (work) =>
		withClient((client) => work((statements) => send(client, statements)));

	return {
		withConnection,
		sendAsOne: (statements) =>
			withConnection((sendOn) =>
				rolledBackOnFailure(sendOn, async () =>
					(await sendOn([BEGIN, ...statements, COMMIT])).slice(1),
				),
			),
		withScripts: (work) => withClient((client) => work((script) => client.query(script))),
		shareEvents: (live) => shareEvents(live, pool, log),
		close: () => pool.end(),
	};
}

async function requireUsableServer(pool) {
	try {
		const { rows } = await pool.query("show server_version_num");
		if (rows[0].server_version_num < OLDEST_VERSION)
			throw new Error("it is older than PostgreSQL 15");
	} catch (error) {
		await pool.end();
		throw new OperatorError(
			`Cannot use the database in DATABASE_URL: ${error.message || error.code}`,
		);
	}
}

async function send(client, statements) {
	const results = await Promise.allSettled(
		statements.map(({ text, values }) =>
			client.query({
				name: statementName(text),
				text,
				values: values.map(toParameter),
				rowMode: "array",
				types: AS_TEXT,
			}),
		),
	);
	const failure = results.find(({ status }) => status === "rejected");
	if (failure) rethrow(failure.reason);

	return results.map(({ value }, n) => onlyCell(value.rows.flat(), statements[n]));
}

function rethrow(error) {
	throw error instanceof pg.DatabaseError
		? error
		: new Refusal("database_down", {}, { cause: error });
}

function shareEvents(live, pool, log) {
	const errorHandler = (error) => log.warn({ err: error }, "Could not share a live event");
	live.shareThrough(createAdapter(pool, { errorHandler }));

	// Other servers' events are missed while the adapter's connection is away. Once it listens again,
	// the apps are made to reconnect, upon which they catch up.
	let lost = false;
	pool.on("connect", (client) => client.on("error", () => (lost = true)));
	pool.on("acquire", (client) => {
		if (!lost) return;
		setImmediate(() => {
			if (client.listenerCount("notification") === 0) return;
			lost = false;
			live.reconnectAll();
		});
	});
}
