import { useCallback } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/Theme";
import { layout, Reading } from "./Layout";
import LongList from "./LongList";

/** A long list at reading width. `onMore` is called near its end. */
export default function List({ renderItem, header, onMore, ...props }) {
	return (
		<LongList
			renderItem={useCallback(
				(item) => (
					<Reading style={layout.inset}>{renderItem(item)}</Reading>
				),
				[renderItem],
			)}
			header={header ? <Reading style={layout.inset}>{header}</Reading> : null}
			onNearEnd={onMore && (() => loadQuietly(onMore))}
			contentStyle={styles.content}
			{...props}
		/>
	);
}

/** A failed page is asked for again at the next scroll, and the offline banner says why. */
export const loadQuietly = (onMore) => onMore().catch(() => {});

const styles = StyleSheet.create({ content: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg } });
