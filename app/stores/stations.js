import { stationService } from "../services/stations";
import { applyMember } from "./account";
import { createServerCache } from "./server-cache";

/** By workshop. */
export const stations = createServerCache({ fetch: stationService.list });

/** By token, each: who can sign in on a station, and whose account a link gives. */
export const stationNames = createServerCache({ fetch: stationService.read });
export const accountPreviews = createServerCache({ fetch: stationService.previewAccount });

export const enrolStation = (workshopId, input) =>
	stationService.enrol(workshopId, input).finally(() => stations.invalidate(workshopId));

export const revokeStation = (workshopId, id) =>
	stationService.revoke(id).finally(() => stations.invalidate(workshopId));

export const addWorker = (workshopId, input) =>
	stationService.addWorker(workshopId, input).then(applyMember);

export const renameWorker = (member, input) =>
	stationService.renameWorker(member.id, input).then(applyMember);

export const { claimAccount, offerAccount, removePin, setPin } = stationService;
