// FlashList lays a browser's page out anew for every few rows that it adds. This list draws its
// first screenful at once, from a guess at `rowHeight`.
import { useVirtualizer } from "@tanstack/react-virtual";
import {
	memo,
	useCallback,
	useEffect,
	useEffectEvent,
	useImperativeHandle,
	useLayoutEffect,
	useRef,
	useState,
} from "react";
import { StyleSheet } from "react-native";
import { usePlace } from "../../hooks/shell/usePlace";
import { View } from "./primitives";

// About what bars and headings take of the window.
const FRAME_HEIGHT = 240;
const SPARE_ROWS = 3;
const NEAR_END = { rows: 5, pixels: 200 };

export default function LongList({
	ref,
	items,
	renderItem,
	header,
	empty,
	startsAtEnd,
	onNearEnd,
	contentStyle,
	rowHeight = 80,
	placeKey = "list",
}) {
	const [placeBefore, notePlace] = usePlace(placeKey);
	const scroller = useRef(null);
	// Rows beyond the view keep a scroll filled and give Tab somewhere to go. A first drawing needs none.
	const [isInUse, setIsInUse] = useState(false);
	const [isScrolled, setIsScrolled] = useState(false);
	const beginUse = () => setIsInUse(true);
	function noteScroll() {
		beginUse();
		const { scrollTop } = scroller.current;
		setIsScrolled(scrollTop > 0);
		notePlace(scrollTop > 0 && list.getVirtualItemForOffset(scrollTop)?.index);
	}
	const height = Math.max(rowHeight, innerHeight - FRAME_HEIGHT);
	// eslint-disable-next-line react-hooks/incompatible-library -- no compiler memoises this app
	const list = useVirtualizer({
		count: items.length,
		getItemKey: useCallback((index) => items[index].id, [items]),
		getScrollElement: () => scroller.current,
		estimateSize: () => rowHeight,
		initialRect: { width: 0, height },
		overscan: isInUse ? SPARE_ROWS : 0,
		// "end" keeps the rows in view still while others come and go. At the top, a new row has to show.
		anchorTo: startsAtEnd || isScrolled ? "end" : "start",
		...(startsAtEnd && {
			followOnAppend: true,
			scrollEndThreshold: NEAR_END.pixels,
			initialOffset: () => Math.max(0, items.length * rowHeight - height),
		}),
	});
	const rows = list.getVirtualItems();

	useImperativeHandle(
		ref,
		() => ({
			scrollToEnd: () => list.scrollToEnd(),
			scrollToTop: () => isScrolled && list.scrollToOffset(0),
		}),
		[list, isScrolled],
	);
	useEffect(() => (startsAtEnd ? holdBottomEdge(scroller.current) : undefined), [startsAtEnd]);
	useLayoutEffect(() => {
		if (startsAtEnd) list.scrollToEnd();
		else if (placeBefore) list.scrollToIndex(placeBefore, { align: "start" });
	}, [list, placeBefore, startsAtEnd]);

	const isNearEnd = rows.at(-1)?.index >= items.length - NEAR_END.rows;
	const tellNearEnd = useEffectEvent(() => onNearEnd?.());
	useEffect(() => void (isNearEnd && tellNearEnd()), [isNearEnd, items.length]);

	return (
		<View
			ref={scroller}
			tabIndex={startsAtEnd ? 0 : undefined}
			style={styles.scroller}
			onScroll={noteScroll}
			onKeyUp={beginUse}
		>
			<View style={[startsAtEnd && styles.atEnd, contentStyle]}>
				{header}
				{items.length === 0 && empty}
				<div
					style={{
						boxSizing: "border-box",
						height: list.getTotalSize(),
						paddingTop: rows[0]?.start,
					}}
				>
					{rows.map(({ key, index }) => (
						<View key={key} ref={list.measureElement} data-index={index}>
							<Item item={items[index]} renderItem={renderItem} />
						</View>
					))}
				</div>
			</View>
		</View>
	);
}

/** Keeps the lowest rows in view when a keyboard or a growing input takes the list's room. */
function holdBottomEdge(element) {
	let height = element.clientHeight;
	const observer = new ResizeObserver(() => {
		element.scrollTop += Math.max(0, height - element.clientHeight);
		height = element.clientHeight;
	});
	observer.observe(element);
	return () => observer.disconnect();
}

const Item = memo(function Item({ item, renderItem }) {
	return renderItem(item);
});

const styles = StyleSheet.create({
	// The list keeps its own place as rows above are measured, which the browser would do again.
	scroller: { flex: 1, overflowX: "hidden", overflowY: "auto", overflowAnchor: "none" },
	atEnd: { marginTop: "auto" },
});
