import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { changedKeys } from "../../../rules/rebase.js";
import { changeCard, createCard } from "../../stores/cards";
import { showToast } from "../../stores/useOverlays";
import { useForm } from "../forms/useForm";
import { useLeaveGuard } from "../forms/useLeaveGuard";
import { useWorkshop } from "../workshop/useWorkshop";
import { formValuesOf, readCardForm } from "./cardForm";
import { returnToBoard } from "./returning";
import { useNewFiles } from "./useNewFiles";
import { usePlan } from "./usePlan";

/** The form for a new order in one of `ownStages`. `original` is the order that it repeats. */
export function useNewCard(board, ownStages, original) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { person } = useWorkshop();
	const files = useNewFiles(original);
	const firstTry = useRef(null);

	const [initialValues] = useState(() => ({
		...formValuesOf(board, original && repeatOf(original, person)),
		stage_id: null,
	}));

	// The stage that an order starts in is on its route, whatever was ticked before.
	const started = (values) => ({
		...values,
		[`skip:${startingStage(ownStages, values).id}`]: false,
	});

	const form = useForm({
		initialValues,
		read: (values) => readCardForm(board, formValuesOf(board), started(values)),
		async onSubmit(input, { id, values }) {
			const first = (firstTry.current ??= started(values));
			const stageId = startingStage(ownStages, values).id;
			const card = await createCard(board.id, { ...input, id, stage_id: stageId });

			// The first try may be the one that made the card, with only its reply lost.
			if (changedKeys(first, started(values)).length > 0) {
				await changeCard(card, readCardForm(board, first, started(values), card).value);
			}
			await files.attachTo(card);

			const needsFile = board.fields.some(
				(field) =>
					field.type === "file" &&
					field.required &&
					!files.brought.some((file) => file.field_id === field.id),
			);
			leave(() =>
				needsFile ? navigation.replace("Card", { id }) : returnToBoard(navigation, board.id),
			);
			showToast({
				icon: "checkmark-circle",
				text: t("Order #{{number}} was added", { number: card.number }),
				action: { label: t("Print"), onPress: () => navigation.navigate("Label", { id }) },
			});
		},
	});
	const leave = useLeaveGuard(form.isDirty || files.picked.length > 0);

	const stageId = startingStage(ownStages, form.values).id;
	const plan = usePlan({ board, stageId, values: form.values, plans: true });

	return { form, plan, files, stageId };
}

/** The same work by the same route and people. Its dates and job number are its own. */
const repeatOf = (original, person) => ({
	title: original.title,
	customer: original.customer,
	customer_phone: original.customer_phone,
	description: original.description,
	values: original.values,
	skipped_stage_ids: original.skipped_stage_ids,
	schedule: original.schedule
		.filter((step) => person(step.holder_id)?.active)
		.map(({ stage_id, holder_id }) => ({ stage_id, holder_id })),
});

const startingStage = (ownStages, values) =>
	ownStages.find(({ id }) => id === values.stage_id) ??
	ownStages.find(({ id }) => !values[`skip:${id}`]) ??
	ownStages[0];
