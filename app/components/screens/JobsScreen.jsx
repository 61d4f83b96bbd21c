import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { byUrgency, concernsIn, hasAnyConcern } from "../../../rules/standing.js";
import { PASSED } from "../../../rules/workload.js";
import { useConcernWords } from "../../hooks/board/useConcernWords";
import { useOpenCards } from "../../hooks/board/useOpenCards";
import { useStanding } from "../../hooks/board/useStanding";
import { useWeekAhead } from "../../hooks/workload/useWeekAhead";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatDay } from "../../locales/format";
import MissingBoards from "../board/MissingBoards";
import OrderList from "../board/OrderList";
import Screen from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Loaded from "../ui/Loaded";

/**
 * The open orders in a `stage` or due there on a `day`, of a `holder`, or with the concerns in
 * `show`. With none of these, one's own.
 */
export default function JobsScreen({ navigation, route }) {
	const { t } = useTranslation();
	const { me, nameOf } = useWorkshop();
	const words = useConcernWords();
	const entry = useOpenCards();

	const { stage, day, show, holder = stage || show ? undefined : me.user_id } = route.params ?? {};
	const stages = entry.data?.boards.flatMap((board) => board.stages);
	const title = [
		stages?.find(({ id }) => id === stage)?.name,
		day && (day === PASSED ? t("Passed") : formatDay(day)),
		holder === me.user_id ? t("My jobs") : nameOf(holder),
		...concernsIn(show).map((name) => words[name].label),
	];

	return (
		<Screen
			isBroad
			entry={entry}
			title={title.filter(Boolean).join(", ")}
			subtitle={t("Most urgent first")}
			actions={
				!day &&
				!show && (
					<Button
						kind="quiet"
						icon="grid-outline"
						label={t("Table")}
						onPress={() => navigation.navigate("Orders", { stage_id: stage, holder_id: holder })}
					/>
				)
			}
		>
			<Loaded entry={entry}>
				{(data) => <Jobs {...data} stage={stage} day={day} holder={holder} show={show} />}
			</Loaded>
		</Screen>
	);
}

function Jobs({ cards, missing, stage, day, holder, show }) {
	const { t } = useTranslation();
	const at = useStanding(cards);
	const week = useWeekAhead(at, Boolean(day));

	const items = useMemo(() => {
		const concerns = concernsIn(show);
		const dueIds = new Set(week.data?.stages.get(stage)?.due[day]);
		const isWanted = (card) =>
			(day ? dueIds.has(card.id) : !stage || card.stage_id === stage) &&
			(!holder || card.holder_id === holder) &&
			(concerns.length === 0 || hasAnyConcern(card, concerns, at));

		return cards.filter(isWanted).sort(byUrgency);
	}, [cards, stage, day, week.data, holder, show, at]);

	if (day && !week.data) return <Loaded entry={week} />;

	return (
		<OrderList
			items={items}
			header={missing.length > 0 && <MissingBoards names={missing} />}
			empty={<EmptyState icon="file-tray-outline" title={t("No open orders here")} />}
		/>
	);
}
