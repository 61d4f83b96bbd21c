import { FlashList } from "@shopify/flash-list";

const keyOf = (item) => item.id;
// A more urgent card that arrives on top has to come into view.
const NO_ANCHOR = { disabled: true };
const FROM_THE_END = {
	startRenderingFromBottom: true,
	autoscrollToBottomThreshold: 0.3,
	animateAutoScrollToBottom: false,
};

/** Draws only the rows near the view. One that `startsAtEnd` also follows what is added there. */
export default function LongList({
	ref,
	items,
	renderItem,
	kindOf,
	header,
	empty,
	startsAtEnd,
	onNearEnd,
	contentStyle,
}) {
	return (
		<FlashList
			ref={ref}
			data={items}
			keyExtractor={keyOf}
			renderItem={({ item }) => renderItem(item)}
			getItemType={kindOf}
			ListHeaderComponent={header}
			ListEmptyComponent={empty}
			onEndReached={onNearEnd}
			maintainVisibleContentPosition={startsAtEnd ? FROM_THE_END : NO_ANCHOR}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={contentStyle}
		/>
	);
}
