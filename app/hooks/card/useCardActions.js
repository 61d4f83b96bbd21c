import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { changeSummary, liftHold } from "../../stores/cards";
import { cancelCard, reopenCard } from "../../stores/useMoves";
import { confirm } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { showMoveProblem } from "./useMoveActions";

// Each gives `[run, isBusy]`, and `run` takes the order as its user saw it.

export function useChangeHolder() {
	const navigation = useNavigation();

	return useAction(async (card, holderId) => {
		const saved = await changeSummary(card, { holder_id: holderId });
		if (saved.hidden && navigation.isFocused()) navigation.goBack();
	});
}

export const useSetRush = () => useAction((card, rush) => changeSummary(card, { rush }));

export const useLiftHold = () => useAction(liftHold);

export const useReopen = () => useAction(reopenCard, showMoveProblem);

export function useCancel() {
	const { t } = useTranslation();

	return useAction(async (card) => {
		const question = {
			title: t("Cancel order #{{number}}?", { number: card.number }),
			text: t("It leaves the board and keeps its history. An admin can reopen it."),
			yes: t("Cancel the order"),
			no: t("Keep it"),
			isDestructive: true,
		};
		if (await confirm(question)) await cancelCard(card);
	}, showMoveProblem);
}
