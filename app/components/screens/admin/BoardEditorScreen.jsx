import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useBoard } from "../../../hooks/board/useBoardData";
import { useBoardEditor, useStartingSets } from "../../../hooks/editor/useBoardEditor";
import FieldRows from "../../editor/FieldRows";
import StageRows from "../../editor/StageRows";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import Button from "../../ui/Button";
import Chip from "../../ui/Chip";
import EmptyState from "../../ui/EmptyState";
import Field from "../../ui/Field";
import FormFooter from "../../ui/FormFooter";
import Labelled from "../../ui/Labelled";
import { layout, Row, SideBySide } from "../../ui/Layout";
import Loaded from "../../ui/Loaded";

const COLUMN_WIDTH = 500;

export default function BoardEditorScreen({ route }) {
	const { t } = useTranslation();
	const id = route.params?.id;
	const entry = useBoard(id);

	return (
		<Screen isBroad title={id ? t("Edit board") : t("New board")}>
			<AdminsOnly>
				{id ? <Loaded entry={entry}>{(board) => <Editor board={board} />}</Loaded> : <Editor />}
			</AdminsOnly>
		</Screen>
	);
}

function Editor({ board }) {
	const { t } = useTranslation();
	const { form, archive, unarchive } = useBoardEditor(board);

	if (board?.archived && !form.isDirty) {
		return (
			<EmptyState
				icon="archive-outline"
				title={t("This board is archived, so it is read-only")}
				action={{ label: t("Unarchive"), onPress: unarchive }}
			/>
		);
	}

	return (
		<GestureHandlerRootView style={layout.grow}>
			<Page footer={<FormFooter form={form} label={t("Save board")} />}>
				<SideBySide minWidth={COLUMN_WIDTH}>
					<Field label={t("Board name")} {...form.field("name")} />
					{board ? null : <StartingSets form={form} />}
				</SideBySide>
				<SideBySide minWidth={COLUMN_WIDTH}>
					<StageRows form={form} cards={board?.cards} />
					<FieldRows form={form} board={board} />
				</SideBySide>
				{board ? (
					<Row>
						<Button
							kind="quiet"
							icon="archive-outline"
							label={t("Archive board")}
							onPress={archive}
						/>
					</Row>
				) : null}
			</Page>
		</GestureHandlerRootView>
	);
}

function StartingSets({ form }) {
	const { t } = useTranslation();

	return (
		<Labelled label={t("Start from a trade's usual stages")}>
			<Row wrap>
				{useStartingSets(form).map(({ trade, isOn, apply }) => (
					<Chip key={trade} label={trade} isOn={isOn} onPress={apply} />
				))}
			</Row>
		</Labelled>
	);
}
