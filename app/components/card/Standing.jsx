import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { activeDeadline } from "../../../rules/deadlines.js";
import { stageName } from "../../../rules/stages.js";
import { useAction } from "../../hooks/common/useAction";
import { useDeadlineState } from "../../hooks/common/useClock";
import { useCanUndo, useUndo } from "../../hooks/card/useMoveActions";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { changeCard } from "../../stores/cards";
import { StatusPill } from "../board/OrderCard";
import DeadlinePill from "../deadlines/DeadlinePill";
import Button from "../ui/Button";
import { Panel, Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import { OptionSheet } from "../ui/Select";
import Text from "../ui/Text";

/** Where the order is, how its deadline stands, and who holds it. */
export default function Standing({ card, isLive }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const holder = useWorkshop().nameOf(card.holder_id);
	const people = usePeopleOptions(t("Nobody"));
	const dueAt = activeDeadline(card, card.board);
	const state = useDeadlineState(dueAt);
	const lastMove = card.moves?.at(-1);
	const canUndo = useCanUndo(lastMove) && !card.board.archived;
	const [undo, isUndoing] = useUndo();
	const [isPicking, setIsPicking] = useState(false);
	const [handTo, isHanding] = useAction(async (holderId) => {
		if ((await changeCard(card, { holder_id: holderId })).hidden) navigation.goBack();
	});

	return (
		<Panel testID="standing" style={[styles.panel, styles[state]]}>
			<Row wrap>
				<Text bold size="title" style={styles.stage}>
					{stageName(card.board, card.stage_id)}
				</Text>
				{dueAt ? <DeadlinePill dueAt={dueAt} /> : <StatusPill card={card} board={card.board} />}
			</Row>
			{card.status === "open" && (
				<ListRow
					person={holder}
					icon="person-outline"
					title={holder ?? t("Nobody holds it")}
					trailing={
						isLive ? (
							<Button
								label={t("Change")}
								name={t("Change holder")}
								isBusy={isHanding}
								onPress={() => setIsPicking(true)}
							/>
						) : null
					}
				/>
			)}
			{canUndo && (
				<Button
					icon="arrow-undo-outline"
					label={t("Undo the last move")}
					isBusy={isUndoing}
					onPress={() => undo(lastMove)}
				/>
			)}
			{isPicking && (
				<OptionSheet
					title={t("Change holder")}
					options={people}
					value={card.holder_id}
					onPick={handTo}
					onClose={() => setIsPicking(false)}
				/>
			)}
		</Panel>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	panel: { borderTopWidth: 5 },
	stage: { flexGrow: 1 },
	soon: { borderColor: colors.soonStrip, backgroundColor: colors.soonTint },
	late: { borderColor: colors.lateStrip, backgroundColor: colors.lateTint },
}));
