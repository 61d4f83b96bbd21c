import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { stageName } from "../../../rules/stages.js";
import { SPACE } from "../../constants/Theme";
import {
	showMoveProblem,
	useMoveAndFollow,
	useReceiverWords,
} from "../../hooks/card/useMoveActions";
import { useAction } from "../../hooks/common/useAction";
import StartButton from "../time/StartButton";
import { Row } from "../ui/Layout";
import SteadyButton from "./SteadyButton";

/** Start, and one big button that says where the order goes next on its route, and to whom. */
export default function MoveBar({ card }) {
	const { t } = useTranslation();
	const receiver = useReceiverWords();
	const [move, isBusy] = useAction(useMoveAndFollow(card.board), showMoveProblem);

	const nextId = card.next_stage_id;
	const stage = stageName(card.board, nextId);

	return (
		<Row style={styles.bar}>
			<StartButton card={card} style={styles.start} />
			<SteadyButton
				kind="main"
				style={styles.move}
				label={nextId ? t("Move to {{stage}}", { stage }) : t("Mark as done")}
				detail={nextId && receiver(card, nextId)}
				isBusy={isBusy}
				onPress={() => move(card, nextId)}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({
	bar: { alignItems: "stretch" },
	start: { flex: 3, paddingHorizontal: SPACE.sm },
	move: { flex: 4, paddingHorizontal: SPACE.sm },
});
