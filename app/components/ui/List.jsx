import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/Theme";
import { layout, Reading } from "./Layout";

const keyOf = (item) => item.id;
const NO_ANCHOR = { disabled: true };

/** A long list at reading width. `onMore` is called near its end. */
export default function List({ items, renderItem, header, empty, onMore, ...props }) {
	return (
		<FlashList
			data={items}
			keyExtractor={keyOf}
			renderItem={({ item }) => <Reading style={layout.inset}>{renderItem(item)}</Reading>}
			ListHeaderComponent={header ? <Reading style={layout.inset}>{header}</Reading> : null}
			ListEmptyComponent={empty}
			// A failed page is asked for again at the next scroll, and the offline banner says why.
			onEndReached={onMore && (() => onMore().catch(() => {}))}
			maintainVisibleContentPosition={NO_ANCHOR}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg } });
