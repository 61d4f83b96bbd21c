import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isBackwards, stageName } from "../../../rules/stages.js";
import { SPACE } from "../../constants/Theme";
import { useOrderSheet } from "../../hooks/card/useAsSeen";
import { showMoveProblem, useMoveAndFollow } from "../../hooks/card/useMoveActions";
import { useAction } from "../../hooks/common/useAction";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import StartButton from "../time/StartButton";
import { IconButton } from "../ui/Button";
import { layout, Row } from "../ui/Layout";
import { OptionSheet } from "../ui/Select";
import MoveBackSheet from "./MoveBackSheet";
import SteadyButton from "./SteadyButton";

/** Start, and one big button that says where the order goes next on its route, and to whom. */
export default function MoveBar({ card }) {
	const { t } = useTranslation();
	const { nameOf } = useWorkshop();
	const sheet = useOrderSheet(card);
	const [move, isBusy] = useAction(useMoveAndFollow(card.board), showMoveProblem);

	// Only the order in full knows who would get it.
	function receiver({ holders_on_entry: holders }, stageId) {
		const name = nameOf(holders?.[stageId]);
		return holders && (name ? t("to {{name}}", { name }) : t("with no holder yet"));
	}

	const optionsFor = (seen) => [
		...seen.board.stages
			.filter(({ id }) => id !== seen.stage_id)
			.map(({ id, name }) => ({ value: id, label: name, detail: receiver(seen, id) })),
		{ value: null, label: t("Mark as done") },
	];

	function pick(seen, stageId) {
		if (isBackwards(seen.board.stages, seen.stage_id, stageId)) sheet.open("back", { seen, stageId });
		else move(seen, stageId);
	}

	const nextId = card.next_stage_id;
	const next = stageName(card.board, nextId);

	return (
		<Row style={styles.bar}>
			<StartButton card={card} style={styles.start} />
			<SteadyButton
				kind="main"
				style={layout.grow}
				label={nextId ? t("Move to {{stage}}", { stage: next }) : t("Mark as done")}
				detail={nextId && receiver(card, nextId)}
				isBusy={isBusy}
				onPress={() => move(card, nextId)}
			/>
			{card.board.stages.length > 1 && (
				<IconButton
					kind="other"
					icon="ellipsis-horizontal"
					label={t("Move to another stage")}
					onPress={() => sheet.open("stages")}
				/>
			)}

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

const styles = StyleSheet.create({
	bar: { alignItems: "stretch" },
	start: { maxWidth: "36%", paddingHorizontal: SPACE.md },
});
