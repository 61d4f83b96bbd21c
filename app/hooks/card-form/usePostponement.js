import { useState } from "react";
import { useTranslation } from "react-i18next";
import { remainingRoute } from "../../../rules/planning.js";
import { postpone } from "../../../rules/schedule.js";
import { cards, postponeCard } from "../../stores/cards";
import { useForm } from "../forms/useForm";
import { useWorkshop } from "../workshop/useWorkshop";

/** Postpones from the deadlines that the user saw, so that a second try or a colleague's adds nothing. */
export function usePostponement(card, onDone) {
	const { t } = useTranslation();
	const { calendar } = useWorkshop();
	const [seen, setSeen] = useState(card);

	function read({ amount, unit }) {
		if (!/^[1-9]\d{0,2}$/.test(amount.trim())) {
			return { problems: [{ field: "amount", message: t("Enter a whole number from 1 to 999") }] };
		}

		const route = remainingRoute(seen.board.stages, seen.stage_id, seen.skipped_stage_ids);
		return { value: postpone(seen.schedule, route, { amount: Number(amount), unit }, calendar) };
	}

	const form = useForm({
		initialValues: { amount: "1", unit: "days" },
		read,
		async onSubmit(steps, { values, resume }) {
			try {
				await postponeCard(seen, steps);
				onDone();
			} catch (error) {
				const latest = error.code === "stale" && (await cards.reload(card.id));
				if (!latest) throw error;

				setSeen(latest);
				resume(values, []);
			}
		},
	});

	return { form, steps: read(form.values).value ?? [] };
}
