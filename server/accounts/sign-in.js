import { randomUUID } from "node:crypto";
import { bareAddress } from "../../rules/inputs/accounts.js";
import { sql } from "../database/sql.js";
import { Refusal } from "../errors.js";
import { addCredentials, hashPassword, isRightPassword, readCredentials } from "./passwords.js";
import { issueToken, openSession } from "./sessions.js";
import { refuseIfLocked } from "./two-factor.js";

export async function signUp({ database }, { email, password, display_name }) {
	const passwordHash = await hashPassword(password);
	return database.asUser(randomUUID()).transaction(async (tx) => {
		await tx.json(sql`
			insert into users (id, email, display_name)
			values (request.user_id(), ${email}, ${display_name})`);
		await addCredentials(tx, passwordHash);

		return openSession(tx);
	});
}

export async function signIn({ database, now }, { email, password }, address) {
	// 1.0.0 stored addresses with whatever was typed around them, so the exact one is tried first.
	const userId = await database.visitor.value(sql`
		select to_json(coalesce(app.user_id_for(${email}), app.user_id_for(${bareAddress(email)})))`);

	const db = database.asUser(userId);
	const passwordHash = await db.value(
		sql`select to_json(password_hash) from credentials where user_id = request.user_id()`,
	);
	if (!(await isRightPassword(db, passwordHash, password, `${bareAddress(email)} ${address}`))) {
		throw new Refusal("wrong_credentials");
	}

	return db.transaction(async (tx) => {
		const credentials = await readCredentials(tx);
		// The password may have been changed while this one was being checked.
		if (credentials.password_hash !== passwordHash) throw new Refusal("wrong_credentials");
		if (!credentials.totp_enabled) return openSession(tx);
		refuseIfLocked(credentials, now());
		return { totp_required: true, challenge: await issueToken(tx, "challenge") };
	});
}
