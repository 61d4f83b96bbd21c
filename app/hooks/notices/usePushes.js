import { useEffect } from "react";
import { describeNotice } from "../../locales/format";
import { t } from "../../locales/i18n";
import { toNoticeTarget } from "../../navigation/targets";
import { alarms } from "../../services/device/alarms";
import { PushGateway } from "../../services/PushGateway";
import { markRead } from "../../stores/notices";
import { showNews, showProblem } from "../../stores/useOverlays";

export function openNotice(navigation, notice) {
	if (!notice.read) markRead([notice.id]).catch((error) => error.isTemporary || showProblem(error));
	if (notice.card_id || notice.thread_id) navigation.navigate(...toNoticeTarget(notice));
}

// An order's two reminders can fall on the same minute, and are then one banner.
const subjectOf = ({ id, kind, card_id: cardId }) =>
	kind.startsWith("due_") ? `due ${cardId}` : id;

/** Shows each push as a banner, and opens the order of an alarm that was tapped. */
export function usePushes(navigation, isOn) {
	useEffect(() => {
		if (!isOn) return undefined;
		const stopBanners = PushGateway.onReceive((notice) => {
			const isOnScreen =
				notice.thread_id && navigation.getState().routes.at(-1).params?.id === notice.thread_id;
			if (isOnScreen) return;
			showNews({
				subject: subjectOf(notice),
				icon: "notifications",
				text: [describeNotice(notice), notice.title].filter(Boolean).join(": "),
				action: { label: t("Open"), onPress: () => openNotice(navigation, notice) },
			});
		});
		const stopAlarms = alarms.onOpen((id) => navigation.navigate("Card", { id }));
		return () => [stopBanners, stopAlarms].forEach((stop) => stop?.());
	}, [navigation, isOn]);
}
