import { useTranslation } from "react-i18next";
import { remainingRoute } from "../../../rules/planning.js";
import { previousStage } from "../../../rules/stages.js";
import { useOrderSheet } from "../../hooks/card/useAsSeen";
import { useSetRush } from "../../hooks/card/useCardActions";
import { holdCard } from "../../stores/cards";
import PostponeSheet from "../deadlines/PostponeSheet";
import Button from "../ui/Button";
import { Row } from "../ui/Layout";
import HoldSheet from "./HoldSheet";
import MoveBackSheet from "./MoveBackSheet";
import SteadyButton from "./SteadyButton";

/** For when an order does not go to plan. */
export default function StageActions({ card }) {
	const { t } = useTranslation();
	const sheet = useOrderSheet(card);
	const [setRush, isBusy] = useSetRush();

	const { stages } = card.board;
	const previous = previousStage(stages, card);
	const hasDeadline = remainingRoute(stages, card.stage_id, card.skipped_stage_ids).some(({ id }) =>
		card.schedule.some((step) => step.stage_id === id && step.due_at),
	);

	return (
		<Row wrap>
			<Button grow icon="hand-left-outline" label={t("Hold")} onPress={() => sheet.open("hold")} />
			<SteadyButton
				grow
				icon="flash-outline"
				label={card.rush ? t("End the rush") : t("Rush")}
				isBusy={isBusy}
				onPress={() => setRush(card, !card.rush)}
			/>
			{hasDeadline && (
				<Button grow icon="time-outline" label={t("Postpone")} onPress={() => sheet.open("postpone")} />
			)}
			{previous && (
				<Button
					grow
					icon="arrow-undo-outline"
					label={t("Move back to {{stage}}", { stage: previous.name })}
					onPress={() => sheet.open("back", { stageId: previous.id })}
				/>
			)}

			{sheet.name === "hold" && (
				<HoldSheet
					title={t("Why is it on hold?")}
					onHold={(reason) => holdCard(sheet.seen, reason)}
					onClose={sheet.close}
				/>
			)}
			{sheet.name === "postpone" && <PostponeSheet card={sheet.seen} onClose={sheet.close} />}
			{sheet.name === "back" && (
				<MoveBackSheet card={sheet.seen} stageId={sheet.stageId} onClose={sheet.close} />
			)}
		</Row>
	);
}
