import { useEffect, useState } from "react";
import { labelToken } from "../../../rules/links.js";
import { awaitedLink, awaitLink } from "../../navigation/awaited";
import { stationNames } from "../../stores/stations";
import { showProblem } from "../../stores/useOverlays";
import { useEntry } from "../common/useEntry";
import { useHandScanner } from "../labels/useHandScanner";

// With nobody signed in there are no live events, and a new worker expects to find their name.
const REFRESH_INTERVAL = 10_000;

export function useStationNames(token) {
	const entry = useEntry(stationNames, token);

	useEffect(() => {
		const timer = setInterval(() => stationNames.invalidate(token), REFRESH_INTERVAL);
		return () => clearInterval(timer);
	}, [token]);

	return entry;
}

/** A label that is scanned at the names opens once somebody has signed in. */
export function useAwaitedLabel() {
	const [isAwaited, setIsAwaited] = useState(() => awaitedLink()?.name === "Code");

	function take(token) {
		if (!token) return showProblem({ reason: "unknown_code" });

		awaitLink({ name: "Code", params: { token } });
		setIsAwaited(true);
	}

	function drop() {
		awaitLink(null);
		setIsAwaited(false);
	}

	useHandScanner(take);
	return { isAwaited, onScanned: (text) => take(labelToken(text)), drop };
}
