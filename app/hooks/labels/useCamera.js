import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";
import { environment } from "../../services/device/environment";
import { prepareQrDecoder } from "../../services/device/qr-decoder";

prepareQrDecoder();

/** `state` is "checking", "granted", "unasked", "denied", or over plain HTTP "unavailable". */
export function useCamera() {
	const [permission, request, recheck] = useCameraPermissions({ get: environment.canUseCamera });

	// The user may come back from the system's settings having allowed it.
	useEffect(() => {
		const subscription = AppState.addEventListener(
			"change",
			(state) => state === "active" && environment.canUseCamera && recheck(),
		);
		return () => subscription.remove();
	}, [recheck]);

	let state =
		permission?.status === "undetermined" ? "unasked" : (permission?.status ?? "checking");
	if (!environment.canUseCamera) state = "unavailable";
	return { state, request, openSettings: environment.openSettings };
}
