import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { changedKeys, rebase } from "../../../rules/rebase.js";
import { stageName } from "../../../rules/stages.js";
import { formValuesOf, readCardForm } from "../../hooks/card-form/cardForm";
import { useCard } from "../../hooks/card/useCardData";
import { useForm } from "../../hooks/forms/useForm";
import { useLastLoaded } from "../../hooks/common/useLastLoaded";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import { toBoard } from "../../navigation/targets";
import { cards, changeCard } from "../../stores/cards";
import CardFields from "../card-form/CardFields";
import Screen, { Page } from "../shell/Screen";
import FormFooter from "../ui/FormFooter";
import Loaded from "../ui/Loaded";

export default function EditCardScreen({ route }) {
	const { t } = useTranslation();
	const entry = useLastLoaded(useCard(route.params.id));
	return (
		<Screen
			title={t("Edit order")}
			subtitle={entry.data && `#${entry.data.number} · ${entry.data.board.name}`}
		>
			<Loaded entry={entry}>{(card) => <EditCardForm card={card} />}</Loaded>
		</Screen>
	);
}

function EditCardForm({ card }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const describeChanges = useChangeDescriber(card.board);
	const [base, setBase] = useState(card);
	const baseValues = formValuesOf(base.board, base);

	const form = useForm({
		initialValues: baseValues,
		read: (values) => readCardForm(card.board, baseValues, values, base),
		async onSubmit(change, { values, resume }) {
			try {
				await changeCard(base, change);
				leave(() => navigation.navigate(...toBoard(card.board_id)));
			} catch (error) {
				const latest = error.code === "stale" && (await cards.reload(card.id));
				if (!latest) throw error;
				const latestValues = formValuesOf(latest.board, latest);
				setBase(latest);
				resume(
					rebase(baseValues, latestValues, values),
					describeChanges(base, latest, changedKeys(baseValues, latestValues), latestValues),
				);
			}
		},
	});
	const leave = useLeaveGuard(form.isDirty);

	return (
		<Page footer={<FormFooter form={form} label={t("Save order")} />}>
			<CardFields form={form} board={card.board} stageId={base.stage_id} />
		</Page>
	);
}

/** Gives a function that lists what a colleague changed, a line each. */
function useChangeDescriber(board) {
	const { t } = useTranslation();
	const { zone, nameOf } = useWorkshop();

	function describe(key, value) {
		const [kind, id] = key.split(":");
		const stage = stageName(board, id);
		if (kind === "due")
			return [t("{{stage}} deadline", { stage }), value && formatInstant(value, zone)];
		if (kind === "holder") return [t("{{stage}} holder", { stage }), nameOf(value)];
		const labels = {
			title: t("Title"),
			customer: t("Customer"),
			customer_phone: t("Customer phone"),
		};
		return [labels[kind] ?? board.fields.find((field) => field.id === id)?.label, value];
	}

	return (base, latest, keys, values) => {
		const changes = keys.map((key) => describe(key, values[key])).filter(([label]) => label);
		if (latest.stage_id !== base.stage_id)
			changes.unshift([t("Stage"), stageName(latest.board, latest.stage_id)]);
		if (latest.customer_note !== base.customer_note)
			changes.push([t("Status note"), latest.customer_note]);
		return changes.map(([label, text]) => `${label}: ${text || "–"}`);
	};
}
