export default {
	invalid: {
		bad_email: "Enter an email address such as name@example.com",
		wrong_password: "That is not your current password",
		wrong_setup_code: "That code is wrong. Try the current one from your authenticator app",
		bad_pin: "Use 4 to 8 digits",
	},
	unauthenticated: {
		signed_out: "Sign in to continue",
		wrong_credentials: "The email or password is wrong",
		wrong_code: "That code is wrong or was already used",
		challenge_expired: "That took too long. Sign in again",
		reset_link_expired: "This link was used or has expired. Ask for a new one",
		wrong_pin: "That PIN is wrong",
		no_pin: "This person has no PIN here. Ask an admin for one",
		station_revoked: "This station was revoked, or its link is incomplete",
		display_revoked: "This display was revoked, or its link is incomplete",
	},
	no_access: {
		not_on_station: "This cannot be done on a shared device. Sign in on your own",
	},
	conflict: {
		station_only: "Give this worker an email and a password first",
		has_own_account: "This person has an account of their own",
		email_taken: "This email already has an account. Sign in instead",
		two_factor_on: "Two-factor sign-in is already on",
		two_factor_not_started: "Start the two-factor set-up first",
	},
	locked: {
		sign_in_locked: "Too many wrong codes. Sign-in is locked for 15 minutes",
		pin_locked: "Too many wrong PINs. Try again in 15 minutes, or ask an admin for a new PIN",
	},
	too_many: {
		too_many_attempts: "Too many wrong passwords. Try again in 15 minutes",
	},
};
