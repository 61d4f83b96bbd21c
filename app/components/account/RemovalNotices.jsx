import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import { useEntry } from "../../hooks/common/useEntry";
import { describeNotice } from "../../locales/format";
import { INBOX, markRead, notices } from "../../stores/notices";
import Banner from "../ui/Banner";

/** Says why a workshop has gone from the list, to someone who may have no Inbox left. */
export default function RemovalNotices() {
	const { t } = useTranslation();
	const items = useEntry(notices, INBOX).data?.items ?? [];
	const [dismiss] = useAction((notice) => markRead([notice.id]));

	return items
		.filter(({ kind, read }) => kind === "removed" && !read)
		.map((notice) => (
			<Banner
				key={notice.id}
				text={describeNotice(notice)}
				action={{ label: t("OK"), onPress: () => dismiss(notice) }}
			/>
		));
}
