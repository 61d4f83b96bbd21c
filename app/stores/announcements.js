// Notices as the system's own notifications, for someone who is not looking at the app.
import { DAY, MINUTE, toMillis } from "../../rules/time.js";
import { describeNotice } from "../locales/format";
import { t } from "../locales/i18n";
import { accountService } from "../services/accounts";
import { serverNow } from "../services/clock";
import { alarms } from "../services/device/alarms";
import { environment } from "../services/device/environment";
import { noticeService } from "../services/notices";
import { announcedShelf } from "../services/storage";
import { ownId } from "./useSession";

const REMEMBERED = 200;
// The server looks for due reminders every five minutes, so its notice follows the phone's alarm.
const AFTER_ALARM = 15 * MINUTE;

const isReminder = ({ kind }) => kind.startsWith("due_");

/** An order's two reminders can fall on the same minute, and are then shown as one. */
export const subjectOf = (notice) => (isReminder(notice) ? `due ${notice.card_id}` : notice.id);

let announcing = Promise.resolve();

/** Shows each of `notices` that has not been shown before. */
export function announce(notices) {
	announcing = announcing.catch(() => {}).then(() => showUnheard(notices));
	return announcing;
}

async function showUnheard(notices) {
	const heard = (await announcedShelf.read("ids")) ?? [];
	const rung = await rungAlarms();
	const hasRung = (notice) =>
		isReminder(notice) &&
		rung.some(
			({ cardId, at }) =>
				cardId === notice.card_id && Math.abs(toMillis(notice.created_at) - at) < AFTER_ALARM,
		);

	const unheard = notices.filter(({ id }) => !heard.includes(id));
	await announcedShelf.write("ids", [...heard, ...unheard.map(({ id }) => id)].slice(-REMEMBERED));

	// A locked screen shows these, so the order's title is left out.
	for (const { title: _title, ...notice } of unheard.filter((each) => !hasRung(each))) {
		await alarms.show(
			{ id: subjectOf(notice), title: describeNotice(notice), data: { notice } },
			t("Inbox"),
		);
	}
}

/** Asks the server for what has come since the app was last in front. */
export async function announceMissed() {
	const leftAt = ownId() && (await announcedShelf.read("left-at"));
	if (!leftAt) return;

	const [{ items }, { user }] = await Promise.all([noticeService.list(), accountService.read()]);
	const missed = items.filter(
		({ read, kind, created_at: at }) =>
			!read && !user.muted_kinds.includes(kind) && toMillis(at) > leftAt,
	);

	await announce(missed.reverse());
}

/** `scheduled` are `{ cardId, at }`, by the server's clock. */
export const noteAlarms = async (scheduled) =>
	announcedShelf.write("alarms", [...(await rungAlarms()), ...scheduled]);

async function rungAlarms() {
	const now = serverNow();
	const noted = (await announcedShelf.read("alarms")) ?? [];
	return noted.filter(({ at }) => at <= now && at > now - 7 * DAY);
}

environment.onSleep(
	() => alarms.isAvailable && ownId() && announcedShelf.write("left-at", serverNow()),
);
