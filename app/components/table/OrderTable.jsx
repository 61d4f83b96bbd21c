import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useShowOrder } from "../../hooks/board/useShowOrder";
import { useOpenCardId } from "../../hooks/shell/useOpenCardId";
import { useTheme } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describePlace } from "../board/CardParts";
import OrderList from "../board/OrderList";
import EmptyState from "../ui/EmptyState";
import List from "../ui/List";
import Table from "../ui/Table";
import Toggle from "../ui/Toggle";
import { orderColumns } from "./orderColumns";

const nameOfOrder = (card) => `#${card.number} ${card.title}`;
const testIdOf = (card) => `order-${card.number}`;

/** Rows at a desk. On a phone it is a list of cards, or of checkboxes while it `isSelecting`. */
export default function OrderTable({ rows, boards, table, selection, isSelecting, ...props }) {
	const { t } = useTranslation();
	const { isDesk } = useTheme();

	const list = {
		items: rows.filter((card) => boards.some(({ id }) => id === card.board_id)),
		empty: <NoRows table={table} />,
		...props,
	};

	if (isDesk) return <Rows label={t("Orders")} {...list} {...{ boards, table, selection }} />;
	return isSelecting ? <Ticks {...list} {...{ boards, selection }} /> : <OrderList {...list} />;
}

function Rows({ boards, table, selection, ...list }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const { zone, nameOf } = useWorkshop();
	const showOrder = useShowOrder();
	const openId = useOpenCardId();

	const hasJobNumbers = list.items.some((card) => card.reference);
	const columns = useMemo(
		() => orderColumns({ t, boards, zone, nameOf, hasJobNumbers }),
		[t, boards, zone, nameOf, hasJobNumbers],
	);

	return (
		<Table
			{...list}
			columns={columns}
			nameOf={nameOfOrder}
			testIdOf={testIdOf}
			styleOf={({ id }) => id === openId && { backgroundColor: colors.brandTint }}
			sort={table.sort}
			selected={selection.selected}
			onOpen={showOrder}
			onSort={(key) => table.sortBy(columns.find((column) => column.key === key))}
			onSelect={selection.toggle}
			onSelectAll={() => selection.toggleAll(list.items)}
		/>
	);
}

function Ticks({ boards, selection: { selected, toggle, toggleAll }, ...list }) {
	const { t } = useTranslation();
	const { nameOf } = useWorkshop();

	function detailOf(card) {
		const board = boards.find(({ id }) => id === card.board_id);
		const place = describePlace(card, board, boards.length > 1);
		return [place, nameOf(card.holder_id), card.customer].filter(Boolean).join(" · ");
	}

	return (
		<List
			{...list}
			header={
				<Toggle
					label={t("Select all")}
					value={selected.size > 0 && list.items.every(({ id }) => selected.has(id))}
					onChange={() => toggleAll(list.items)}
				/>
			}
			renderItem={(card) => (
				<Toggle
					label={nameOfOrder(card)}
					detail={detailOf(card)}
					value={selected.has(card.id)}
					onChange={() => toggle(card)}
				/>
			)}
		/>
	);
}

function NoRows({ table }) {
	const { t } = useTranslation();
	const widen = {
		label: t("Look in finished orders too"),
		onPress: () => table.change({ state: "all" }),
	};

	return (
		<EmptyState icon="search" title={t("Nothing matches")} action={!table.filters.state && widen} />
	);
}
