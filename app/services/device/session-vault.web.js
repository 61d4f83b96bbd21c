const KEY = "session";

export const sessionVault = {
	read: async () => JSON.parse(localStorage.getItem(KEY)),
	write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
	clear: async () => localStorage.removeItem(KEY),
};
