import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { dayOf, nextWorkingDay } from "../../../rules/zones.js";
import { useAction } from "../../hooks/common/useAction";
import { useClock } from "../../hooks/common/useClock";
import { showMoveProblem } from "../../hooks/card/useMoveActions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { cancelCard, reopenCard } from "../../stores/useMoves";
import { confirm } from "../../stores/useOverlays";
import Button from "../ui/Button";
import { MonthCalendar } from "../ui/DayPicker";
import { Row } from "../ui/Layout";
import { OptionSheet } from "../ui/Select";
import Sheet from "../ui/Sheet";

export default function MoreActions({ card }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { isAdmin, worksIn, ifPlanAllows } = useWorkshop();
	const [sheet, setSheet] = useState(null);
	const close = () => setSheet(null);
	const [reopen] = useAction((stageId) => reopenCard(card, stageId), showMoveProblem);
	const [cancel] = useAction(async () => {
		const question = {
			title: t("Cancel order #{{number}}?", { number: card.number }),
			text: t("It leaves the board and keeps its history. An admin can reopen it."),
			yes: t("Cancel the order"),
			no: t("Keep it"),
			isDestructive: true,
		};
		if (await confirm(question)) await cancelCard(card);
	}, showMoveProblem);

	function repeatFrom(start) {
		close();
		navigation.navigate("NewCard", {
			boardId: card.board_id,
			repeat: card.id,
			...(start && { start }),
		});
	}
	const repeat = () =>
		card.schedule.some((step) => step.due_at) ? setSheet("repeat") : repeatFrom();

	return (
		<Row wrap>
			{card.board.stages.some(({ id }) => worksIn(id)) && (
				<Button
					grow
					icon="repeat"
					label={t("Repeat order")}
					onPress={() => ifPlanAllows("card", repeat)}
				/>
			)}
			{isAdmin && card.status === "open" && (
				<Button grow icon="close-circle-outline" label={t("Cancel order")} onPress={cancel} />
			)}
			{isAdmin && card.status !== "open" && (
				<Button grow icon="refresh" label={t("Reopen")} onPress={() => setSheet("reopen")} />
			)}
			{sheet === "repeat" && <StartSheet onPick={repeatFrom} onClose={close} />}
			{sheet === "reopen" && (
				<OptionSheet
					title={t("Reopen into which stage?")}
					options={card.board.stages.map(({ id, name }) => ({ value: id, label: name }))}
					onPick={reopen}
					onClose={close}
				/>
			)}
		</Row>
	);
}

function StartSheet({ onPick, onClose }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const suggested = useClock((now) => nextWorkingDay(dayOf(now, zone)));
	return (
		<Sheet
			title={t("When is its first deadline?")}
			onClose={onClose}
			footer={
				<Button grow kind="main" label={t("Next working day")} onPress={() => onPick(suggested)} />
			}
		>
			<MonthCalendar value={suggested} onChange={onPick} />
		</Sheet>
	);
}
