import { PRO_MONTHS } from "../../rules/plans.js";
import { newId } from "./device/ids";
import { http } from "./http";
import { receiptShelf } from "./storage";

/**
 * The local billing: a sandbox that charges nothing. `confirm(plan)` stands for a store's payment
 * sheet. A receipt is kept until the server has answered it, so that a lost reply buys once.
 */
export function createBilling(workshopId, confirm) {
	const unanswered = async () =>
		(await receiptShelf.readAll()).filter((order) => order.workshop_id === workshopId);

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

	const getPlans = () => Object.entries(PRO_MONTHS).map(([id, months]) => ({ id, months }));

	return {
		getPlans,

		/** Gives the workshop's new plan, or null where the buyer backed out. */
		async purchase(planId) {
			if (!(await confirm(getPlans().find(({ id }) => id === planId)))) return null;
			const earlier = (await unanswered()).find((order) => order.plan_id === planId);
			return redeem(
				earlier ?? { workshop_id: workshopId, plan_id: planId, receipt: `sandbox-${newId()}` },
			);
		},

		async restore() {
			for (const order of await unanswered()) await redeem(order);
			return http.get(`/workshops/${workshopId}/plan`);
		},
	};
}
