import { useTranslation } from "react-i18next";
import { stageName } from "../../../rules/stages.js";
import { useWorkshop } from "../workshop/useWorkshop";

/** The order's real progress and its note, as a short message. It promises no date. */
export function useCustomerMessage(card) {
	const { t } = useTranslation();
	const { stages } = card.board;
	const details = {
		workshop: useWorkshop().name,
		order: `#${card.number} (${card.title})`,
		stage: stageName(card.board, card.stage_id),
		step: stages.findIndex(({ id }) => id === card.stage_id) + 1,
		steps: stages.length,
	};
	const progress = {
		open: t(
			"{{workshop}}: your order {{order}} is at {{stage}}, step {{step}} of {{steps}}.",
			details,
		),
		done: t("{{workshop}}: your order {{order}} is finished.", details),
		cancelled: t("{{workshop}}: your order {{order}} was cancelled.", details),
	};
	return [progress[card.status], card.customer_note].filter(Boolean).join("\n");
}
