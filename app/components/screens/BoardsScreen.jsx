import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useIsWide } from "../../hooks/theme/useTheme";
import { useAccount, useWorkshop } from "../../hooks/workshop/useWorkshop";
import { boardLists } from "../../stores/boards";
import BoardTile from "../board/BoardTile";
import PlanBanner from "../plan/PlanBanner";
import Screen, { Page } from "../shell/Screen";
import Banner from "../ui/Banner";
import Button, { IconButton } from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import { Heading } from "../ui/Text";

export default function BoardsScreen({ navigation }) {
	const { t } = useTranslation();
	const workshop = useWorkshop();
	const entry = useEntry(boardLists, workshop.id);
	const timer = useAccount((me) => me.running_timer);
	const newBoard = {
		icon: "add",
		label: t("New board"),
		onPress: () => workshop.ifPlanAllows("board", () => navigation.navigate("NewBoard")),
	};

	return (
		<Screen
			isHome
			entry={entry}
			title={t("Boards")}
			subtitle={useIsWide() ? null : workshop.name}
			actions={
				<IconButton
					icon="search"
					label={t("Find an order")}
					onPress={() => navigation.navigate("Search")}
				/>
			}
		>
			<Loaded entry={entry}>
				{({ items }) => {
					const live = items.filter(({ archived }) => !archived);
					const archived = items.filter((board) => board.archived);
					return (
						<Page>
							<PlanBanner />
							{timer ? (
								<Banner
									icon="stopwatch-outline"
									text={t("Your timer is running on #{{number}}", { number: timer.card_number })}
									action={{
										label: t("Open"),
										onPress: () => navigation.navigate("Card", { id: timer.card_id, tab: "time" }),
									}}
								/>
							) : null}
							{live.length === 0 ? (
								<NoBoards newBoard={newBoard} />
							) : (
								<>
									<Button
										kind="main"
										icon="person-outline"
										label={t("My jobs")}
										onPress={() => navigation.navigate("Jobs", { holder: workshop.me.user_id })}
									/>
									<Tiles boards={live} />
									{workshop.isAdmin && <Button {...newBoard} />}
								</>
							)}
							{archived.length > 0 && <Heading>{t("Archived boards")}</Heading>}
							<Tiles boards={archived} />
						</Page>
					);
				}}
			</Loaded>
		</Screen>
	);
}

const Tiles = ({ boards }) => (
	<Stack gap="sm">
		{boards.map((board) => (
			<BoardTile key={board.id} board={board} />
		))}
	</Stack>
);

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
