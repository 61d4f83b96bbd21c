import { useEffect, useState } from "react";
import { environment } from "../../services/device/environment";
import Loaded from "./Loaded";

// A browser remembers a failed import, and after an upgrade the file is gone.
const FAILED = { error: { reason: "offline", isTemporary: true }, reload: environment.reload };

/** The `load` of every part that lies over a screen. */
export const overlayLoads = [];

/** A component whose code comes later. React.lazy would hold even a loaded one back for a moment. */
export function lazyPart(importPart, { skeleton } = {}) {
	let loaded = null;
	const load = async () => (loaded = await importPart());

	function LazyPart(props) {
		const [entry, setEntry] = useState({ data: loaded });

		useEffect(() => {
			if (entry.data || entry.error) return;
			load().then(
				(data) => setEntry({ data }),
				() => setEntry(FAILED),
			);
		}, [entry]);

		return (
			<Loaded entry={entry} skeleton={skeleton}>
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
