import { useTranslation } from "react-i18next";
import Pill from "../ui/Pill";

/** For a card with no deadline in force. */
export default function StatusPill({ card, board }) {
	const { t } = useTranslation();
	if (card.status === "done") return <Pill look="good" icon="checkmark-circle" label={t("Done")} />;
	if (card.status === "cancelled")
		return <Pill icon="close-circle-outline" label={t("Cancelled")} />;
	return <Pill label={board.archived ? t("Archived") : t("No deadline")} />;
}
