import { toIso } from "../../rules/time.js";
import { Refusal } from "../errors.js";
import { explainFailure } from "./failures.js";
import { sql } from "./sql.js";

const BEGIN = sql`begin`;
const BEGIN_SNAPSHOT = sql`begin isolation level repeatable read`;
const TAKE_EVENTS = sql`select current_setting('request.events', true)`;
const COMMIT = sql`commit`;
const ROLLBACK = sql`rollback`;

const parse = (text) => (text ? JSON.parse(text) : null);

/**
 * The ways into the database, over either driver. Each gives a scope with `json` (one statement,
 * its JSON as text), `value` (the same, parsed) and `transaction`. Live events that a transaction
 * queued go to `onEvents` once it has committed.
 */
export function createDatabase(driver, { now, onEvents }) {
	function scope(enter) {
		async function inTransaction(work) {
			const [result, events] = await driver
				.withConnection((send) =>
					work(send).catch(async (error) => {
						// A dead connection has rolled back already, and the first error says more.
						await send([ROLLBACK]).catch(() => {});
						throw error;
					}),
				)
				.catch((error) => {
					throw explainFailure(error);
				});
			if (events) onEvents(JSON.parse(`[${events.slice(1)}]`));
			return result;
		}

		const json = (statement) =>
			inTransaction(async (send) => {
				const [, , result, events] = await send([BEGIN, enter(), statement, TAKE_EVENTS, COMMIT]);
				return [result, events];
			});

		const transaction = (work, { snapshot = false } = {}) =>
			inTransaction(async (send) => {
				await send([snapshot ? BEGIN_SNAPSHOT : BEGIN, enter()]);
				const step = async (statement) => (await send([statement]))[0];
				const result = await work({
					json: step,
					value: (statement) => step(statement).then(parse),
				});
				const [events] = await send([TAKE_EVENTS, COMMIT]);
				return [result, events];
			});

		return { json, value: (statement) => json(statement).then(parse), transaction };
	}

	return {
		/** Under the row policies, as the owner of a session token. */
		asSession: (tokenHash, purpose = "session") =>
			scope(() => {
				if (!tokenHash) throw new Refusal("signed_out");
				return sql`select set_config('role', 'pg_database_owner', true),
					set_config('request.now', ${toIso(now())}, true),
					set_config('request.user_id', app.session_user_id(${tokenHash}, ${purpose})::text, true)`;
			}),

		/** Under the row policies, as someone whom the server has identified itself, or as nobody. */
		asUser: (userId) =>
			scope(
				() => sql`select set_config('role', 'pg_database_owner', true),
					set_config('request.now', ${toIso(now())}, true),
					set_config('request.user_id', ${userId ?? ""}, true)`,
			),

		/** Past the row policies. For jobs and the command line, never for a request. */
		operator: scope(() => sql`select set_config('request.now', ${toIso(now())}, true)`),

		embedded: driver.embedded,
		shareEvents: driver.shareEvents,
		close: driver.close,
	};
}
