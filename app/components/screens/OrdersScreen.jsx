import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useTableRows } from "../../hooks/board/useSearch";
import { useEntry } from "../../hooks/common/useEntry";
import { useTableExport } from "../../hooks/exports/useTableExport";
import { useSelection } from "../../hooks/table/useSelection";
import { useTableFilters } from "../../hooks/table/useTableFilters";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { boardLists } from "../../stores/boards";
import Screen from "../shell/Screen";
import BulkBar from "../table/BulkBar";
import OrderTable from "../table/OrderTable";
import TableFilters from "../table/TableFilters";
import Button from "../ui/Button";
import Loaded from "../ui/Loaded";

/** The orders of one board or of all, open or finished, to sort, filter and act on together. */
export default function OrdersScreen() {
	const { t } = useTranslation();
	const { id: workshopId, isAdmin } = useWorkshop();
	const isDesk = useIsDesk();
	const table = useTableFilters();
	const entry = useTableRows(table.filters);
	const [exportRows, isExporting] = useTableExport();
	const [isSelecting, setIsSelecting] = useState(false);

	const { sort: _sort, sort_field_ids: _ids, direction: _direction, ...chosen } = table.filters;
	const selection = useSelection(JSON.stringify([chosen, isSelecting]));

	const boardsEntry = useEntry(boardLists, workshopId);
	const all = boardsEntry.data?.items;
	const boards = useMemo(
		() => all?.filter(({ id }) => id === (chosen.board_id ?? id)),
		[all, chosen.board_id],
	);

	const actions = (
		<>
			{isAdmin && !isSelecting && (
				<Button
					kind="quiet"
					icon={isDesk && "download-outline"}
					label={t("Export")}
					isBusy={isExporting}
					onPress={() => exportRows(table.filters)}
				/>
			)}
			{!isDesk && (
				<Button
					kind="quiet"
					label={isSelecting ? t("Stop selecting") : t("Select")}
					onPress={() => setIsSelecting(!isSelecting)}
				/>
			)}
		</>
	);

	return (
		<Screen
			isFullWidth
			entry={entry}
			title={(chosen.board_id && boards?.[0]?.name) ?? t("All orders")}
			subtitle={entry.data && t("{{count}} orders", { count: entry.data.total })}
			actions={actions}
		>
			<Loaded entry={boardsEntry}>
				{() => (
					<>
						<TableFilters table={table} boards={all} />
						<Loaded entry={entry}>
							{({ items }) => (
								<OrderTable
									placeKey={entry.shownKey}
									rows={items}
									boards={boards}
									table={table}
									selection={selection}
									isSelecting={isSelecting}
									onMore={entry.loadMore}
								/>
							)}
						</Loaded>
						<BulkBar selection={selection} boards={all} />
					</>
				)}
			</Loaded>
		</Screen>
	);
}
