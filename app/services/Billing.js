import { PRO_MONTHS } from "../../rules/plans.js";
import { HOUR } from "../../rules/time.js";
import { serverNow } from "./clock";
import { newId } from "./device/ids";
import { http } from "./http";
import { receiptShelf } from "./storage";

const RETRY_WINDOW = HOUR;

/**
 * The local billing: a sandbox that charges nothing. `confirm(plan)` stands for a store's payment
 * sheet. A receipt is kept until the server has answered it, so that a lost reply buys once.
 */
export function createBilling({ workshop_id: workshopId, ends_at: seenEnd }, confirm) {
	const getPlans = () => Object.entries(PRO_MONTHS).map(([id, months]) => ({ id, months }));

	/** Gives the workshop's new plan, or null where the buyer backed out. */
	async function purchase(planId) {
		if (!(await confirm(getPlans().find(({ id }) => id === planId)))) return null;

		for (const order of await unanswered()) {
			if (order.plan_id !== planId) continue;
			const plan = await redeem(order);
			if (isAnotherTry(order, plan)) return plan;
		}

		const receipt = `sandbox-${newId()}`;
		return redeem({ workshop_id: workshopId, plan_id: planId, receipt, at: serverNow() });
	}

	// An old receipt whose months the buyer has already seen on the plan is a finished purchase.
	const isAnotherTry = (order, plan) =>
		plan.plan === "pro" && (plan.ends_at !== seenEnd || serverNow() - order.at < RETRY_WINDOW);

	async function restore() {
		for (const order of await unanswered()) await redeem(order);
		return http.get(`/workshops/${workshopId}/plan`);
	}

	const unanswered = async () =>
		(await receiptShelf.readAll()).filter((order) => order.workshop_id === workshopId);

	return { getPlans, purchase, restore };
}

async function redeem(order) {
	await receiptShelf.write(order.receipt, order);

	try {
		const plan = await http.post("/workshop/plan", order);
		await receiptShelf.remove(order.receipt);
		return plan;
	} catch (error) {
		if (!error.isTemporary) await receiptShelf.remove(order.receipt);
		throw error;
	}
}
