import { DAY } from "./time.js";

/** `admins` counts those besides the owner; null is any number. The database loads this table. */
export const PLAN_LIMITS = {
	trial: { boards: 3, seats: 3, admins: 1 },
	pro: { boards: 15, seats: 20, admins: null },
	expired: { boards: 0, seats: 0, admins: 0 },
};

export const TRIAL_LENGTH = 90 * DAY;

export const PRO_MONTHS = { pro_6m: 6, pro_12m: 12 };

const ENDING_SOON_DAYS = 14;

/** The one state that a plan's screen and banner speak of, the most pressing first. */
export function planStanding(plan) {
	if (plan.plan === "expired") return "expired";
	if (plan.refusals.card) return "over_limit";
	if (plan.days_left <= ENDING_SOON_DAYS) return "ending_soon";
	if (plan.plan === "pro" && (plan.refusals.board || plan.refusals.seat)) return "at_ceiling";
	return plan.plan;
}
