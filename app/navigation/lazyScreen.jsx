import { useEffect, useState } from "react";
import Loaded from "../components/ui/Loaded";
import { environment } from "../services/device/environment";

/** A screen whose code comes later. React.lazy would hold even a loaded one back for a moment. */
export function lazyScreen(importScreen) {
	let loaded = null;
	const load = async () => (loaded = await importScreen());

	function LazyScreen(props) {
		const [entry, setEntry] = useState({ data: loaded });
		useEffect(() => {
			if (entry.data || entry.error) return;
			load().then(
				(data) => setEntry({ data }),
				// A browser remembers a failed import, and after an upgrade the file is gone.
				() =>
					setEntry({ error: { reason: "offline", isTemporary: true }, reload: environment.reload }),
			);
		}, [entry]);
		return <Loaded entry={entry}>{({ default: Screen }) => <Screen {...props} />}</Loaded>;
	}
	return Object.assign(LazyScreen, { load });
}
