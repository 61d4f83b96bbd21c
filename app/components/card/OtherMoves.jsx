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
import { OptionSheet } from "../ui/Select";
import MoveBackSheet from "./MoveBackSheet";

/** One step back along the route, which first asks why. */
export function MoveBack({ card }) {
	const { t } = useTranslation();
	const sheet = useOrderSheet(card);
	const previous = previousStage(card.board.stages, card);

	return (
		<>
			{previous && (
				<Button
					label={t("Move back to {{stage}}", { stage: previous.name })}
					onPress={() => sheet.open("back", { stageId: previous.id })}
				/>
			)}
			<WhyBack sheet={sheet} />
		</>
	);
}

export function MoveAnywhere({ card }) {
	const { t } = useTranslation();
	const sheet = useOrderSheet(card);
	const receiver = useReceiverWords();
	const [move] = useAction(useMoveAndFollow(card.board), showMoveProblem);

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
		<>
			<Button
				kind="quiet"
				label={t("Move to…")}
				name={t("Move to another stage")}
				onPress={() => sheet.open("stages")}
			/>

			{sheet.name === "stages" && (
				<OptionSheet
					title={t("Move to another stage")}
					options={optionsFor(sheet.seen)}
					onPick={(stageId) => pick(sheet.seen, stageId)}
					onClose={sheet.close}
				/>
			)}
			<WhyBack sheet={sheet} />
		</>
	);
}

const WhyBack = ({ sheet }) =>
	sheet.name === "back" && (
		<MoveBackSheet card={sheet.seen} stageId={sheet.stageId} onClose={sheet.close} />
	);
