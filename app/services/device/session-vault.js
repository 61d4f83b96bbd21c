import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

/** A place for one value that holds a token. */
export function createVault(key) {
	// The iOS keychain outlives the app. A token found after a reinstall has lost its server's
	// address, so it counts only beside this mark, which goes with the app.
	const mark = `has-${key}`;

	return {
		read: async () =>
			(await AsyncStorage.getItem(mark)) ? JSON.parse(await SecureStore.getItemAsync(key)) : null,
		async write(value) {
			// iOS also starts the app while the phone is locked, to fetch notices.
			await SecureStore.setItemAsync(key, JSON.stringify(value), {
				keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
			});
			await AsyncStorage.setItem(mark, "yes");
		},
		clear: () => SecureStore.deleteItemAsync(key),
		// A phone has no other tabs.
		onChangeElsewhere() {},
	};
}
