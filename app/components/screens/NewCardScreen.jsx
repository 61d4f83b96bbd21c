import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { changedKeys } from "../../../rules/rebase.js";
import { restartSchedule } from "../../../rules/schedule.js";
import { formValuesOf, readCardForm } from "../../hooks/card-form/cardForm";
import { useBoard } from "../../hooks/board/useBoardData";
import { useCard } from "../../hooks/card/useCardData";
import { useForm } from "../../hooks/forms/useForm";
import { useLastLoaded } from "../../hooks/common/useLastLoaded";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { toBoard } from "../../navigation/targets";
import { changeCard, createCard } from "../../stores/cards";
import { showToast } from "../../stores/useOverlays";
import CardFields from "../card-form/CardFields";
import Screen, { Page } from "../shell/Screen";
import FormFooter from "../ui/FormFooter";
import Loaded from "../ui/Loaded";
import Select from "../ui/Select";

export default function NewCardScreen({ route }) {
	const { t } = useTranslation();
	const { boardId, repeat, start } = route.params;
	const board = useLastLoaded(useBoard(boardId));
	const original = useLastLoaded(useCard(repeat));
	return (
		<Screen title={t("New order")} subtitle={board.data?.name}>
			<Loaded entry={repeat && !original.data ? original : board}>
				{() => <NewCardForm board={board.data} original={original.data} start={start} />}
			</Loaded>
		</Screen>
	);
}

function NewCardForm({ board, original, start }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { zone, worksIn, person } = useWorkshop();
	const ownStages = board.stages.filter(({ id }) => worksIn(id));

	const [initialValues] = useState(() => {
		if (!original) return formValuesOf(board);
		const schedule = (
			start ? restartSchedule(original.schedule, start, zone) : original.schedule
		).map((step) => ({
			...step,
			holder_id: person(step.holder_id)?.active ? step.holder_id : null,
		}));
		return formValuesOf(board, { ...original, schedule, status: null });
	});
	const firstTry = useRef(null);
	const [pickedId, setPickedId] = useState(null);
	const stageId = (ownStages.find(({ id }) => id === pickedId) ?? ownStages[0])?.id;

	const form = useForm({
		initialValues,
		read: (values) => readCardForm(board, formValuesOf(board), values),
		async onSubmit(input, { id, values }) {
			const first = (firstTry.current ??= values);
			const card = await createCard(board.id, { ...input, id, stage_id: stageId });
			// The first try may be the one that made the card, with only its reply lost.
			if (changedKeys(first, values).length > 0)
				await changeCard(card, readCardForm(board, first, values, card).value);
			const needsFile = board.fields.some(({ type, required }) => type === "file" && required);
			leave(() =>
				needsFile ? navigation.replace("Card", { id }) : navigation.navigate(...toBoard(board.id)),
			);
			showToast({
				icon: "checkmark-circle",
				text: t("Order #{{number}} was added", { number: card.number }),
			});
		},
	});
	const leave = useLeaveGuard(form.isDirty);

	return (
		<Page footer={<FormFooter form={form} label={t("Save order")} />}>
			<CardFields isNew form={form} board={board} stageId={stageId}>
				{ownStages.length > 1 && (
					<Select
						label={t("Starts in")}
						options={ownStages.map(({ id, name }) => ({ value: id, label: name }))}
						value={stageId}
						onChange={setPickedId}
					/>
				)}
			</CardFields>
		</Page>
	);
}
