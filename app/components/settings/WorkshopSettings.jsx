import { useTranslation } from "react-i18next";
import { workshopChangeInput } from "../../../rules/inputs/workshops.js";
import { useEntry } from "../../hooks/common/useEntry";
import { useZoneChange } from "../../hooks/settings/useZoneChange";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import { backups, changeWorkshop } from "../../stores/team";
import ZoneSelect from "../account/ZoneSelect";
import { Panel } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import TextSetting from "./TextSetting";

export default function WorkshopSettings() {
	const { t } = useTranslation();
	const { id, name, zone } = useWorkshop();
	const changeZone = useZoneChange();

	return (
		<Panel title={t("Workshop")} gap="sm">
			<TextSetting
				label={t("Workshop name")}
				name="name"
				value={name}
				schema={workshopChangeInput}
				onSave={(input) => changeWorkshop(id, input)}
			/>
			<ZoneSelect value={zone} onChange={changeZone} />
			<LastBackup />
		</Panel>
	);
}

function LastBackup() {
	const { t } = useTranslation();
	const { id, zone } = useWorkshop();
	const list = useEntry(backups, id).data?.items;
	if (!list) return null;
	const good = list.find(({ status }) => status === "ok");
	const lines = [
		good ? formatInstant(good.taken_at, zone) : t("None yet"),
		list[0]?.status === "failed" && t("The latest try failed. It is repeated every day."),
	];
	return <ListRow title={t("Last good backup")} detail={lines.filter(Boolean).join("\n")} />;
}
