import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { timeZones } from "../../stores/team";
import Select from "../ui/Select";

export default function ZoneSelect(props) {
	const { t } = useTranslation();
	const names = useEntry(timeZones, "all").data?.items ?? [];
	const options = names.map((name) => ({ value: name, label: name.replaceAll("_", " ") }));
	return (
		<Select
			label={t("Time zone")}
			hint={t("Deadlines and reminders follow this clock")}
			options={options}
			{...props}
		/>
	);
}
