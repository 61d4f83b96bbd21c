import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useBoard, useColumns, useLayout } from "../../hooks/board/useBoardData";
import { useBoardFilters } from "../../hooks/board/useBoardFilters";
import { showMoveProblem, useMove } from "../../hooks/card/useMoveActions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import Columns from "../board/Columns";
import Filters from "../board/Filters";
import HandedOn from "../board/HandedOn";
import Screen from "../shell/Screen";
import Banner from "../ui/Banner";
import { FloatingAdd, IconButton } from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { layout, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";

export default function BoardScreen({ navigation, route }) {
	const { t } = useTranslation();
	const { id } = route.params;
	const { isAdmin, worksIn, ifPlanAllows } = useWorkshop();
	const entry = useBoard(id);
	const board = entry.data;
	const canAdd = board && !board.archived && board.stages.some((stage) => worksIn(stage.id));

	return (
		<Screen
			overTabs
			isFullWidth
			entry={entry}
			title={board?.name ?? (entry.error && t("Board"))}
			subtitle={board?.archived && t("Archived, and read-only")}
			actions={
				board && (
					<>
						<IconButton
							icon="checkmark-done"
							label={t("Finished orders")}
							onPress={() => navigation.navigate("Finished", { id })}
						/>
						{isAdmin && (
							<IconButton
								icon="create-outline"
								label={t("Edit board")}
								onPress={() => navigation.navigate("EditBoard", { id })}
							/>
						)}
					</>
				)
			}
		>
			<HandedOn boardId={id} />
			{canAdd && board.cards.length === 0 && (
				<Stack style={layout.inset}>
					<Banner text={t("No open orders here. Press + to add one.")} />
				</Stack>
			)}
			<Loaded entry={entry}>{(data) => <Board data={data} />}</Loaded>
			{canAdd && (
				<FloatingAdd
					label={t("New order")}
					onPress={() =>
						ifPlanAllows("card", () => navigation.navigate("NewCard", { boardId: id }))
					}
				/>
			)}
		</Screen>
	);
}

function Board({ data }) {
	const { t } = useTranslation();
	const board = useLayout(data);
	const { filters, changeFilters, shown, filterKey } = useBoardFilters(board, data.cards);
	const columns = useColumns(board, data.cards, shown);
	const move = useMove(board);
	const drop = useCallback((card, stageId) => move(card, stageId).catch(showMoveProblem), [move]);

	if (columns.length === 0) {
		return (
			<EmptyState
				icon="checkmark-done"
				title={t("Nothing here is yours now")}
				text={t("An order shows here while you hold it.")}
			/>
		);
	}
	return (
		<>
			<Filters filters={filters} onChange={changeFilters} />
			<Columns columns={columns} board={board} filterKey={filterKey} onDrop={drop} />
		</>
	);
}
