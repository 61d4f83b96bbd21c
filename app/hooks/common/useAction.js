import { useRef, useState } from "react";
import { showProblem } from "../../stores/useOverlays";

/** Gives `[run, isBusy]`. A second tap does nothing while the first is under way, and a failure is shown. */
export function useAction(action, onFailure = showProblem) {
	const [isBusy, setIsBusy] = useState(false);
	const isRunning = useRef(false);

	async function run(...args) {
		if (isRunning.current) return;
		isRunning.current = true;
		setIsBusy(true);
		try {
			await action(...args);
		} catch (error) {
			onFailure(error);
		} finally {
			isRunning.current = false;
			setIsBusy(false);
		}
	}

	return [run, isBusy];
}
