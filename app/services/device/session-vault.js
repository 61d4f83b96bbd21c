import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const KEY = "session";
// The iOS keychain outlives the app. A session found after a reinstall has lost its server's
// address, so it counts only beside this mark, which goes with the app.
const MARK = "has-session";

export const sessionVault = {
	read: async () =>
		(await AsyncStorage.getItem(MARK)) ? JSON.parse(await SecureStore.getItemAsync(KEY)) : null,
	async write(session) {
		await SecureStore.setItemAsync(KEY, JSON.stringify(session));
		await AsyncStorage.setItem(MARK, "yes");
	},
	clear: () => SecureStore.deleteItemAsync(KEY),
};
