import { useCallback } from "react";
import { ScrollView } from "react-native";
import { DataTable, ThemeProvider } from "react-native-paper";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
import { useTheme } from "../../hooks/theme/useTheme";
import { layout, Reading } from "./Layout";
import { loadQuietly } from "./List";
import LongList from "./LongList";
import { TableHead, TableRow } from "./TableRows";

// The tick and the rows' padding.
const BESIDE_COLUMNS = 64;

/**
 * `items` at one line each, under `columns` of `{ key, title, share, minWidth, isNumeric,
 * isSortable, render(item) }`. It scrolls by itself, unless it `isShort` and part of a page.
 * With `onSelect` each line has a tick, which is named by `nameOf(item)` and on for the ids in the
 * set `selected`. `sort` is `{ key, isDescending }`.
 */
export default function Table({
	label,
	items,
	columns,
	header,
	empty,
	isShort,
	placeKey,
	testIdOf,
	styleOf,
	nameOf,
	selected,
	sort,
	onOpen,
	onMore,
	onSelect,
	onSelectAll,
	onSort,
}) {
	const { touch } = useTheme();
	const minWidth = columns.reduce((sum, column) => sum + (column.minWidth ?? 0), BESIDE_COLUMNS);

	const renderRow = useCallback(
		(item) => (
			<TableRow
				key={item.id}
				item={item}
				columns={columns}
				name={nameOf?.(item)}
				testID={testIdOf?.(item)}
				style={styleOf?.(item)}
				isSelected={selected?.has(item.id)}
				onOpen={onOpen}
				onSelect={onSelect}
			/>
		),
		[columns, nameOf, onOpen, onSelect, selected, styleOf, testIdOf],
	);

	const rows = isShort ? (
		items.map(renderRow)
	) : (
		<LongList
			items={items}
			renderItem={renderRow}
			rowHeight={touch.main}
			placeKey={placeKey}
			onNearEnd={onMore && (() => loadQuietly(onMore))}
		/>
	);

	return (
		<ThemeProvider theme={usePaperTheme()}>
			<Reading gap="sm" style={!isShort && [layout.grow, layout.inset]}>
				{header}
				{items.length === 0 ? (
					empty
				) : (
					<ScrollView horizontal contentContainerStyle={{ width: "100%", minWidth }}>
						<DataTable role="group" aria-label={label}>
							<TableHead
								columns={columns}
								sort={sort}
								areAllSelected={items.every(({ id }) => selected?.has(id))}
								onSelectAll={onSelectAll}
								onSort={onSort}
							/>
							{rows}
						</DataTable>
					</ScrollView>
				)}
			</Reading>
		</ThemeProvider>
	);
}
