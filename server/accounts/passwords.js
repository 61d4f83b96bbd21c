import { hash, verify } from "@node-rs/argon2";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { hashToken } from "../tokens.js";
import { endOtherSessions, requireOwnDevice } from "./sessions.js";

const WRONG_PASSWORDS_ALLOWED = 10;

export const hashPassword = hash;

export const addCredentials = (tx, passwordHash) =>
	tx.json(sql`
		insert into credentials (user_id, password_hash)
		values (request.user_id(), ${passwordHash})`);

export const readCredentials = (db) =>
	db.value(
		sql`select to_json(c) from credentials c where user_id = request.user_id() for no key update`,
	);

/**
 * Whether `password` is right. Wrong ones are counted for each `guesser`, an account and an
 * address together, so that a colleague's typing behind the same router locks nobody out.
 */
export async function isRightPassword(db, passwordHash, password, guesser) {
	// A new password starts a new count, so that a reset lets its owner in at once.
	const key = hashToken(`${guesser} ${passwordHash}`);
	const countWrong = (oneMore) => db.value(sql`select app.wrong_passwords(${key}, ${oneMore})`);
	if ((await countWrong(false)) >= WRONG_PASSWORDS_ALLOWED) throw new Refusal("too_many_attempts");

	// An unknown address costs the same time as a wrong password.
	const right = passwordHash ? await verify(passwordHash, password) : !(await hash(password));
	// Counted again, so that guesses sent all at once learn no more than guesses sent in turn.
	const earlier = (await countWrong(!right)) - Number(!right);
	if (earlier >= WRONG_PASSWORDS_ALLOWED) throw new Refusal("too_many_attempts");
	return right;
}

export async function confirmPassword(db, password) {
	await requireOwnDevice(db);

	const credentials = await db.value(
		sql`select to_json(c) from credentials c where user_id = request.user_id()`,
	);
	if (!(await isRightPassword(db, credentials.password_hash, password, credentials.user_id))) {
		throw new Refusal("wrong_password", { field: "password" });
	}
}

export async function replacePassword(db, live, password, keptSession = null) {
	const passwordHash = await hashPassword(password);
	const ended = await db.transaction(async (tx) => {
		await tx.json(
			sql`update credentials set password_hash = ${passwordHash} where user_id = request.user_id()`,
		);
		return endOtherSessions(tx, keptSession);
	});
	live.endSessions(ended);
}
