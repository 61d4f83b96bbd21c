import { useEffect } from "react";
import { describeNotice } from "../../locales/format";
import { t } from "../../locales/i18n";
import { toNoticeTarget } from "../../navigation/targets";
import { alarms } from "../../services/device/alarms";
import { environment } from "../../services/device/environment";
import { PushGateway } from "../../services/PushGateway";
import { announce, subjectOf } from "../../stores/announcements";
import { isThreadInView } from "../../stores/comments";
import { markRead } from "../../stores/notices";
import { showNews, showProblem } from "../../stores/useOverlays";
import { ownId } from "../../stores/useSession";

/** Shows each push, and opens what a tapped notification is about. */
export function usePushes(navigation, isOn) {
	useEffect(() => {
		if (!isOn) return undefined;

		const stops = [
			PushGateway.onReceive((notice) => showPush(navigation, notice).catch(() => {})),
			alarms.onOpen(({ notice, cardId }) =>
				notice ? openNotice(navigation, notice) : navigation.navigate("Card", { id: cardId }),
			),
		];
		return () => stops.forEach((stop) => stop());
	}, [navigation, isOn]);
}

// The system may refuse a notification, and the notice is in the Inbox all the same.
async function showPush(navigation, notice) {
	if (!environment.isInFront()) return announce([notice]);

	if (!isOnScreen(notice)) {
		showNews({
			subject: subjectOf(notice),
			icon: "notifications",
			text: [describeNotice(notice), notice.title].filter(Boolean).join(": "),
			action: toNoticeTarget(notice) && {
				label: t("Open"),
				onPress: () => openNotice(navigation, notice),
			},
		});
	}

	return alarms.prepare(t("Inbox"));
}

const isOnScreen = ({ kind, card_id: cardId, thread_id: threadId }) =>
	isThreadInView(kind === "mention" ? cardId : threadId);

export function openNotice(navigation, notice) {
	if (!notice.read) markRead([notice.id]).catch((error) => error.isTemporary || showProblem(error));

	const target = toNoticeTarget(notice, ownId());
	if (target) navigation.navigate(...target);
}
