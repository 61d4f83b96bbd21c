import { useEffect, useRef, useState } from "react";
import { MINUTE } from "../../../rules/time.js";
import { environment } from "../../services/device/environment";
import { keepScreenAwake } from "../../services/device/television";
import { walls } from "../../stores/displays";
import { useClock } from "../common/useClock";
import { useEntry } from "../common/useEntry";

const REFRESH_INTERVAL = 10_000;
const PAGE_TIME = 12_000;
const OLD_AFTER = MINUTE;

/** A display's entry. It asks again and again, so nobody has to go to it after a restart. */
export function useWall(token) {
	const entry = useEntry(walls, token);
	const isOld = useClock((now) => now - entry.savedAt > OLD_AFTER);

	useEffect(() => {
		keepScreenAwake();
		const timer = setInterval(() => walls.invalidate(token), REFRESH_INTERVAL);
		return () => clearInterval(timer);
	}, [token]);

	const release = entry.data?.release;
	const firstRelease = useRef();
	useEffect(() => {
		firstRelease.current ??= release;
		if (release && release !== firstRelease.current) environment.loadNewRelease();
	}, [release]);

	return { ...entry, isOld };
}

/** Which of `count` pages is showing. */
export function useTurningPage(count) {
	const [page, setPage] = useState(0);
	const shown = page < count ? page : 0;

	useEffect(() => {
		if (count < 2) return undefined;

		const timer = setTimeout(() => setPage(shown + 1 < count ? shown + 1 : 0), PAGE_TIME);
		return () => clearTimeout(timer);
	}, [shown, count]);

	return shown;
}
