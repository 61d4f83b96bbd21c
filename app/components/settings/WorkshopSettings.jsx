import { useTranslation } from "react-i18next";
import { workshopChangeInput } from "../../../rules/inputs/workshops.js";
import { useZoneChange } from "../../hooks/settings/useZoneChange";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { changeWorkshop } from "../../stores/team";
import ZoneSelect from "../account/ZoneSelect";
import LastBackup from "../backups/LastBackup";
import { Panel } from "../ui/Layout";
import AddPhone from "./AddPhone";
import TextSetting from "./TextSetting";

export default function WorkshopSettings() {
	const { t } = useTranslation();
	const { id, name, phone, zone } = useWorkshop();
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
			<TextSetting
				label={t("Phone for customers")}
				name="phone"
				value={phone}
				schema={workshopChangeInput}
				onSave={(input) => changeWorkshop(id, input)}
			/>
			<ZoneSelect value={zone} onChange={changeZone} />
			<AddPhone />
			<LastBackup />
		</Panel>
	);
}
