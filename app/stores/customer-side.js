import { customerSideService } from "../services/customer-side";
import { createServerCache } from "./server-cache";

/** By card: its link, what its customer is shown and told, and what they were asked. */
export const customerSides = createServerCache({
	keptAs: "customer-sides",
	fetch: customerSideService.read,
});

const saving =
	(request) =>
	async (cardId, ...input) => {
		try {
			customerSides.set(cardId, await request(cardId, ...input));
		} catch (error) {
			customerSides.invalidate(cardId);
			throw error;
		}
	};

export const makeLink = saving(customerSideService.makeLink);
export const changeLink = saving(customerSideService.changeLink);
export const revokeLink = saving(customerSideService.revokeLink);
export const askCustomer = saving(customerSideService.ask);
export const withdrawQuestion = saving(customerSideService.withdraw);
