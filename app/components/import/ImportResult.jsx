import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useImportUndo } from "../../hooks/import/useImportRun";
import PrintSheet from "../labels/PrintSheet";
import { Page } from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { SkippedRows } from "./ImportProblems";

const CENTRED = { alignSelf: "center" };

export default function ImportResult({ board, outcome, onOpen, onUndone }) {
	const { t } = useTranslation();
	const [undo, isUndoing] = useImportUndo(board.id, onUndone);
	const [isPrinting, setIsPrinting] = useState(false);

	const ids = new Set(outcome.card_ids);
	const cards = board.cards.filter(({ id }) => ids.has(id)).sort((a, b) => a.number - b.number);

	return (
		<Page>
			<EmptyState
				icon="checkmark-circle-outline"
				title={t("{{count}} orders imported", { count: outcome.created })}
				action={{ label: t("Open the board"), onPress: onOpen }}
			/>
			{cards.length > 0 && (
				<Button
					icon="print-outline"
					label={t("Print job sheets or labels")}
					style={CENTRED}
					onPress={() => setIsPrinting(true)}
				/>
			)}
			{isPrinting && <PrintSheet cards={cards} onClose={() => setIsPrinting(false)} />}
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
