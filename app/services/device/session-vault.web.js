import { onStoredElsewhere } from "./other-tabs";

export const createVault = (key) => ({
	read: async () => JSON.parse(localStorage.getItem(key)),
	write: async (value) => localStorage.setItem(key, JSON.stringify(value)),
	clear: async () => localStorage.removeItem(key),
	onChangeElsewhere: (listener) => onStoredElsewhere((changed) => changed === key && listener()),
});
