import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { byUrgency, DECISIONS, hasAnyConcern } from "../../../rules/standing.js";
import { useConcernCounts } from "../../hooks/board/useStanding";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { ListedOrder } from "../board/OrderList";
import StartButton from "../time/StartButton";
import Button from "../ui/Button";
import { Row, Stack } from "../ui/Layout";
import Text, { Heading } from "../ui/Text";
import ConcernTiles from "./ConcernTiles";

// The boards have to stay within reach below.
const MOST_ROWS = 6;
const MOST_CARDS = 3;

/** An admin's decisions or a member's work, and then the boards, which are its `children`. */
export default function Today({ boards, cards, at, children }) {
	const { t } = useTranslation();
	const { me, isAdmin } = useWorkshop();
	const isDesk = useIsDesk();
	const counts = useConcernCounts(cards, at);
	const own = cards.filter((card) => card.holder_id === me.user_id);
	const myJobs = { boards, title: t("My jobs"), cards: own, all: { holder: me.user_id } };

	if (isAdmin) {
		return (
			<>
				{cards.length > 0 && <ConcernTiles counts={counts} />}
				{isDesk && (
					<Section
						boards={boards}
						title={t("Needs a decision today")}
						cards={cards.filter((card) => hasAnyConcern(card, DECISIONS, at))}
						all={{ show: DECISIONS.join() }}
					/>
				)}
				{children}
				<Section {...myJobs} />
			</>
		);
	}

	return (
		<>
			<Section {...myJobs} emptyText={t("You hold no orders now.")} />
			<Section
				canStart
				boards={boards}
				title={t("Nobody has these yet")}
				cards={cards.filter((card) => card.holder_id === null && !card.hold)}
				all={{ show: "unheld" }}
			/>
			{children}
		</>
	);
}

/** The most urgent of `cards`. `all` says how the Jobs screen lists every one. */
function Section({ title, cards, boards, all, emptyText, canStart }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isDesk = useIsDesk();
	const Line = isDesk ? Row : Stack;
	const most = isDesk ? MOST_ROWS : MOST_CARDS;
	if (cards.length === 0 && !emptyText) return null;

	return (
		<Stack gap="xs" role="group" aria-label={title}>
			<Row>
				<Heading grow>{title}</Heading>
				{cards.length > most && (
					<Button
						kind="quiet"
						label={t("Show all {{total}}", { total: cards.length })}
						onPress={() => navigation.navigate("Jobs", all)}
					/>
				)}
			</Row>
			{cards.length === 0 && <Text tone="muted">{emptyText}</Text>}
			<Stack gap="sm">
				{[...cards]
					.sort(byUrgency)
					.slice(0, most)
					.map((card) => (
						<Line key={card.id} gap="xs">
							<Stack grow={isDesk}>
								<ListedOrder card={card} boards={boards} />
							</Stack>
							{canStart && <StartButton card={card} />}
						</Line>
					))}
			</Stack>
		</Stack>
	);
}
