import * as z from "zod";
import { LIMITS } from "../limits.js";
import { NOTICE_KINDS } from "../notices.js";
import { requiredText, storable } from "./basics.js";

export const email = requiredText(LIMITS.email)
	.toLowerCase()
	.regex(z.regexes.unicodeEmail, "bad_email");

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

export const signInInput = z.object({ email, password });

export const codeInput = z.object({ code });

export const challengeInput = z.object({ challenge: token, code });

export const passwordInput = z.object({ password });

export const changePasswordInput = z.object({ password, new_password: newPassword });

export const resetPasswordInput = z.object({ token, new_password: newPassword });

export const profileInput = z
	.object({
		display_name: requiredText(LIMITS.name),
		muted_kinds: z.array(z.enum(NOTICE_KINDS)).max(NOTICE_KINDS.length),
	})
	.partial();

export const pushTokenInput = z.object({ token: requiredText(500) });
