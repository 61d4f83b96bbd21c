import { useTranslation } from "react-i18next";
import { DataTable } from "react-native-paper";
import { SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import Icon from "./Icon";
import { Row } from "./Layout";
import { View } from "./primitives";
import Text from "./Text";
import { Tick } from "./Toggle";
import Touchable from "./Touchable";

export function TableHead({ columns, sort, areAllSelected, onSelectAll, onSort }) {
	const { t } = useTranslation();
	const styles = useStyles();

	return (
		<Row gap="none">
			{onSelectAll && (
				<Tick label={t("Select all")} value={areAllSelected} onChange={onSelectAll} />
			)}
			<DataTable.Header style={styles.row}>
				{columns.map((column) => (
					<Title key={column.key} column={column} sort={sort} onSort={onSort} />
				))}
			</DataTable.Header>
		</Row>
	);
}

function Title({ column, sort, onSort }) {
	const { t } = useTranslation();
	const { key, title, isSortable } = column;
	const isSorted = sort?.key === key;

	const order = sort?.isDescending
		? t("{{title}}, sorted downwards", { title })
		: t("{{title}}, sorted upwards", { title });
	const sorting = isSortable && {
		label: isSorted ? order : t("Sort by {{title}}", { title }),
		onPress: () => onSort(key),
	};

	return (
		<Cell column={column} {...sorting}>
			<Text bold lines={1} size="small" tone={isSorted ? "text" : "muted"}>
				{title}
			</Text>
			{isSorted && <Icon name={sort.isDescending ? "arrow-down" : "arrow-up"} size={14} />}
		</Cell>
	);
}

export function TableRow({ item, columns, name, testID, style, isSelected, onOpen, onSelect }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const opening = onOpen ? { role: "button", onPress: () => onOpen(item) } : { tabIndex: -1 };

	return (
		<Row gap="none" style={style}>
			{onSelect && (
				<Tick
					label={t("Select {{name}}", { name })}
					value={isSelected}
					onChange={() => onSelect(item)}
				/>
			)}
			<DataTable.Row testID={testID} style={styles.row} {...opening}>
				{columns.map((column) => (
					<Cell key={column.key} column={column}>
						{asText(column.render(item))}
					</Cell>
				))}
			</DataTable.Row>
		</Row>
	);
}

const asText = (content) =>
	["string", "number"].includes(typeof content) ? <Text lines={1}>{content}</Text> : content;

// Paper's own cell is a button, and a row that is one cannot hold others.
function Cell({ column: { share = 1, minWidth, isNumeric }, ...props }) {
	const styles = useStyles();
	const Frame = props.onPress ? Touchable : View;

	return (
		<Frame
			style={[styles.cell, { flex: share, minWidth }, isNumeric && styles.numeric]}
			{...props}
		/>
	);
}

const useStyles = themedStyles(({ touch }) => ({
	row: { flex: 1, minHeight: touch.main, paddingHorizontal: SPACE.xs },
	cell: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingHorizontal: SPACE.sm },
	numeric: { justifyContent: "flex-end" },
}));
