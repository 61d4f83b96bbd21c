import { useRef, useState } from "react";
import { changeProfile } from "../../stores/account";
import { refreshAlarms } from "../../stores/push";
import { showProblem } from "../../stores/useOverlays";
import { useAccount } from "../workshop/useWorkshop";

/** Gives `[muted, setMuted]`. A change shows at once, and quick ones are saved one after another. */
export function useMutedKinds() {
	const saved = useAccount((me) => me.user.muted_kinds);
	const [unsaved, setUnsaved] = useState(null);
	const saving = useRef(Promise.resolve());

	function setMuted(kinds) {
		setUnsaved(kinds);
		saving.current = saving.current
			.then(() => changeProfile({ muted_kinds: kinds }))
			.then(refreshAlarms, showProblem)
			.then(() => setUnsaved((latest) => (latest === kinds ? null : latest)));
	}
	return [unsaved ?? saved, setMuted];
}
