import { useCallback } from "react";
import { DataTable, ThemeProvider } from "react-native-paper";
import { SPACE } from "../../constants/Theme";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
import { themedStyles, useTheme } from "../../hooks/theme/useTheme";
import { layout, Reading } from "./Layout";
import { loadQuietly } from "./List";
import LongList from "./LongList";
import { View } from "./primitives";
import Text from "./Text";

/**
 * `items` at one line each, under `columns` of `{ key, title, share, isNumeric, render(item) }`.
 * With `onOpen` each line is a button. It scrolls by itself, unless it `isShort` and part of a page.
 */
export default function Table({
	label,
	items,
	columns,
	header,
	empty,
	isShort,
	onOpen,
	onMore,
	testIdOf,
	styleOf,
	placeKey,
}) {
	const styles = useStyles();
	const { touch } = useTheme();

	const renderRow = useCallback(
		(item) => (
			<DataTable.Row
				key={item.id}
				role={onOpen && "button"}
				testID={testIdOf?.(item)}
				style={[styles.row, styleOf?.(item)]}
				{...(onOpen ? { onPress: () => onOpen(item) } : { "aria-disabled": false })}
			>
				{columns.map((column) => (
					<Cell key={column.key} column={column} content={column.render(item)} />
				))}
			</DataTable.Row>
		),
		[columns, onOpen, styleOf, styles, testIdOf],
	);

	const titles = items.length > 0 && (
		<DataTable.Header style={styles.row}>
			{columns.map((column) => (
				<Cell key={column.key} isTitle column={column} content={column.title} />
			))}
		</DataTable.Header>
	);

	return (
		<ThemeProvider theme={usePaperTheme()}>
			{isShort ? (
				<DataTable role="group" aria-label={label}>
					{header}
					{titles || empty}
					{items.map(renderRow)}
				</DataTable>
			) : (
				<Reading gap="none" role="group" aria-label={label} style={[layout.grow, layout.inset]}>
					{header}
					{titles}
					<LongList
						items={items}
						renderItem={renderRow}
						rowHeight={touch.main}
						empty={empty}
						placeKey={placeKey}
						onNearEnd={onMore && (() => loadQuietly(onMore))}
					/>
				</Reading>
			)}
		</ThemeProvider>
	);
}

// Paper's own cell is a button, and a row full of those could not be one itself.
function Cell({ column: { share = 1, isNumeric }, content, isTitle }) {
	const styles = useStyles();
	const isText = typeof content === "string" || typeof content === "number";

	return (
		<View style={[styles.cell, { flex: share }, isNumeric && styles.numeric]}>
			{isText ? (
				<Text lines={1} {...(isTitle && { size: "small", tone: "muted", bold: true })}>
					{content}
				</Text>
			) : (
				content
			)}
		</View>
	);
}

const useStyles = themedStyles(({ touch }) => ({
	row: { minHeight: touch.main, paddingHorizontal: SPACE.xs },
	cell: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingHorizontal: SPACE.sm },
	numeric: { justifyContent: "flex-end" },
}));
