import { useTranslation } from "react-i18next";
import { useImportRun } from "../../hooks/import/useImportRun";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { describeProblem } from "../../locales/format";
import { Page } from "../shell/Screen";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import { Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Meter from "../ui/Meter";
import Text from "../ui/Text";
import ImportColumns from "./ImportColumns";
import ImportedOrders from "./ImportedOrders";
import { ImportProblems, ImportQuestions, SkippedRows } from "./ImportProblems";

export default function ImportPreview({ board, reading, onDone }) {
	const { t } = useTranslation();
	const { name, preview } = reading.draft;
	const run = useImportRun(board.id, reading.draft, {
		onDone,
		onOutdated: () => reading.choose({}),
	});

	return (
		<Page footer={<ImportFooter reading={reading} run={run} />}>
			<ListRow
				icon="document-outline"
				title={name ?? t("Pasted rows")}
				trailing={<Button kind="quiet" label={t("Start again")} onPress={reading.discard} />}
			/>
			<ImportQuestions reading={reading} />
			<ImportProblems problems={preview.problems} run={run} />
			<SkippedRows skipped={preview.skipped} />
			<ImportColumns board={board} reading={reading} run={run} />
			<ImportedOrders board={board} preview={preview} />
		</Page>
	);
}

function ImportFooter({ reading, run }) {
	const { t } = useTranslation();
	const isDesk = useIsDesk();
	const { orders, problems } = reading.draft.preview;
	const error = reading.error ?? run.error;

	const obstacle =
		problems.length > 0 ? t("Deal with the problems first") : t("There is nothing new to import");

	return (
		<>
			<Banner look="error" text={error && describeProblem(error)} />
			{run.isBusy && <Meter label={t("Importing")} share={run.progress} />}
			<Row wrap gap="md" style={{ justifyContent: "flex-end" }}>
				{!run.isReady && <Text tone="muted">{obstacle}</Text>}
				<Button
					kind="main"
					grow={!isDesk}
					label={t("Import {{count}} orders", { count: orders.length })}
					disabled={!run.isReady || reading.isReading}
					isBusy={run.isBusy || reading.isReading}
					onPress={run.start}
				/>
			</Row>
		</>
	);
}
