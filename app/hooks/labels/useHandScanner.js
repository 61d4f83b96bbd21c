import { useEffect, useEffectEvent } from "react";
import { watchHandScanner } from "../../services/device/hand-scanner";

/** Calls `onLabel` with the token of each label that is scanned while no text is being typed. */
export function useHandScanner(onLabel, isOn = true) {
	const open = useEffectEvent(onLabel);
	useEffect(() => (isOn ? watchHandScanner((token) => open(token)) : undefined), [isOn]);
}
