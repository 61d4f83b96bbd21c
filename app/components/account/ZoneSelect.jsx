import moment from "moment";
import { useTranslation } from "react-i18next";
import { MINUTE } from "../../../rules/time.js";
import { useClock } from "../../hooks/common/useClock";
import { useEntry } from "../../hooks/common/useEntry";
import { places } from "../../stores/team";
import Select from "../ui/Select";

const CITIES_SHOWN = 3;

export default function ZoneSelect(props) {
	const { t, i18n } = useTranslation();
	const items = useEntry(places, i18n.language).data?.items ?? [];
	const minute = useClock((now) => now - (now % MINUTE));

	const options = items.map(({ time_zone: zone, utc_offset: offset, country_names, cities }) => ({
		value: zone,
		label: zone.replaceAll("_", " "),
		detail: [
			moment.utc(minute + offset * MINUTE).format("ddd HH:mm"),
			country_names[0],
			cities.slice(0, CITIES_SHOWN).join(", "),
		]
			.filter(Boolean)
			.join(" · "),
		keywords: [...country_names, ...cities].join(" "),
	}));

	return (
		<Select
			label={t("Time zone")}
			hint={t("Deadlines and reminders follow this clock")}
			options={options}
			{...props}
		/>
	);
}
