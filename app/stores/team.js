import { teamService } from "../services/team";
import { workshopService } from "../services/workshops";
import { account, applyMember, applyWorkshop, ME, selectWorkshop } from "./account";
import { createServerCache } from "./server-cache";

/** By workshop, each. */
export const members = createServerCache({ fetch: teamService.members });
export const invites = createServerCache({ fetch: teamService.invites });
export const purchases = createServerCache({ fetch: workshopService.purchases });

/** By token. */
export const invitePreviews = createServerCache({ fetch: teamService.previewInvite });

/** By language. */
export const places = createServerCache({ fetch: workshopService.places });

async function enter(workshopId) {
	await selectWorkshop(workshopId);
	await account.reload(ME);
}

export const createWorkshop = async (input) => enter((await workshopService.create(input)).id);

export const acceptInvite = async (token) =>
	enter((await teamService.acceptInvite(token)).workshop_id);

export const changeWorkshop = (id, input) => workshopService.change(id, input).then(applyWorkshop);

export const handOver = (id, userId) => workshopService.handOver(id, userId).then(applyWorkshop);

export const deleteWorkshop = (id, input) =>
	workshopService.delete(id, input).then(() => account.reload(ME));

export const changeHandle = (workshopId, input) =>
	teamService.changeHandle(workshopId, input).then(applyMember);

export const changeMember = (member, input) =>
	teamService.changeMember(member.id, input).then(applyMember);

export async function removeMember(member, successorId) {
	await teamService.removeMember(member.id, successorId);
	await account.reload(ME);
}

export const invite = (workshopId, input) =>
	teamService.invite(workshopId, input).finally(() => invites.invalidate(workshopId));

export const revokeInvite = (workshopId, id) =>
	teamService.revokeInvite(workshopId, id).then(() => invites.invalidate(workshopId));
