import * as SecureStore from "expo-secure-store";

const KEY = "session";

export const sessionVault = {
	read: async () => JSON.parse(await SecureStore.getItemAsync(KEY)),
	write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session)),
	clear: () => SecureStore.deleteItemAsync(KEY),
};
