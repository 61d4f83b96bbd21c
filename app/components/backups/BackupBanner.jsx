import { useTranslation } from "react-i18next";
import { useBackups } from "../../hooks/backups/useBackups";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatDate } from "../../locales/format";
import Banner from "../ui/Banner";

/** Tells admins when the last good backup is old, or the latest lacks files. */
export default function BackupBanner() {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const trouble = useBackups()?.trouble;
	if (!trouble) return null;

	const { missingFiles, lastGoodAt } = trouble;
	let text = t("This workshop has no good backup yet.");
	if (lastGoodAt) {
		text = t("The last good backup is from {{date}}.", { date: formatDate(lastGoodAt, zone) });
	}
	if (missingFiles)
		text = t("Files missing from the latest backup: {{missingFiles}}.", { missingFiles });

	return <Banner look="error" text={`${text} ${t("Tell whoever runs the server.")}`} />;
}
