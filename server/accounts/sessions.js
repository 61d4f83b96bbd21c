import { DAY, MINUTE } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { hashToken, randomToken } from "../tokens.js";

const LIFETIMES = { session: 180 * DAY, challenge: 10 * MINUTE, reset: DAY };

/** Makes a token for the user that `db` acts as. Only its hash is stored. */
export async function issueToken(db, purpose) {
	const token = randomToken();
	await db.json(sql`
		insert into sessions values (${hashToken(token)}, request.user_id(), ${purpose},
			request.now() + make_interval(secs => ${LIFETIMES[purpose] / 1000}))`);
	return token;
}

/** Whatever changes an account starts with this. */
export const requireOwnDevice = (db) => db.json(sql`select app.require_own_device()`);

export const openSession = async (tx) => ({
	token: await issueToken(tx, "session"),
	user: await tx.value(sql`select app.user_json()`),
});

/** A session lasts while it is used. */
export const renewSession = (tx, tokenHash) =>
	tx.json(
		sql`select app.renew_session(${tokenHash}, make_interval(secs => ${LIFETIMES.session / 1000}))`,
	);

/** Whoever waits out a lock at the code form can then still answer it. */
export const holdChallengesUntil = (tx, instant) =>
	tx.json(sql`
		update sessions
		set expires_at = ${instant}::timestamptz + make_interval(secs => ${LIFETIMES.challenge / 1000})
		where user_id = request.user_id() and purpose = 'challenge' and expires_at > request.now()`);

export const endSession = (db, tokenHash) =>
	db.json(sql`delete from sessions where token_hash = ${tokenHash}`);

/** Ends the user's sessions and links, all but `keptHash`, and gives the hashes that ended. */
export const endOtherSessions = (db, keptHash) =>
	db.value(sql`
		with ended as (
			delete from sessions where user_id = request.user_id()
				and token_hash is distinct from ${keptHash}
			returning token_hash)
		select coalesce(json_agg(token_hash), '[]') from ended`);
