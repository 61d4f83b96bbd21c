import { useTranslation } from "react-i18next";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import EmptyState from "../ui/EmptyState";

export default function AdminsOnly({ children }) {
	const { t } = useTranslation();
	return useWorkshop().isAdmin ? (
		children
	) : (
		<EmptyState icon="lock-closed-outline" title={t("Only an admin can do this")} />
	);
}
