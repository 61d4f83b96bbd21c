import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { usePlanWords } from "../../hooks/plan/usePlanWords";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import Banner from "../ui/Banner";

/** Admins hear of an end that is near. Everyone hears of what stops new orders. */
export default function PlanBanner() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { isAdmin } = useWorkshop();
	const { standing, text } = usePlanWords();
	const isShown =
		["expired", "over_limit"].includes(standing) || (isAdmin && standing === "ending_soon");
	return (
		isShown && (
			<Banner
				icon="ribbon-outline"
				text={text}
				action={isAdmin && { label: t("See plan"), onPress: () => navigation.navigate("Plan") }}
			/>
		)
	);
}
