import { useState } from "react";
import { remainingRoute } from "../../../rules/planning.js";
import { postpone } from "../../../rules/schedule.js";
import { t } from "../../locales/i18n";
import { cards, postponeCard } from "../../stores/cards";
import { afterStaleSave, useForm } from "../forms/useForm";
import { useWorkshop } from "../workshop/useWorkshop";

export const POSTPONED_BY = { amount: "1", unit: "days" };

export function readPostponedBy({ amount, unit }) {
	if (/^[1-9]\d{0,2}$/.test(amount.trim())) return { value: { amount: Number(amount), unit } };

	return { problems: [{ field: "amount", message: t("Enter a whole number from 1 to 999") }] };
}

/** Postpones from the deadlines that the user saw, so that a second try or a colleague's adds nothing. */
export function usePostponement(card, onDone) {
	const { calendar } = useWorkshop();
	const [seen, setSeen] = useState(card);

	function read(values) {
		const { value: by, problems } = readPostponedBy(values);
		if (problems) return { problems };

		const route = remainingRoute(seen.board.stages, seen.stage_id, seen.skipped_stage_ids);
		return { value: postpone(seen.schedule, route, by, calendar) };
	}

	const form = useForm({
		initialValues: POSTPONED_BY,
		read,
		async onSubmit(steps, { values, resume }) {
			try {
				await postponeCard(seen, steps);
				onDone();
			} catch (error) {
				const latest = error.code === "stale" && (await cards.reload(card.id));
				if (!latest) throw error;

				setSeen(latest);
				resume(afterStaleSave(values, []));
			}
		},
	});

	return { form, steps: read(form.values).value ?? [] };
}
