import { verify } from "@node-rs/argon2";
import { PIN_LOCK_TIME, WRONG_PINS_TO_LOCK } from "../../rules/stations.js";
import { DAY } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { hashToken, randomToken } from "../tokens.js";

// The station ends a session itself. This is how long work that was left unsent can still follow.
const SESSION_LIFETIME = 7 * DAY;

/** `db` acts as the station. */
export async function signInOnStation(db, { user_id: userId, pin }) {
	const { pin_hash: pinHash, locked_until: lockedUntil } = await db.value(sql`
		select app.count_pin_try(
			${userId}, ${WRONG_PINS_TO_LOCK}, make_interval(secs => ${PIN_LOCK_TIME / 1000}))`);

	if (!(await verify(pinHash, pin))) {
		throw lockedUntil
			? new Refusal("pin_locked", { retry_at: lockedUntil })
			: new Refusal("wrong_pin");
	}

	const token = randomToken();
	await db.json(sql`
		select app.open_station_session(${userId}, ${pinHash}, ${hashToken(token)},
			make_interval(secs => ${SESSION_LIFETIME / 1000}))`);
	return { token };
}
