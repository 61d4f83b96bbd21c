import { toIso } from "../../rules/time.js";
import { Refusal } from "../errors.js";
import { explainFailure } from "./failures.js";
import { asRows, sql } from "./sql.js";
import { BEGIN, COMMIT, rolledBackOnFailure } from "./transactions.js";

const BEGIN_SNAPSHOT = sql`begin isolation level repeatable read`;
const TAKE_EVENTS = sql`select current_setting('request.events', true)`;

const parse = (text) => (text ? JSON.parse(text) : null);
const explain = (error) => Promise.reject(explainFailure(error));

const readers = (json) => ({
	json,
	value: (statement) => json(statement).then(parse),
	rows: (statement) => json(asRows(statement)).then(parse),
});

/**
 * The ways into the database, over either driver. Each gives a scope with `json` (one statement,
 * its one cell of JSON as text), `value` (the same, parsed), `rows` (a query's rows as objects) and
 * `transaction`. Live events that a transaction queued go to `onEvents` once it has committed.
 */
export function createDatabase(driver, { now, onEvents }) {
	const announce = (events) => events && onEvents(JSON.parse(`[${events.slice(1)}]`));

	function scope(enter) {
		async function json(statement) {
			const [, result, events] = await driver
				.sendAsOne([enter(), statement, TAKE_EVENTS])
				.catch(explain);
			announce(events);
			return result;
		}

		async function transaction(work, { snapshot = false } = {}) {
			const [result, events] = await driver
				.withConnection((send) =>
					rolledBackOnFailure(send, async () => {
						await send([snapshot ? BEGIN_SNAPSHOT : BEGIN, enter()]);
						const step = async (statement) => (await send([statement]))[0];
						const outcome = await work(readers(step));
						return [outcome, ...(await send([TAKE_EVENTS, COMMIT]))];
					}),
				)
				.catch(explain);
			announce(events);
			return result;
		}

		return { ...readers(json), transaction };
	}

	/** Under the row policies and the grants. Without a `userId`, the policies show no row. */
	const restricted = (actor, { userId = "", tokenHash = "" } = {}) =>
		scope(
			() => sql`select array[set_config('role', 'pg_database_owner', true),
				set_config('request.now', ${toIso(now())}, true),
				set_config('request.actor', ${actor}, true),
				set_config('request.user_id', ${userId}, true),
				set_config('request.token_hash', ${tokenHash}, true)]`,
		);

	return {
		/** The user who owns a session token. */
		asSession: (tokenHash, purpose = "session") =>
			scope(() => {
				if (!tokenHash) throw new Refusal("signed_out");
				return sql`select array[set_config('role', 'pg_database_owner', true),
					set_config('request.now', ${toIso(now())}, true),
					set_config('request.actor', 'user', true),
					set_config('request.user_id',
						app.session_user_id(${tokenHash}, ${purpose})::text, true)]`;
			}),

		/** A user whom the server has identified itself. */
		asUser: (userId) => restricted("user", { userId: userId ?? "" }),

		/** Whoever holds the token of a "link", "station" or "display". It reaches only its own routines. */
		asBearer: (actor, tokenHash) => restricted(actor, { tokenHash }),

		/** Someone who is not signed in. */
		visitor: restricted("visitor"),

		/** A scheduled job, which reaches only the routines for jobs. */
		job: restricted("job"),

		/** Past the row policies and the plan's limits. For the command line, backups and upgrades. */
		operator: scope(
			() => sql`select array[set_config('request.now', ${toIso(now())}, true),
				set_config('request.actor', 'operator', true)]`,
		),

		embedded: driver.embedded,
		shareEvents: driver.shareEvents,
		close: driver.close,
	};
}
