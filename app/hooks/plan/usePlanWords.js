import { useTranslation } from "react-i18next";
import { planStanding } from "../../../rules/plans.js";
import { describeProblem, formatDate } from "../../locales/format";
import { useWorkshop } from "../workshop/useWorkshop";

/** How the plan stands, and what that means for this user, in `text`. */
export function usePlanWords() {
	const { t } = useTranslation();
	const { plan, zone, isAdmin, adminNames } = useWorkshop();
	const standing = planStanding(plan);
	const date = formatDate(plan.ends_at, zone);
	const ask = t("Ask an admin: {{names}}.", { names: adminNames });

	const texts = {
		trial: [t("The free trial runs until {{date}}.", { date })],
		pro: [t("Pro runs until {{date}}.", { date })],
		ending_soon: [
			t("The plan ends on {{date}}. After that no new orders can be added.", { date }),
			!isAdmin && ask,
		],
		expired: [
			t(
				"The plan ended on {{date}}. All your data is still here, and open orders can be finished, but no new ones added.",
				{ date },
			),
			!isAdmin && ask,
		],
		at_ceiling: [
			t("Pro runs until {{date}}.", { date }),
			t("A limit is reached."),
			isAdmin ? whatToFreeUp(t, plan.refusals.board ?? plan.refusals.seat) : ask,
		],
		over_limit: [
			`${plan.refusals.card && describeProblem(plan.refusals.card)}.`,
			t("No new orders can be added until that is put right."),
			isAdmin ? whatToFreeUp(t, plan.refusals.card) : ask,
		],
	};
	return { standing, ask, text: texts[standing].filter(Boolean).join(" ") };
}

export function whatToFreeUp(t, refusal) {
	return {
		boards: t("Archive a board to make room."),
		seats: t("Remove a member or revoke an invite to free a seat."),
		admins: t("Make an admin a member to free the place."),
	}[refusal?.limit];
}
