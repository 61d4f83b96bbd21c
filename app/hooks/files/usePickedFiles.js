import { isPhoto } from "../../../rules/files.js";
import { pickFiles } from "../../services/device/picking";
import { showProblem } from "../../stores/useOverlays";
import { useDroppedFiles } from "./useDroppedFiles";
import { sizeProblem } from "./useFileActions";

/** Calls `onPicked` with the files that can be attached later, and names the others at once. */
export function usePickedFiles(onPicked) {
	function take(files) {
		// A photo is made smaller before it is sent, and some pickers do not tell a size.
		const problemOf = ({ name, mime, size = 1 }) => !isPhoto(mime) && sizeProblem(name, size);
		const problems = files.map(problemOf).filter(Boolean);

		if (problems.length > 0) showProblem({ message: problems.join("\n") });
		onPicked(files.filter((file) => !problemOf(file)));
	}

	return {
		pick: () => pickFiles({ multiple: true }).then(take, showProblem),
		isHovering: useDroppedFiles(take),
	};
}
