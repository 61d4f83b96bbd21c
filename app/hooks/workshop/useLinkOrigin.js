import { isOnThisComputer } from "../../../rules/addresses.js";
import { usePreferences } from "../../stores/usePreferences";
import { useAccount } from "./useWorkshop";

/** What labels and codes start with: an address that other devices can open, where there is one. */
export function useLinkOrigin() {
	const publicUrl = useAccount((me) => me.public_url);
	const networkUrl = useAccount((me) => me.network_url);
	const serverUrl = usePreferences((preferences) => preferences.serverUrl);

	return publicUrl ?? (isOnThisComputer(serverUrl) ? (networkUrl ?? serverUrl) : serverUrl);
}
