import { useState } from "react";

/** An entry that keeps its last data, so that a form outlives a refusal with all that was typed. */
export function useLastLoaded(entry) {
	const [kept, setKept] = useState(entry.data);
	if (entry.data && entry.data !== kept) setKept(entry.data);
	return { ...entry, data: entry.data ?? kept };
}
