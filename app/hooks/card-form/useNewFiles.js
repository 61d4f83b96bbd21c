import { useState } from "react";
import { pickFiles } from "../../services/device/picking";
import { showProblem } from "../../stores/useOverlays";
import { attachFile } from "../files/useFileActions";

/** The files for an order that does not exist yet. */
export function useNewFiles() {
	const [picked, setPicked] = useState([]);

	async function attachTo(card) {
		for (const file of picked) await attachFile(card, file);
	}

	return {
		picked,
		pick: () =>
			pickFiles({ multiple: true }).then(
				(files) => setPicked((held) => [...held, ...files]),
				showProblem,
			),
		remove: (file) => setPicked(picked.filter((other) => other !== file)),
		attachTo,
	};
}
