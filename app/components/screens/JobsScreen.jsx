import { useTranslation } from "react-i18next";
import { byDeadline } from "../../../rules/deadlines.js";
import { useOpenCards } from "../../hooks/board/useOpenCards";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import OrderList from "../board/OrderList";
import Screen from "../shell/Screen";
import EmptyState from "../ui/EmptyState";
import Loaded from "../ui/Loaded";

/** The open orders of one stage or one holder, most urgent first. */
export default function JobsScreen({ route }) {
	const { t } = useTranslation();
	const { me, nameOf } = useWorkshop();
	const { stage, holder = me.user_id } = route.params ?? {};
	const entry = useOpenCards();

	const isWanted = (card) =>
		stage ? card.stage_id === stage : (card.holder_id ?? "nobody") === holder;
	const stageTitle = entry.data?.boards
		.flatMap((board) => board.stages)
		.find(({ id }) => id === stage)?.name;
	const holderTitle = holder === me.user_id ? t("My jobs") : (nameOf(holder) ?? t("Nobody"));
	const empty = (
		<EmptyState
			icon="checkmark-done"
			title={t("No open orders")}
			text={t("Orders show here as they are handed on.")}
		/>
	);
	return (
		<Screen
			entry={entry}
			title={stage ? stageTitle : holderTitle}
			subtitle={t("Most urgent first")}
		>
			<Loaded entry={entry}>
				{({ cards }) => <OrderList items={cards.filter(isWanted).sort(byDeadline)} empty={empty} />}
			</Loaded>
		</Screen>
	);
}
