import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRemoval } from "../../hooks/thread/useRemoval";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant, formatMinutes } from "../../locales/format";
import { removeEntry } from "../../stores/time";
import QueuedState from "../thread/QueuedState";
import { Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Menu from "../ui/Menu";
import Pill from "../ui/Pill";
import HoursSheet from "./HoursSheet";

/** A time entry, which can be moved to one of `stages`. `about` says what it was spent on. */
export default function EntryRow({ entry, about, stages, isReadOnly }) {
	const { t } = useTranslation();
	const { zone, nameOf } = useWorkshop();
	const [isCorrecting, setIsCorrecting] = useState(false);

	const removal = useRemoval({
		authorId: entry.user_id,
		question: t("Remove this time entry?"),
		remove: () => removeEntry(entry),
	});
	const correction = {
		label: t("Correct the time"),
		icon: "create-outline",
		onPress: () => setIsCorrecting(true),
	};
	const canChange = removal && entry.ended_at && !isReadOnly;

	return (
		<>
			<ListRow
				isCard
				testID="time-entry"
				title={`${entry.ended_at ? formatMinutes(entry.minutes) : t("Running")} · ${about}`}
				detail={`${nameOf(entry.user_id)} · ${formatInstant(entry.ended_at ?? entry.started_at, zone)}`}
				trailing={
					canChange ? <Menu label={t("Change this entry")} items={[correction, removal]} /> : null
				}
			>
				{entry.flagged && (
					<Row>
						<Pill look="brand" icon="flag" label={t("Over 12 h. Is that right?")} />
					</Row>
				)}
			</ListRow>
			{isCorrecting && (
				<HoursSheet entry={entry} stages={stages} onClose={() => setIsCorrecting(false)} />
			)}
		</>
	);
}

/** Hours, or a timer's stop, that wait in the outbox. */
export function QueuedEntryRow({ item, about }) {
	const { t } = useTranslation();
	const what = item.kind === "stop" ? t("Stop timer") : formatMinutes(item.input.minutes);

	return (
		<ListRow isCard title={[what, about].filter(Boolean).join(" · ")}>
			<QueuedState item={item} />
		</ListRow>
	);
}
