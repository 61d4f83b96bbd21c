import { useTranslation } from "react-i18next";
import { useIsWide } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { leave } from "../../stores/lifecycle";
import Chip from "../ui/Chip";

const LONGEST_ON_A_PHONE = 7;

/** On a station, it shows who is signed in and returns to the names. Elsewhere it is nothing. */
export default function SwitchWorker() {
	const { t } = useTranslation();
	const workshop = useWorkshop();
	const isWide = useIsWide();
	if (!workshop?.isOnStation) return null;

	const [firstName] = workshop.me.display_name.split(" ");
	const shown = isWide || firstName.length <= LONGEST_ON_A_PHONE ? firstName : null;

	return <Chip label={[shown, t("Switch")].filter(Boolean).join(" · ")} onPress={leave} />;
}
