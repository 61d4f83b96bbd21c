import { useEffect, useState } from "react";
import { environment } from "../../services/device/environment";
import { setPreferences, usePreferences } from "../../stores/usePreferences";

/** Gives `[isShown, dismiss]` for the one visit on which the home screen is suggested. */
export function useInstallHint() {
	const [isShown, setIsShown] = useState(
		() => environment.canBeInstalled && !usePreferences.getState().sawInstallHint,
	);

	useEffect(() => void (isShown && setPreferences({ sawInstallHint: true })), [isShown]);

	return [isShown, () => setIsShown(false)];
}
