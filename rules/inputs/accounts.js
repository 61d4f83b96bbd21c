import * as z from "zod";
import { LIMITS } from "../limits.js";
import { NOTICE_KINDS } from "../notices.js";
import { requiredText, storable } from "./basics.js";

const ADDRESS = /^[^\s@"<>()[\],;:\\]{1,64}@[\p{L}\p{N}\p{M}_-]+(\.[\p{L}\p{N}\p{M}_-]+)*$/u;

/** An address without what copying brings along, as in "Bob <mailto:bob@example.com>,". */
export const bareAddress = (typed) =>
	typed
		.replace(/[\p{Default_Ignorable_Code_Point}\p{Cc}]/gu, "")
		.replace(/^[^<@]*<([^<>]*)>/, "$1")
		.replace(/^\s*mailto:([^?]*).*/, "$1")
		.replace(/[\s,;.]+$/, "")
		.trim();

const typedEmail = requiredText(LIMITS.email).toLowerCase();

export const email = typedEmail.overwrite(bareAddress).regex(ADDRESS, "bad_email");

// Keyboards differ in how they compose an accented letter, and the password must not.
const password = storable.normalize("NFC").min(1, "required").max(LIMITS.passwordMax);
const newPassword = password.min(LIMITS.passwordMin, "too_short");
const code = requiredText(40);
const token = requiredText(100);

export const signUpInput = z.object({
	display_name: requiredText(LIMITS.name),
	email,
	password: newPassword,
});

export const signInInput = z.object({
	email: typedEmail.includes("@", "bad_email"),
	password,
});

export const changeEmailInput = z.object({ email, password });

export const codeInput = z.object({ code });

export const challengeInput = z.object({ challenge: token, code });

export const passwordInput = z.object({ password });

export const changePasswordInput = z.object({ password, new_password: newPassword });

export const resetPasswordInput = z.object({ token, new_password: newPassword });

export const claimInput = z.object({ token, email, password: newPassword });

export const profileInput = z
	.object({
		display_name: requiredText(LIMITS.name),
		muted_kinds: z.array(z.enum(NOTICE_KINDS)).max(NOTICE_KINDS.length),
	})
	.partial();

export const pushTokenInput = z.object({ token: requiredText(500) });
