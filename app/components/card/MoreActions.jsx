import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOrderSheet } from "../../hooks/card/useAsSeen";
import { useCancel, useReopen } from "../../hooks/card/useCardActions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import Button from "../ui/Button";
import { Row } from "../ui/Layout";
import { OptionSheet } from "../ui/Select";

export default function MoreActions({ card }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { isAdmin, worksIn, ifPlanAllows } = useWorkshop();
	const sheet = useOrderSheet(card);
	const [reopen] = useReopen();
	const [cancel] = useCancel();

	const repeat = () => navigation.navigate("NewCard", { boardId: card.board_id, repeat: card.id });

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
				<Button
					grow
					icon="close-circle-outline"
					label={t("Cancel order")}
					onPress={() => cancel(card)}
				/>
			)}
			{isAdmin && card.status !== "open" && (
				<Button grow icon="refresh" label={t("Reopen")} onPress={() => sheet.open("reopen")} />
			)}

			{sheet.name === "reopen" && (
				<OptionSheet
					title={t("Reopen into which stage?")}
					options={sheet.seen.board.stages.map(({ id, name }) => ({ value: id, label: name }))}
					onPick={(stageId) => reopen(sheet.seen, stageId)}
					onClose={sheet.close}
				/>
			)}
		</Row>
	);
}
