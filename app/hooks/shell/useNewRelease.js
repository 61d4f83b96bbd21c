import { useStore } from "zustand";
import { environment } from "../../services/device/environment";
import { account, ME } from "../../stores/account";

/** Where the server has been upgraded since this tab was opened, the function that loads it anew. */
export function useNewRelease() {
	// The device's copy of the account may be older than the app.
	const isBehind = useStore(
		account.store,
		({ [ME]: entry }) => entry?.confirmed && environment.isBehind(entry.data.release),
	);

	return isBehind ? environment.loadNewRelease : null;
}
