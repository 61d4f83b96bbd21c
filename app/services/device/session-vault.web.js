export const createVault = (key) => ({
	read: async () => JSON.parse(localStorage.getItem(key)),
	write: async (value) => localStorage.setItem(key, JSON.stringify(value)),
	clear: async () => localStorage.removeItem(key),
	onChangeElsewhere: (listener) =>
		addEventListener("storage", (event) => event.key === key && listener()),
});
