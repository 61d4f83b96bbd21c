import { useEffect, useState } from "react";
import { environment } from "../../services/device/environment";

// A browser remembers a failed import, and after an upgrade the file is gone.
const FAILED = { error: { reason: "offline", isTemporary: true }, reload: environment.reload };

/** An entry for the module that `load` gives, unless it is `loaded` already. */
export function useLoadedCode(loaded, load) {
	const [entry, setEntry] = useState({ data: loaded });

	useEffect(() => {
		if (entry.data || entry.error) return;
		load().then(
			(data) => setEntry({ data }),
			() => setEntry(FAILED),
		);
	}, [entry, load]);

	return entry;
}
