import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useAddressParam } from "../common/useAddressParam";
import { useOpenCardId } from "../shell/useOpenCardId";
import { usePlace } from "../shell/usePlace";

/**
 * Scrolls a row of `columns`, each `step` from the last. The leftmost stage is kept in the address.
 * A filter's matches and the open order are brought into view.
 */
export function useStagePager({ columns, step, filterKey }) {
	const pager = useRef(null);
	const [stageId, setStageId] = useAddressParam("stage");
	const [viewWidth, setViewWidth] = useState(0);
	const [offsetBefore, noteOffset] = usePlace("columns");
	const openId = useOpenCardId();

	const current = Math.max(
		0,
		columns.findIndex(({ stage }) => stage.id === stageId),
	);
	const whollyInView = Math.max(1, Math.floor(viewWidth / step));
	const showColumn = (index) => pager.current.scrollTo({ x: index * step, animated: false });

	function reveal(isWanted) {
		const index = columns.findIndex(isWanted);
		if (!viewWidth || index < 0) return;
		if (columns.slice(current, current + whollyInView).some(isWanted)) return;

		showColumn(index < current ? index : index - whollyInView + 1);
	}

	// Turning the phone changes the columns' width, and the same stage has to stay in view.
	const showCurrent = useEffectEvent(() => {
		const place = Math.round(offsetBefore / step) === current ? offsetBefore / step : current;
		if (place > 0) showColumn(place);
	});
	useEffect(() => void showCurrent(), [step]);

	const showMatches = useEffectEvent(() => filterKey && reveal(({ cards }) => cards.length > 0));
	useEffect(() => void showMatches(), [filterKey, viewWidth]);

	const showOpenCard = useEffectEvent(
		() => openId && reveal(({ cards }) => cards.some(({ id }) => id === openId)),
	);
	useEffect(() => void showOpenCard(), [openId, viewWidth]);

	function onScroll({ nativeEvent }) {
		noteOffset(nativeEvent.contentOffset.x);

		const index = Math.round(nativeEvent.contentOffset.x / step);
		if (index !== current) setStageId(index > 0 ? (columns[index]?.stage.id ?? stageId) : "");
	}

	const onLayout = ({ nativeEvent }) => setViewWidth(nativeEvent.layout.width);

	return { pager, current, showColumn, onScroll, onLayout };
}
