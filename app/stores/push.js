import { toMillis } from "../../rules/time.js";
import { describeNotice, formatInstant } from "../locales/format";
import { t } from "../locales/i18n";
import { serverNow } from "../services/clock";
import { alarms } from "../services/device/alarms";
import { environment } from "../services/device/environment";
import { newId } from "../services/device/ids";
import { noticeService } from "../services/notices";
import { PushGateway } from "../services/PushGateway";
import { announceMissed, noteAlarms } from "./announcements";
import { throttled } from "./throttled";
import { setPreferences, usePreferences } from "./usePreferences";
import { ownId } from "./useSession";

/** With no vendor to issue one, a push token names this installation. */
export async function registerForPush() {
	if (!usePreferences.getState().pushToken) await setPreferences({ pushToken: `local-${newId()}` });
	await PushGateway.register(usePreferences.getState().pushToken);
}

export async function catchUpWhileClosed() {
	await announceMissed();
	await refreshAlarms();
}

let replacing = Promise.resolve();

/** Schedules the user's coming reminders on the phone, one replacement after another. */
export function refreshAlarms() {
	if (alarms.isAvailable) replacing = replacing.then(replaceAlarms).catch(() => {});
	return replacing;
}

// An alarm can be out of date when it rings, so it says little, and says how old that is.
async function replaceAlarms() {
	const userId = ownId();
	if (!userId) return;
	const { items } = await noticeService.comingReminders();
	const now = serverNow();
	const wanted = items.map(
		({ card_id: cardId, number, kind, at, due_at: dueAt, time_zone: zone }) => ({
			id: `${cardId} ${kind}`,
			cardId,
			at: Date.now() + toMillis(at) - now,
			title: describeNotice({ details: { wording: kind, number } }),
			body: t("Due {{due}}. Last synced {{synced}}.", {
				due: formatInstant(dueAt, zone),
				synced: formatInstant(now, zone),
			}),
		}),
	);
	await alarms.replace(wanted, t("Deadlines"));

	if (ownId() !== userId) await alarms.clear();
	else await noteAlarms(items.map(({ card_id: cardId, at }) => ({ cardId, at: toMillis(at) })));
}

export const refreshAlarmsSoon = throttled(refreshAlarms, 5_000);

environment.onSleep(refreshAlarms);
