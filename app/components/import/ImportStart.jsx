import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useDroppedFiles } from "../../hooks/files/useDroppedFiles";
import { useImportUndo } from "../../hooks/import/useImportRun";
import { useTheme } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeProblem, formatInstant } from "../../locales/format";
import { imports } from "../../stores/imports";
import { Page } from "../shell/Screen";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Field, { VERBATIM } from "../ui/Field";
import { Panel, Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

export default function ImportStart({ board, reading }) {
	const { t } = useTranslation();
	const { colors, isDesk } = useTheme();
	const [text, setText] = useState("");
	const isDropping = useDroppedFiles(([file]) => reading.open(file));
	const inviting = { borderColor: colors.brand, backgroundColor: colors.brandTint };

	return (
		<Page>
			<Banner look="error" text={reading.error && describeProblem(reading.error)} />

			<Panel title={t("From a spreadsheet")} style={isDropping && inviting}>
				<Text tone="muted">
					{t(
						"An .xlsx or CSV file with a row of headings, and one order in each row. You see the orders before anything is saved.",
					)}
				</Text>
				<Row wrap gap="md">
					<Button
						kind="main"
						icon="document-outline"
						grow={!isDesk}
						label={t("Choose a file")}
						isBusy={reading.isReading}
						onPress={reading.pick}
					/>
					{isDesk && <Text tone="muted">{t("or drop it on this page")}</Text>}
				</Row>
			</Panel>

			<Panel>
				<Field
					{...VERBATIM}
					multiline
					label={t("Or paste rows, with their headings")}
					value={text}
					onChange={setText}
				/>
				{text.trim() !== "" && (
					<Row>
						<Button label={t("Use these rows")} onPress={() => reading.open({ text })} />
					</Row>
				)}
			</Panel>

			<EarlierImports boardId={board.id} />
		</Page>
	);
}

function EarlierImports({ boardId }) {
	const { t } = useTranslation();
	const { nameOf, zone } = useWorkshop();
	const { data } = useEntry(imports, boardId);
	const [undo] = useImportUndo(boardId);

	const earlier = data?.items.filter(({ created }) => created > 0) ?? [];
	if (earlier.length === 0) return null;

	return (
		<Panel title={t("Earlier imports")}>
			{earlier.map((each) => (
				<ListRow
					key={each.id}
					title={t("{{count}} orders imported", { count: each.created })}
					detail={`${formatInstant(each.at, zone)} · ${nameOf(each.by_user_id)}`}
					trailing={<Button kind="quiet" label={t("Undo")} onPress={() => undo(each)} />}
				/>
			))}
		</Panel>
	);
}
