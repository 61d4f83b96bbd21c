import { http } from "./http";

export const accountService = {
	signUp: (input) => http.post("/auth/signup", input),
	signIn: (input) => http.post("/auth/login", input),
	answerChallenge: (input) => http.post("/auth/totp/verify", input),
	signOut: () => http.post("/auth/logout"),
	resetPassword: (input) => http.post("/auth/reset", input),
	changePassword: (input) => http.post("/auth/password", input),
	enableTwoFactor: (input) => http.post("/auth/totp/enable", input),
	disableTwoFactor: (input) => http.post("/auth/totp/disable", input),
	read: () => http.get("/me"),
	change: (input) => http.patch("/me", input),
};
