import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { mayChangePromise } from "../../../rules/promises.js";
import { changedKeys, rebase } from "../../../rules/rebase.js";
import { describeProblem } from "../../locales/format";
import { cards, changeCard } from "../../stores/cards";
import { useClock } from "../common/useClock";
import { afterStaleSave, useForm } from "../forms/useForm";
import { useLeaveGuard } from "../forms/useLeaveGuard";
import { useSaveAfterClosing } from "../forms/useSaveAfterClosing";
import { useIsDesk } from "../theme/useTheme";
import { useWorkshop } from "../workshop/useWorkshop";
import { formValuesOf, isRerouted, readCardForm } from "./cardForm";
import { describeChanges } from "./describeChanges";
import { returnFromEditing } from "./returning";
import { usePlan } from "./usePlan";

export function useEditCard(card) {
	const navigation = useNavigation();
	const workshop = useWorkshop();
	const isDesk = useIsDesk();
	const { board } = card;

	const { refused, followSave } = useSaveAfterClosing("EditCard", card.id);

	// The order as the user saw it. Only what they change from this is saved.
	const [base] = useState(refused?.base ?? card);
	const baseValues = { ...formValuesOf(board, base), replan: null };

	const canPlan = (values) => base.status === "open" && Boolean(values.promised_at);

	// Until the user says otherwise, a new promise or route is planned again.
	const plansAgain = (values) =>
		canPlan(values) &&
		(values.replan ??
			(values.promised_at !== baseValues.promised_at || isRerouted(board, baseValues, values)));

	const form = useForm({
		initialValues: baseValues,
		refused,
		read: (values) => readCardForm(board, baseValues, values, base),
		onSubmit(change, { values }) {
			const saving = changeCard(base, { ...change, replan: plansAgain(values) });
			followSave(saving, (error) => refusedEdit(error, values));

			const isHidden = "holder_id" in change && !workshop.worksIn(card.stage_id);
			leave(() => returnFromEditing(navigation, board.id, { isDesk, isHidden }));
		},
	});
	const leave = useLeaveGuard(form.isDirty);

	async function refusedEdit(error, typed) {
		const latest = error.code === "stale" && (await cards.reload(card.id));
		if (!latest) return { base, values: typed, problem: describeProblem(error) };

		const latestValues = { ...formValuesOf(latest.board, latest), replan: null };
		const changed = changedKeys(baseValues, latestValues).map((key) => [key, latestValues[key]]);
		const merged = rebase(baseValues, latestValues, typed);

		return {
			base: latest,
			...afterStaleSave(merged, describeChanges(base, latest, changed, workshop)),
		};
	}

	const plans = plansAgain(form.values);

	return {
		form,
		plan: usePlan({ board, card: base, stageId: base.stage_id, values: form.values, plans }),
		replanning: canPlan(form.values) && {
			value: plans,
			onChange: (isOn) => form.set("replan", isOn),
		},
		mayPromise: useClock((now) => mayChangePromise(card, workshop.me, now)),
	};
}
