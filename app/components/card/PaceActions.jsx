import { useTranslation } from "react-i18next";
import { remainingRoute } from "../../../rules/planning.js";
import { useOrderSheet } from "../../hooks/card/useAsSeen";
import { useSetRush } from "../../hooks/card/useCardActions";
import { usePendingCard } from "../../hooks/card/usePending";
import { holdCard } from "../../stores/cards";
import PostponeSheet from "../deadlines/PostponeSheet";
import Button from "../ui/Button";
import { Row } from "../ui/Layout";
import HoldSheet from "./HoldSheet";
import SteadyButton from "./SteadyButton";

/** Hold, Rush and Postpone. */
export default function PaceActions({ card }) {
	const { t } = useTranslation();
	const sheet = useOrderSheet(card);
	const { isPending, hold } = usePendingCard(card);
	const [setRush, isBusy] = useSetRush();

	const ahead = remainingRoute(card.board.stages, card.stage_id, card.skipped_stage_ids);
	const hasDeadline = ahead.some(({ id }) =>
		card.schedule.some((step) => step.stage_id === id && step.due_at),
	);

	return (
		<Row wrap>
			<Button
				grow
				icon={hold && "hand-left"}
				label={hold ? t("On hold") : t("Hold")}
				onPress={() => sheet.open("hold")}
			/>
			<SteadyButton
				grow
				label={card.rush ? t("End the rush") : t("Rush")}
				isBusy={isBusy}
				onPress={() => setRush(card, !card.rush)}
			/>
			{hasDeadline && <Button grow label={t("Postpone")} onPress={() => sheet.open("postpone")} />}

			{sheet.name === "hold" && (
				<HoldSheet
					title={t("Why is it on hold?")}
					isAside={isPending}
					onHold={(reason) => holdCard(sheet.seen, reason)}
					onClose={sheet.close}
				/>
			)}
			{sheet.name === "postpone" && <PostponeSheet card={sheet.seen} onClose={sheet.close} />}
		</Row>
	);
}
