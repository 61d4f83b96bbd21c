import { createHmac, timingSafeEqual } from "node:crypto";
import { MINUTE } from "../../rules/time.js";
import { Refusal } from "../errors.js";

const LINK_PERIOD = 15 * MINUTE;

const sign = (secret, ...parts) =>
	createHmac("sha256", secret).update(parts.join(" ")).digest("hex");

/** A link is made for one user, whose access is checked again when it is followed. */
export function signedPath({ signingSecret, now }, attachmentId, userId) {
	// The address stays the same for a while, so that a photo is not fetched with every refresh.
	const expires = (Math.floor(now() / LINK_PERIOD) + 2) * LINK_PERIOD;
	const signature = sign(signingSecret, attachmentId, userId, expires);
	return `/files/${attachmentId}?${new URLSearchParams({ user: userId, expires, signature })}`;
}

/** The user whom a link was made for. */
export function checkLink({ signingSecret, now }, attachmentId, { user, expires, signature = "" }) {
	const expected = Buffer.from(sign(signingSecret, attachmentId, user, expires));
	const given = Buffer.from(signature);
	const genuine = given.length === expected.length && timingSafeEqual(given, expected);
	if (!genuine || now() > Number(expires)) throw new Refusal("link_expired");
	return user;
}
