// This device as a station: its token, and when it was last touched.
import { create } from "zustand";
import { STATION_IDLE_TIME } from "../../rules/stations.js";
import { createVault } from "../services/device/session-vault";
import { lastTouch } from "../services/storage";
import { useSession } from "./useSession";

const TOUCH_PRECISION = 1_000;

const vault = createVault("station");

/** `token` is null on a device that is no station. */
export const useThisStation = create(() => ({ token: null }));

export async function restoreStation() {
	useThisStation.setState({ token: await vault.read().catch(() => null) });
}

export async function setStationToken(token) {
	await (token ? vault.write(token) : vault.clear());
	useThisStation.setState({ token });
}

vault.onChangeElsewhere(restoreStation);

let notedAt = 0;
let idleTimer = null;

export function noteTouch() {
	if (!useThisStation.getState().token || Math.abs(Date.now() - notedAt) < TOUCH_PRECISION) return;

	notedAt = Date.now();
	lastTouch.write(notedAt);
}

/** Calls `leave` once a session on a station has gone untouched, in every tab and over a restart. */
export async function watchForIdleness(leave) {
	if (!useSession.getState().isOnStation) return;

	// A clock that was set back counts as time that has passed.
	const left = STATION_IDLE_TIME - Math.abs(Date.now() - (await lastTouch.read()));

	clearTimeout(idleTimer);
	if (left > 0) idleTimer = setTimeout(() => watchForIdleness(leave), left);
	else await leave();
}
