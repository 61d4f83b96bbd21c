import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { byUrgency, concernsIn, hasAnyConcern } from "../../../rules/standing.js";
import { useConcernWords } from "../../hooks/board/useConcernWords";
import { useOpenCards } from "../../hooks/board/useOpenCards";
import { useStanding } from "../../hooks/board/useStanding";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import MissingBoards from "../board/MissingBoards";
import OrderList from "../board/OrderList";
import Screen from "../shell/Screen";
import EmptyState from "../ui/EmptyState";
import Loaded from "../ui/Loaded";

/** The open orders of a `stage`, of a `holder`, or with the concerns in `show`. By default one's own. */
export default function JobsScreen({ route }) {
	const { t } = useTranslation();
	const { me, nameOf } = useWorkshop();
	const words = useConcernWords();
	const entry = useOpenCards();

	const { stage, show, holder = stage || show ? undefined : me.user_id } = route.params ?? {};
	const stages = entry.data?.boards.flatMap((board) => board.stages);
	const title = [
		stages?.find(({ id }) => id === stage)?.name,
		holder === me.user_id ? t("My jobs") : nameOf(holder),
		...concernsIn(show).map((name) => words[name].label),
	];

	return (
		<Screen
			isBroad
			entry={entry}
			title={title.filter(Boolean).join(", ")}
			subtitle={t("Most urgent first")}
		>
			<Loaded entry={entry}>
				{(data) => <Jobs {...data} stage={stage} holder={holder} show={show} />}
			</Loaded>
		</Screen>
	);
}

function Jobs({ cards, missing, stage, holder, show }) {
	const { t } = useTranslation();
	const at = useStanding(cards);

	const items = useMemo(() => {
		const concerns = concernsIn(show);
		const isWanted = (card) =>
			(!stage || card.stage_id === stage) &&
			(!holder || card.holder_id === holder) &&
			(concerns.length === 0 || hasAnyConcern(card, concerns, at));

		return cards.filter(isWanted).sort(byUrgency);
	}, [cards, stage, holder, show, at]);

	return (
		<OrderList
			items={items}
			header={missing.length > 0 && <MissingBoards names={missing} />}
			empty={<EmptyState icon="file-tray-outline" title={t("No open orders here")} />}
		/>
	);
}
