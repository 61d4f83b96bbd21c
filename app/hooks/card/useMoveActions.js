import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { UNDO_WINDOW } from "../../../rules/limits.js";
import { stageName } from "../../../rules/stages.js";
import { toMillis } from "../../../rules/time.js";
import { moveCard, undoMove, useMoves } from "../../stores/useMoves";
import { showProblem, showToast } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useClock } from "../common/useClock";
import { useWorkshop } from "../workshop/useWorkshop";
import { t as translate } from "../../locales/i18n";

export const showMoveProblem = (error) =>
	showProblem(
		error.reason === "offline"
			? { message: translate("Moving an order needs a connection") }
			: error,
	);

/** Gives `move(card, stageId, reason)`, which says where the card went and to whom. A null stage is done. */
export function useMove(board) {
	const { t } = useTranslation();
	const { nameOf } = useWorkshop();

	return useCallback(
		async (card, stageId, reason) => {
			const move = await moveCard(card, stageId, reason);

			const details = {
				number: card.number,
				stage: stageName(board, stageId),
				name: nameOf(move.holder_id),
			};
			let text = t("#{{number}} is done", details);
			if (stageId)
				text = details.name
					? t("#{{number}} went to {{stage}}, to {{name}}", details)
					: t("#{{number}} went to {{stage}}", details);

			if (!move.card) useMoves.setState({ handedOn: { move, text, boardId: board.id } });
			showToast({
				text,
				icon: "checkmark-circle",
				action: { label: t("Undo"), onPress: () => undoMove(move).catch(showMoveProblem) },
			});
			return move;
		},
		[board, nameOf, t],
	);
}

/** The same on an order's own screen, which closes once the order has left the user's sight. */
export function useMoveAndFollow(board) {
	const navigation = useNavigation();
	const move = useMove(board);

	return async (card, stageId, reason) => {
		const result = await move(card, stageId, reason);
		if (!result.card && navigation.isFocused()) navigation.goBack();
	};
}

/** Gives `(card, stageId)` to say who would get it there, which only the card in full knows. */
export function useReceiverWords() {
	const { t } = useTranslation();
	const { nameOf } = useWorkshop();

	return ({ holders_on_entry: holders }, stageId) => {
		const name = nameOf(holders?.[stageId]);
		return holders && (name ? t("to {{name}}", { name }) : t("with no holder yet"));
	};
}

export const useUndo = () => useAction(undoMove, showMoveProblem);

export function useCanUndo(move) {
	const { me } = useWorkshop();
	return useClock(
		(now) =>
			move?.kind === "move" &&
			move.by_user_id === me.user_id &&
			now <= toMillis(move.at) + UNDO_WINDOW,
	);
}
