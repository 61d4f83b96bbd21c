import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useBoard } from "../../../hooks/board/useBoardData";
import { newStage, useBoardEditor } from "../../../hooks/editor/useBoardEditor";
import { useLastLoaded } from "../../../hooks/common/useLastLoaded";
import FieldRows from "../../editor/FieldRows";
import StageRows from "../../editor/StageRows";
import { startingSets } from "../../editor/startingSets";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import Button from "../../ui/Button";
import Chip from "../../ui/Chip";
import EmptyState from "../../ui/EmptyState";
import Field from "../../ui/Field";
import FormFooter from "../../ui/FormFooter";
import Labelled from "../../ui/Labelled";
import { layout, Row } from "../../ui/Layout";
import Loaded from "../../ui/Loaded";

export default function BoardEditorScreen({ route }) {
	const { t } = useTranslation();
	const id = route.params?.id;
	const entry = useLastLoaded(useBoard(id));
	return (
		<Screen title={id ? t("Edit board") : t("New board")}>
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

	function startFrom({ trade, stages }) {
		form.set("stages", stages.map(newStage));
		const isUnnamed = ["", ...startingSets(t).map((set) => set.trade)].includes(form.values.name);
		if (isUnnamed) form.set("name", trade);
	}

	return (
		<GestureHandlerRootView style={layout.grow}>
			<Page footer={<FormFooter form={form} label={t("Save board")} />}>
				<Field label={t("Board name")} {...form.field("name")} />
				{!board && (
					<Labelled label={t("Start from a trade's usual stages")}>
						<Row wrap>
							{startingSets(t).map((set) => (
								<Chip
									key={set.trade}
									label={set.trade}
									isOn={set.stages.join() === form.values.stages.map(({ name }) => name).join()}
									onPress={() => startFrom(set)}
								/>
							))}
						</Row>
					</Labelled>
				)}
				<StageRows form={form} cards={board?.cards} />
				<FieldRows form={form} saved={board ? [...board.fields, ...board.deleted_fields] : []} />
				{board ? (
					<Button icon="archive-outline" label={t("Archive board")} onPress={archive} />
				) : null}
			</Page>
		</GestureHandlerRootView>
	);
}
