import { useTranslation } from "react-i18next";
import { isBehind } from "../../../rules/standing.js";
import { useOpenCards } from "../../hooks/board/useOpenCards";
import { useStanding } from "../../hooks/board/useStanding";
import { useEntry } from "../../hooks/common/useEntry";
import { useIsWide } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { boardLists } from "../../stores/boards";
import BackupBanner from "../backups/BackupBanner";
import BoardTile from "../board/BoardTile";
import MissingBoards from "../board/MissingBoards";
import Today from "../home/Today";
import PlanBanner from "../plan/PlanBanner";
import Screen, { Page } from "../shell/Screen";
import Button, { IconButton } from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { Grid, Row, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import { Heading } from "../ui/Text";

export default function BoardsScreen({ navigation }) {
	const { t } = useTranslation();
	const workshop = useWorkshop();
	const isWide = useIsWide();
	const entry = useOpenCards();

	const newBoard = {
		icon: "add",
		label: t("New board"),
		onPress: () => workshop.ifPlanAllows("board", () => navigation.navigate("NewBoard")),
	};
	const actions = isWide ? (
		<Button
			kind="quiet"
			icon="grid-outline"
			label={t("All orders")}
			onPress={() => navigation.navigate("Orders")}
		/>
	) : (
		<IconButton
			icon="search"
			label={t("Find an order")}
			onPress={() => navigation.navigate("Search")}
		/>
	);

	return (
		<Screen
			isHome
			isBroad
			entry={entry}
			title={t("Boards")}
			subtitle={!isWide && workshop.name}
			actions={actions}
		>
			<Loaded entry={entry}>{(data) => <Home {...data} newBoard={newBoard} />}</Loaded>
		</Screen>
	);
}

function Home({ boards, cards, missing, newBoard }) {
	const { t } = useTranslation();
	const { isAdmin } = useWorkshop();
	const at = useStanding(cards);
	const behind = cards.filter((card) => isBehind(card, at.now));

	return (
		<Page>
			<PlanBanner />
			<BackupBanner />
			<MissingBoards names={missing} />
			{boards.length === 0 ? (
				<NoBoards newBoard={newBoard} />
			) : (
				<Today boards={boards} cards={cards} at={at}>
					<Tiles
						title={isAdmin ? t("All boards") : t("My boards")}
						boards={boards}
						behind={behind}
						action={isAdmin && <Button {...newBoard} />}
					/>
				</Today>
			)}
			<Archived />
		</Page>
	);
}

const Tiles = ({ title, action, boards, behind = [] }) => (
	<Stack gap="sm">
		<Row>
			<Heading grow>{title}</Heading>
			{action}
		</Row>
		<Grid minWidth={420}>
			{boards.map((board) => (
				<BoardTile
					key={board.id}
					board={board}
					behind={behind.filter((card) => card.board_id === board.id).length}
				/>
			))}
		</Grid>
	</Stack>
);

function Archived() {
	const { t } = useTranslation();
	const list = useEntry(boardLists, useWorkshop().id).data;
	const boards = list?.items.filter(({ archived }) => archived) ?? [];

	return boards.length > 0 && <Tiles title={t("Archived boards")} boards={boards} />;
}

function NoBoards({ newBoard }) {
	const { t } = useTranslation();
	const { isAdmin, adminNames } = useWorkshop();

	return isAdmin ? (
		<EmptyState
			icon="albums-outline"
			title={t("Create your first board")}
			text={t("A board holds your orders as they move through stages that you name.")}
			action={newBoard}
		/>
	) : (
		<EmptyState
			icon="albums-outline"
			title={t("You have no stages yet")}
			text={t("Ask {{names}} to give you access.", { names: adminNames })}
		/>
	);
}
