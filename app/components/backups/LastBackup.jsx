import { useTranslation } from "react-i18next";
import { useBackups } from "../../hooks/backups/useBackups";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import ListRow from "../ui/ListRow";

export default function LastBackup() {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const backups = useBackups();
	if (!backups) return null;

	const lines = [
		backups.lastGood ? formatInstant(backups.lastGood.taken_at, zone) : t("None yet"),
		backups.hasLatestFailed && t("The latest try failed. It is repeated every day."),
	];
	return <ListRow title={t("Last good backup")} detail={lines.filter(Boolean).join("\n")} />;
}
