import { useTranslation } from "react-i18next";
import Banner from "../ui/Banner";

/** Offline, counts that leave a board out must not pass for the whole workshop's. */
export default function MissingBoards({ names }) {
	const { t } = useTranslation();
	if (names.length === 0) return null;

	return (
		<Banner
			icon="cloud-offline-outline"
			text={t("Not on this device, and so not counted: {{names}}", { names: names.join(", ") })}
		/>
	);
}
