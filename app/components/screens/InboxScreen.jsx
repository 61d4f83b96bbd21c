import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import { useEntry } from "../../hooks/common/useEntry";
import { openNotice } from "../../hooks/notices/usePushes";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { useAccount } from "../../hooks/workshop/useWorkshop";
import { describeNotice, formatInstant } from "../../locales/format";
import { t as translate } from "../../locales/i18n";
import { INBOX, markRead, notices } from "../../stores/notices";
import { useLanguage } from "../../stores/usePreferences";
import { NotificationHint } from "../shell/DeviceHints";
import Screen from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import List from "../ui/List";
import ListRow from "../ui/ListRow";
import Loaded from "../ui/Loaded";
import Pill from "../ui/Pill";

const ICONS = {
	due_morning: "sunny-outline",
	due_6h: "alarm-outline",
	mention: "at",
	stage_change: "arrow-forward-circle-outline",
	dm: "chatbubble-outline",
	timer_stopped: "stopwatch-outline",
	removed: "exit-outline",
	promise: "flag-outline",
	customer: "person-circle-outline",
};

const USUAL_HEIGHT = { desk: 48, touch: 88 };

export default function InboxScreen() {
	const { t } = useTranslation();
	const entry = useEntry(notices, INBOX);
	const isDesk = useIsDesk();
	const [markAll, isBusy] = useAction(() => markRead());
	const hasUnread = useAccount((me) => me.unread_notices > 0);

	const empty = (
		<EmptyState
			icon="notifications-outline"
			title={t("Nothing yet")}
			text={t("Reminders, mentions and orders that are handed to you arrive here.")}
		/>
	);
	return (
		<Screen
			isHome
			entry={entry}
			title={t("Inbox")}
			actions={
				hasUnread && (
					<Button kind="quiet" label={t("Mark all read")} isBusy={isBusy} onPress={markAll} />
				)
			}
		>
			<Loaded entry={entry}>
				{({ items }) => (
					<List
						items={items}
						renderItem={renderNotice}
						rowHeight={USUAL_HEIGHT[isDesk ? "desk" : "touch"]}
						header={<NotificationHint />}
						empty={empty}
						onMore={entry.loadMore}
					/>
				)}
			</Loaded>
		</Screen>
	);
}

const renderNotice = (notice) => <Notice notice={notice} />;

function Notice({ notice }) {
	useLanguage();
	const isDesk = useIsDesk();
	const navigation = useNavigation();
	const workshops = useAccount((me) => me.workshops);

	const workshop = workshops.find(({ id }) => id === notice.workshop_id);
	const when =
		workshop &&
		[formatInstant(notice.created_at, workshop.time_zone), workshops.length > 1 && workshop.name]
			.filter(Boolean)
			.join(" · ");

	return (
		<ListRow
			isCard
			testID={`notice-${notice.kind}`}
			isQuiet={notice.read}
			icon={ICONS[notice.kind]}
			iconTone={notice.read ? "muted" : "brand"}
			title={describeNotice(notice)}
			detail={[notice.title, when].filter(Boolean).join(isDesk ? " · " : "\n")}
			trailing={notice.read ? null : <Pill look="brand" label={translate("New")} />}
			onPress={() => openNotice(navigation, notice)}
		/>
	);
}
