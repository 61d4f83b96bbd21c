import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBoard } from "../../../hooks/board/useBoardData";
import { useImportPreview } from "../../../hooks/import/useImportPreview";
import { toBoard } from "../../../navigation/targets";
import ImportPreview from "../../import/ImportPreview";
import ImportResult from "../../import/ImportResult";
import ImportStart from "../../import/ImportStart";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen from "../../shell/Screen";
import Loaded from "../../ui/Loaded";

export default function ImportScreen({ navigation, route }) {
	const { t } = useTranslation();
	const { id } = route.params;
	const entry = useBoard(id);
	const reading = useImportPreview(id);
	const [outcome, setOutcome] = useState(null);

	function finish(imported) {
		setOutcome(imported);
		reading.discard();
	}

	const openBoard = () => navigation.navigate(...toBoard(id));

	function stepFor(board) {
		if (reading.draft) return <ImportPreview board={board} reading={reading} onDone={finish} />;
		if (!outcome) return <ImportStart board={board} reading={reading} />;

		return (
			<ImportResult
				board={board}
				outcome={outcome}
				onOpen={openBoard}
				onUndone={() => setOutcome(null)}
			/>
		);
	}

	return (
		<Screen isBroad={Boolean(reading.draft)} title={t("Import orders")} subtitle={entry.data?.name}>
			<AdminsOnly>
				<Loaded entry={entry}>{stepFor}</Loaded>
			</AdminsOnly>
		</Screen>
	);
}
