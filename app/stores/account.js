import { accountService } from "../services/accounts";
import { createServerCache } from "./server-cache";
import { setPreferences } from "./usePreferences";
import { ownId } from "./useSession";

export const ME = "me";

/** The user, and their workshops with people and plan. */
export const account = createServerCache({ keptAs: "account", fetch: accountService.read });

export const updateAccount = (change) => account.update(ME, (me) => ({ ...me, ...change(me) }));

const updateWorkshop = (id, change) =>
	updateAccount(({ workshops }) => ({
		workshops: workshops.map((workshop) =>
			workshop.id === id ? { ...workshop, ...change(workshop) } : workshop,
		),
	}));

export const applyPlan = (plan) => updateWorkshop(plan.workshop_id, () => ({ plan_status: plan }));

export const applyWorkshop = (workshop) => updateWorkshop(workshop.id, () => workshop);

export const applyMember = (member) =>
	updateWorkshop(member.workshop_id, ({ people }) => ({
		people: people.some(({ id }) => id === member.id)
			? people.map((person) => (person.id === member.id ? member : person))
			: [...people, member],
	}));

export function applyTimer(entry) {
	if (entry.user_id !== ownId()) return;
	updateAccount(({ running_timer: running }) => {
		if (!entry.ended_at) return { running_timer: entry };
		return running?.id === entry.id ? { running_timer: null } : {};
	});
}

export const selectWorkshop = (workshopId) => setPreferences({ workshopId });

export async function changeProfile(change) {
	const user = await accountService.change(change);
	updateAccount(() => ({ user }));
}
