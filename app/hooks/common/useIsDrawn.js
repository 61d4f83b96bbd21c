import { useEffect, useState } from "react";

/**
 * False for a screen's first frame. What is not looked at first waits for it, so that a press shows
 * sooner. A deferred value would start over at each reply, which on a slow device takes seconds.
 */
export function useIsDrawn() {
	const [isDrawn, setIsDrawn] = useState(false);

	useEffect(() => {
		const frame = requestAnimationFrame(() => setIsDrawn(true));
		return () => cancelAnimationFrame(frame);
	}, []);

	return isDrawn;
}
