import { useTranslation } from "react-i18next";
import Pill from "../ui/Pill";

const LOOKS = {
	asked: { look: "normal", icon: "hourglass-outline" },
	approved: { look: "good", icon: "thumbs-up-outline" },
	changes: { look: "brand", icon: "create-outline" },
	outdated: { look: "brand", icon: "documents-outline" },
};

/** How an order's latest question to its customer stands. */
export default function ApprovalPill({ approval }) {
	const { t } = useTranslation();
	if (!approval) return null;

	const labels = {
		asked: t("Approval asked"),
		approved: t("Customer approved"),
		changes: t("Customer wants changes"),
		outdated: t("New file not approved"),
	};
	return <Pill label={labels[approval]} {...LOOKS[approval]} />;
}
