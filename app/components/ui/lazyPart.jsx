import { useLoadedCode } from "../../hooks/shell/useLoadedCode";
import Loaded from "./Loaded";

/** The `load` of every part that lies over a screen. */
export const overlayLoads = [];

/** A component whose code comes later. React.lazy would hold even a loaded one back for a moment. */
export function lazyPart(importPart, { skeleton } = {}) {
	let loaded = null;
	const load = async () => (loaded = await importPart());

	function LazyPart(props) {
		return (
			<Loaded entry={useLoadedCode(loaded, load)} skeleton={skeleton}>
				{({ default: Part }) => <Part {...props} />}
			</Loaded>
		);
	}

	return Object.assign(LazyPart, { load });
}

/** Keeps what is drawn with Paper out of the board page's first script. */
export function lazyOverlay(importPart) {
	const Overlay = lazyPart(importPart, { skeleton: null });
	overlayLoads.push(Overlay.load);
	return Overlay;
}
