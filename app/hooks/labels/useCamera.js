import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";
import { environment } from "../../services/device/environment";
import { pickFromCamera } from "../../services/device/picking";
import { prepareQrDecoder } from "../../services/device/qr-decoder";
import { showProblem } from "../../stores/useOverlays";

prepareQrDecoder();

/** A browser has no live camera over plain HTTP. There `snap` asks the phone's camera app. */
export const hasLiveCamera = environment.canUseCamera;

export const snap = (onPhoto) =>
	pickFromCamera().then(([photo]) => photo && onPhoto(photo), showProblem);

/** `state` is "checking", "granted", "unasked" or "denied". */
export function useCamera() {
	const [permission, request, recheck] = useCameraPermissions();
	const { openSettings } = environment;

	// The user may come back from the system's settings having allowed it.
	useEffect(() => {
		const subscription = AppState.addEventListener(
			"change",
			(state) => state === "active" && recheck(),
		);
		return () => subscription.remove();
	}, [recheck]);

	// Android says "denied" also once "Only this time" has run out, and then asks again.
	// A browser always claims that it can.
	const canAsk = permission?.status === "undetermined" || (openSettings && permission?.canAskAgain);
	const state = permission?.status !== "granted" && canAsk ? "unasked" : permission?.status;

	return { state: state ?? "checking", request, openSettings };
}
