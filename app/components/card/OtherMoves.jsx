import { useTranslation } from "react-i18next";
import { isBackwards, previousStage } from "../../../rules/stages.js";
import { useOrderSheet } from "../../hooks/card/useAsSeen";
import {
	showMoveProblem,
	useMoveAndFollow,
	useReceiverWords,
} from "../../hooks/card/useMoveActions";
import { useAction } from "../../hooks/common/useAction";
import Button from "../ui/Button";
import { Row } from "../ui/Layout";
import { OptionSheet } from "../ui/Select";
import MoveBackSheet from "./MoveBackSheet";

/** Back along the route, or to any stage. A move backwards first asks why. */
export default function OtherMoves({ card }) {
	const { t } = useTranslation();
	const sheet = useOrderSheet(card);
	const receiver = useReceiverWords();
	const [move] = useAction(useMoveAndFollow(card.board), showMoveProblem);

	const previous = previousStage(card.board.stages, card);

	const optionsFor = (seen) => [
		...seen.board.stages
			.filter(({ id }) => id !== seen.stage_id)
			.map(({ id, name }) => ({ value: id, label: name, detail: receiver(seen, id) })),
		{ value: null, label: t("Mark as done") },
	];

	function pick(seen, stageId) {
		if (isBackwards(seen.board.stages, seen.stage_id, stageId))
			sheet.open("back", { seen, stageId });
		else move(seen, stageId);
	}

	return (
		<Row wrap>
			{previous && (
				<Button
					grow
					label={t("Move back to {{stage}}", { stage: previous.name })}
					onPress={() => pick(card, previous.id)}
				/>
			)}
			<Button grow label={t("Move to another stage")} onPress={() => sheet.open("stages")} />

			{sheet.name === "stages" && (
				<OptionSheet
					title={t("Move to another stage")}
					options={optionsFor(sheet.seen)}
					onPick={(stageId) => pick(sheet.seen, stageId)}
					onClose={sheet.close}
				/>
			)}
			{sheet.name === "back" && (
				<MoveBackSheet card={sheet.seen} stageId={sheet.stageId} onClose={sheet.close} />
			)}
		</Row>
	);
}
