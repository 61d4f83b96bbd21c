import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant, formatMinutes } from "../../locales/format";
import { correctTime } from "../../stores/time";
import { IconButton } from "../ui/Button";
import { Row } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Pill from "../ui/Pill";
import HoursSheet from "./HoursSheet";

export default function EntryRow({ entry, about, isReadOnly }) {
	const { t } = useTranslation();
	const { me, isAdmin, zone, nameOf } = useWorkshop();
	const [isCorrecting, setIsCorrecting] = useState(false);
	const canCorrect = entry.ended_at && !isReadOnly && (isAdmin || entry.user_id === me.user_id);
	return (
		<ListRow
			isCard
			testID="time-entry"
			title={`${entry.ended_at ? formatMinutes(entry.minutes) : t("Running")} · ${about}`}
			detail={`${nameOf(entry.user_id)} · ${formatInstant(entry.ended_at ?? entry.started_at, zone)}`}
			trailing={
				canCorrect ? (
					<IconButton
						icon="create-outline"
						tone="muted"
						label={t("Correct the time")}
						onPress={() => setIsCorrecting(true)}
					/>
				) : null
			}
		>
			{entry.flagged && (
				<Row>
					<Pill look="brand" icon="flag" label={t("Over 12 h. Is that right?")} />
				</Row>
			)}
			{isCorrecting && (
				<HoursSheet
					title={t("Correct the time")}
					minutes={entry.minutes}
					onSave={({ minutes }) => correctTime(entry.id, minutes)}
					onClose={() => setIsCorrecting(false)}
				/>
			)}
		</ListRow>
	);
}
