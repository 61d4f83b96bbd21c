import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TABLE_DATES, TABLE_STATES } from "../../../rules/table.js";
import { useConcernWords } from "../../hooks/board/useConcernWords";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import Button from "../ui/Button";
import DayPicker from "../ui/DayPicker";
import Field from "../ui/Field";
import { layout, Row, Stack } from "../ui/Layout";
import { View } from "../ui/primitives";
import SearchBox from "../ui/SearchBox";
import Select from "../ui/Select";
import Sheet from "../ui/Sheet";

const ON_A_PHONE = ["board_id", "state", "stage_id", "holder_id"];
const FOLDED = ["customer", "from", "to"];

/** At a desk the usual filters stand in a row and the rest unfold. A phone has them in a sheet. */
export default function TableFilters({ table, boards }) {
	const { t } = useTranslation();
	const isDesk = useIsDesk();
	const inUse = [...FOLDED, ...(isDesk ? [] : ON_A_PHONE)].filter((name) => table.filters[name]);
	const [isOpen, setIsOpen] = useState(isDesk && inUse.length > 0);

	const name = isDesk ? t("Customer and dates") : t("Filter");
	const close = () => setIsOpen(false);

	return (
		<Stack gap="sm" style={layout.inset}>
			<Row wrap={isDesk}>
				<SearchBox label={t("Search these orders")} style={styles.search} {...table.field("q")} />
				{isDesk && <UsualFilters hideLabel table={table} boards={boards} />}
				<Button
					icon="funnel-outline"
					label={inUse.length ? `${name} (${inUse.length})` : name}
					aria-expanded={isOpen}
					onPress={() => setIsOpen(!isOpen)}
				/>
			</Row>

			{isOpen && isDesk && (
				<Row wrap style={styles.atTheFoot}>
					<OtherFilters table={table} />
				</Row>
			)}
			{isOpen && !isDesk && (
				<Sheet
					title={name}
					footer={<Button grow kind="main" label={t("Show the orders")} onPress={close} />}
					onClose={close}
				>
					<UsualFilters table={table} boards={boards} />
					<OtherFilters table={table} />
				</Sheet>
			)}
		</Stack>
	);
}

const Cell = (props) => <View style={useIsDesk() && styles.cell} {...props} />;

/** A filter whose first option stands for none being chosen. */
const Choice = ({ options, ...props }) => (
	<Cell>
		<Select options={options} placeholder={options[0].label} {...props} />
	</Cell>
);

const withDefault = (names, labels) =>
	names.map((name, index) => ({ value: index ? name : null, label: labels[name] }));

function UsualFilters({ table: { filters, field, change }, boards, hideLabel }) {
	const { t } = useTranslation();
	const concerns = Object.entries(useConcernWords()).map(([name, { label }]) => [name, label]);
	const people = usePeopleOptions(t("Any holder"));

	const states = withDefault(TABLE_STATES, {
		...Object.fromEntries(concerns),
		open: t("Open orders"),
		finished: t("Finished orders"),
		done: t("Done"),
		cancelled: t("Cancelled"),
		all: t("Open and finished"),
	});
	const chosen = boards.filter(({ id }) => id === (filters.board_id ?? id));
	const stages = chosen.flatMap((board) =>
		board.stages.map(({ id, name }) => ({
			value: id,
			label: chosen.length > 1 ? `${board.name} · ${name}` : name,
		})),
	);

	return (
		<>
			{boards.length > 1 && (
				<Choice
					label={t("Board")}
					hideLabel={hideLabel}
					options={[
						{ value: null, label: t("All boards") },
						...boards.map(({ id, name }) => ({ value: id, label: name })),
					]}
					value={filters.board_id ?? null}
					onChange={(id) => change({ board_id: id, stage_id: null })}
				/>
			)}
			<Choice label={t("State")} hideLabel={hideLabel} options={states} {...field("state")} />
			<Choice
				label={t("Stage")}
				hideLabel={hideLabel}
				options={[{ value: null, label: t("Any stage") }, ...stages]}
				{...field("stage_id")}
			/>
			<Choice
				label={t("Holder")}
				hideLabel={hideLabel}
				options={[...people, { value: "nobody", label: t("Nobody") }]}
				{...field("holder_id")}
			/>
		</>
	);
}

function OtherFilters({ table: { field } }) {
	const { t } = useTranslation();
	const dates = withDefault(TABLE_DATES, {
		created: t("Entered"),
		due: t("Deadline"),
		promised: t("Promised for"),
		closed: t("Finished"),
	});

	return (
		<>
			<Cell>
				<Field label={t("Customer")} {...field("customer")} />
			</Cell>
			<Choice label={t("Which date")} options={dates} {...field("date")} />
			<Cell>
				<DayPicker canClear label={t("From")} {...field("from")} />
			</Cell>
			<Cell>
				<DayPicker canClear label={t("To")} {...field("to")} />
			</Cell>
		</>
	);
}

const styles = StyleSheet.create({
	search: { flexGrow: 1, flexShrink: 1, flexBasis: 180, maxWidth: 360 },
	cell: { width: 180 },
	atTheFoot: { alignItems: "flex-end" },
});
