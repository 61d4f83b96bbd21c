import { randomBytes } from "node:crypto";
import { Secret, TOTP } from "otpauth";
import { MINUTE, toIso, toMillis } from "../../rules/time.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { hashToken } from "../tokens.js";
import { readCredentials } from "./passwords.js";
import { endSession, holdChallengesUntil, openSession, requireOwnDevice } from "./sessions.js";

const WRONG_CODES_TO_LOCK = 5;
const LOCK_TIME = 15 * MINUTE;
const RECOVERY_CODES = 10;

const plain = (code) => code.replace(/[\s-]/g, "").toLowerCase();

/** The 30-second step that `code` belongs to, within one of `now`'s, or null. */
export function stepOf(secret, code, now) {
	if (!/^\d{6}$/.test(plain(code))) return null;
	const totp = new TOTP({ secret });
	const delta = totp.validate({ token: plain(code), timestamp: now, window: 1 });
	return delta === null ? null : totp.counter({ timestamp: now }) + delta;
}

export const enableTwoFactor = (db, code, now) =>
	db.transaction(async (tx) => {
		await requireOwnDevice(tx);

		const credentials = await readCredentials(tx);
		if (credentials.totp_enabled) throw new Refusal("two_factor_on");
		return code === undefined ? offerSecret(tx) : confirmSecret(tx, credentials, code, now);
	});

async function offerSecret(tx) {
	const secret = new Secret().base32;
	await tx.json(
		sql`update credentials set totp_secret = ${secret} where user_id = request.user_id()`,
	);
	const { email } = await tx.value(sql`select app.user_json()`);
	return { secret, uri: new TOTP({ issuer: "Workshop Tracker", label: email, secret }).toString() };
}

async function confirmSecret(tx, { totp_secret: secret }, code, now) {
	if (!secret) throw new Refusal("two_factor_not_started");
	const step = stepOf(secret, code, now);
	if (step === null) throw new Refusal("wrong_setup_code", { field: "code" });

	await tx.json(sql`
		update credentials set totp_enabled = true, totp_last_step = ${step}
		where user_id = request.user_id()`);
	return renewRecoveryCodes(tx);
}

export async function renewRecoveryCodes(db) {
	const codes = Array.from({ length: RECOVERY_CODES }, () =>
		randomBytes(8).toString("hex").match(/.{4}/g).join("-"),
	);

	const isSaved = await db.value(sql`
		update credentials set recovery_hashes = ${codes.map((code) => hashToken(plain(code)))}
		where user_id = request.user_id() and totp_enabled returning 'true'::json`);
	if (!isSaved) throw new Refusal("two_factor_not_started");

	return { recovery_codes: codes };
}

export const disableTwoFactor = (db) =>
	db.json(sql`
		update credentials set totp_enabled = false, totp_secret = null, totp_last_step = 0,
			totp_failures = 0, locked_until = null, recovery_hashes = '{}'
		where user_id = request.user_id()`);

const lockedUntil = (instant) => new Refusal("sign_in_locked", { retry_at: toIso(instant) });

export function refuseIfLocked({ locked_until: until }, now) {
	if (until && now < toMillis(until)) throw lockedUntil(until);
}

export async function answerChallenge({ database, now }, { challenge, code }) {
	const challengeHash = hashToken(challenge);
	// A wrong code comes back as a value, since throwing would roll its count back.
	const outcome = await database.asSession(challengeHash, "challenge").transaction(async (tx) => {
		const credentials = await readCredentials(tx);
		refuseIfLocked(credentials, now());
		if (!(await spendCode(tx, credentials, code, now())))
			return countWrongCode(tx, credentials, now());
		await endSession(tx, challengeHash);
		return openSession(tx);
	});
	if (outcome instanceof Refusal) throw outcome;
	return outcome;
}

async function spendCode(tx, credentials, code, now) {
	const step = credentials.totp_enabled ? stepOf(credentials.totp_secret, code, now) : null;
	const recoveryHash = hashToken(plain(code));
	const isFresh = step !== null && step > credentials.totp_last_step;
	if (!isFresh && !credentials.recovery_hashes.includes(recoveryHash)) return false;
	await tx.json(sql`
		update credentials set totp_failures = 0, totp_last_step = greatest(totp_last_step, ${step}),
			recovery_hashes = array_remove(recovery_hashes, ${recoveryHash})
		where user_id = request.user_id()`);
	return true;
}

async function countWrongCode(tx, credentials, now) {
	const failures = (credentials.totp_failures + 1) % WRONG_CODES_TO_LOCK;
	const until = failures === 0 ? toIso(now + LOCK_TIME) : null;
	await tx.json(sql`
		update credentials set totp_failures = ${failures}, locked_until = ${until}
		where user_id = request.user_id()`);
	if (!until) return new Refusal("wrong_code", { field: "code" });

	await holdChallengesUntil(tx, until);
	return lockedUntil(until);
}
