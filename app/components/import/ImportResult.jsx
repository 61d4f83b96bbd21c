import { useTranslation } from "react-i18next";
import { useImportUndo } from "../../hooks/import/useImportRun";
import { Page } from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { SkippedRows } from "./ImportProblems";

const CENTRED = { alignSelf: "center" };

export default function ImportResult({ board, outcome, onOpen, onUndone }) {
	const { t } = useTranslation();
	const [undo, isUndoing] = useImportUndo(board.id, onUndone);

	return (
		<Page>
			<EmptyState
				icon="checkmark-circle-outline"
				title={t("{{count}} orders imported", { count: outcome.created })}
				action={{ label: t("Open the board"), onPress: onOpen }}
			/>
			<SkippedRows skipped={outcome.skipped} />
			<Button
				kind="quiet"
				icon="arrow-undo-outline"
				label={t("Undo")}
				style={CENTRED}
				isBusy={isUndoing}
				onPress={() => undo(outcome)}
			/>
		</Page>
	);
}
