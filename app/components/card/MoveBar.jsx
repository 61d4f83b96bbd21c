import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { neighbours } from "../../../rules/stages.js";
import { useAction } from "../../hooks/common/useAction";
import { showMoveProblem, useMove } from "../../hooks/card/useMoveActions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import Button, { IconButton } from "../ui/Button";
import { layout, Row } from "../ui/Layout";
import { OptionSheet } from "../ui/Select";

// A quick reply would otherwise let the second half of a double tap move the card a second stage.
const DOUBLE_TAP = 400;

/** One big button that says where the card goes and to whom, between Back and any other stage. */
export default function MoveBar({ card }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { nameOf } = useWorkshop();
	const moveTo = useMove(card.board);
	const [isPicking, setIsPicking] = useState(false);
	const isResting = useRef(false);
	const [move, isBusy] = useAction(async (stageId) => {
		if (!(await moveTo(card, stageId)).card) navigation.goBack();
	}, showMoveProblem);

	function press(stage) {
		if (isResting.current) return;
		isResting.current = true;
		setTimeout(() => (isResting.current = false), DOUBLE_TAP);
		move(stage?.id ?? null);
	}

	const { previous, next } = neighbours(card.board, card.stage_id);
	function receiver(stage) {
		const name = nameOf(card.holders_on_entry[stage.id]);
		return name ? t("to {{name}}", { name }) : t("with no holder yet");
	}
	const others = card.board.stages.filter(({ id }) => id !== card.stage_id);

	return (
		<Row>
			{previous && (
				<IconButton
					kind="other"
					icon="play-skip-back-outline"
					label={t("Move back to {{stage}}", { stage: previous.name })}
					onPress={() => press(previous)}
				/>
			)}
			<Button
				kind="main"
				style={layout.grow}
				label={next ? t("Move to {{stage}}", { stage: next.name }) : t("Mark as done")}
				detail={next && receiver(next)}
				isBusy={isBusy}
				onPress={() => press(next)}
			/>
			{others.length > 0 && (
				<IconButton
					kind="other"
					icon="ellipsis-horizontal"
					label={t("Move to another stage")}
					onPress={() => setIsPicking(true)}
				/>
			)}
			{isPicking && (
				<OptionSheet
					title={t("Move to another stage")}
					options={[
						...others.map((stage) => ({
							value: stage.id,
							label: stage.name,
							detail: receiver(stage),
						})),
						{ value: null, label: t("Mark as done") },
					]}
					onPick={move}
					onClose={() => setIsPicking(false)}
				/>
			)}
		</Row>
	);
}
