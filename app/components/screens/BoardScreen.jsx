import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { SPACE } from "../../constants/Theme";
import { useBoard, useColumns, useLayout } from "../../hooks/board/useBoardData";
import { useBoardFilters, useFiltered, useUnfolding } from "../../hooks/board/useBoardFilters";
import { showMoveProblem, useMove } from "../../hooks/card/useMoveActions";
import { useIsWide } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import BoardActions from "../board/BoardActions";
import Columns from "../board/Columns";
import Filters from "../board/Filters";
import HandedOn from "../board/HandedOn";
import Screen from "../shell/Screen";
import Banner from "../ui/Banner";
import Button, { FloatingAdd, IconButton } from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { layout, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";

const BESIDE_ACTIONS = { marginLeft: SPACE.sm, marginRight: SPACE.md };

export default function BoardScreen({ navigation, route }) {
	const { t } = useTranslation();
	const { id } = route.params;
	const { isAdmin, worksIn, ifPlanAllows } = useWorkshop();
	const isWide = useIsWide();
	const filters = useBoardFilters();
	const unfolded = useUnfolding(filters);
	const entry = useBoard(id);

	const board = entry.data;
	const canAdd = board && !board.archived && board.stages.some((stage) => worksIn(stage.id));
	const newOrder = {
		label: t("New order"),
		onPress: () => ifPlanAllows("card", () => navigation.navigate("NewCard", { boardId: id })),
	};
	const importing = {
		label: t("Import a spreadsheet"),
		onPress: () => navigation.navigate("Import", { id }),
	};

	const actions = board && (
		<>
			{!isWide && <UnfoldButtons unfolded={unfolded} />}
			<BoardActions board={board} />
			{isWide && canAdd && <Button kind="main" icon="add" style={BESIDE_ACTIONS} {...newOrder} />}
		</>
	);

	return (
		<Screen
			overTabs
			isFullWidth
			entry={entry}
			title={board?.name ?? (entry.error && t("Board"))}
			subtitle={board?.archived && t("Archived, and read-only")}
			actions={actions}
		>
			<HandedOn boardId={id} />
			{canAdd && board.cards.length === 0 && (
				<Stack style={layout.inset}>
					<Banner
						text={t("No open orders here. Press + to add one.")}
						action={isAdmin && importing}
					/>
				</Stack>
			)}
			<Loaded entry={entry}>
				{(data) => <Board data={data} filters={filters} unfolded={unfolded} />}
			</Loaded>
			{!isWide && canAdd && <FloatingAdd {...newOrder} />}
		</Screen>
	);
}

function UnfoldButtons({ unfolded }) {
	const { t } = useTranslation();
	const buttons = [
		[t("Search"), "search", unfolded.search, unfolded.toggleSearch],
		[t("Filter"), "funnel-outline", unfolded.chips, unfolded.toggleChips],
	];

	return buttons.map(([label, icon, isOn, toggle]) => (
		<IconButton
			key={icon}
			icon={icon}
			label={label}
			tone={isOn ? "brand" : "text"}
			aria-expanded={isOn}
			onPress={toggle}
		/>
	));
}

function Board({ data, filters, unfolded }) {
	const { t } = useTranslation();
	const board = useLayout(data);
	const { shown, counts, filterKey } = useFiltered(board, data.cards, filters);
	const columns = useColumns(board, data.cards, shown);
	const move = useMove(board);
	const drop = useCallback((card, stageId) => move(card, stageId).catch(showMoveProblem), [move]);

	if (columns.length === 0) {
		return (
			<EmptyState
				icon="file-tray-outline"
				title={t("Nothing here is yours now")}
				text={t("An order shows here while you hold it.")}
			/>
		);
	}

	return (
		<>
			<Filters filters={filters} counts={counts} unfolded={unfolded} />
			<Columns columns={columns} board={board} filterKey={filterKey} onDrop={drop} />
		</>
	);
}
