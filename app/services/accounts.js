import { http, httpAs } from "./http";

export const accountService = {
	signUp: (input) => http.post("/auth/signup", input),
	signIn: (input) => http.post("/auth/login", input),
	answerChallenge: (input) => http.post("/auth/totp/verify", input),
	signOut: (token) => httpAs(token).post("/auth/logout"),
	previewReset: (token) => http.get(`/auth/reset/${encodeURIComponent(token)}`),
	resetPassword: (input) => http.post("/auth/reset", input),
	changePassword: (input) => http.post("/auth/password", input),
	enableTwoFactor: (input) => http.post("/auth/totp/enable", input),
	renewRecoveryCodes: (input) => http.post("/auth/totp/recovery-codes", input),
	disableTwoFactor: (input) => http.post("/auth/totp/disable", input),
	read: () => http.get("/me"),
	change: (input) => http.patch("/me", input),
	changeEmail: (input) => http.put("/me/email", input),
};
