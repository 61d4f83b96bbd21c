import { useTranslation } from "react-i18next";
import { useCanUndo, useUndo } from "../../hooks/card/useMoveActions";
import { dismissHandedOn, useMoves } from "../../stores/useMoves";
import Banner from "../ui/Banner";
import { IconButton } from "../ui/Button";
import { layout, Stack } from "../ui/Layout";

/** Keeps Undo in reach for a card that has left the user's board. */
export default function HandedOn({ boardId }) {
	const { t } = useTranslation();
	const handedOn = useMoves((moves) => moves.handedOn);
	const canUndo = useCanUndo(handedOn?.move);
	const [undo, isBusy] = useUndo();
	if (!canUndo || handedOn.boardId !== boardId) return null;
	return (
		<Stack style={layout.inset}>
			<Banner
				icon="checkmark-circle"
				text={handedOn.text}
				action={{ label: t("Undo"), isBusy, onPress: () => undo(handedOn.move) }}
				trailing={
					<IconButton icon="close" tone="muted" label={t("Dismiss")} onPress={dismissHandedOn} />
				}
			/>
		</Stack>
	);
}
