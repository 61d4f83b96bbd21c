export default {
	invalid: {
		bad_email: "Enter an email address such as name@example.com",
		wrong_password: "That is not your current password",
		wrong_setup_code: "That code is wrong. Try the current one from your authenticator app",
	},
	unauthenticated: {
		signed_out: "Sign in to continue",
		wrong_credentials: "The email or password is wrong",
		wrong_code: "That code is wrong or was already used",
		challenge_expired: "That took too long. Sign in again",
		reset_link_expired: "This link was used or has expired. Ask for a new one",
	},
	conflict: {
		email_taken: "This email already has an account. Sign in instead",
		two_factor_on: "Two-factor sign-in is already on",
		two_factor_not_started: "Start the two-factor set-up first",
	},
	locked: {
		sign_in_locked: "Too many wrong codes. Sign-in is locked for 15 minutes",
	},
	too_many: {
		too_many_attempts: "Too many wrong passwords. Try again in 15 minutes",
	},
};
