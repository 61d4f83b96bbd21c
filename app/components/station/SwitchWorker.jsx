import { useTranslation } from "react-i18next";
import { useIsWide } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { leave } from "../../stores/lifecycle";
import Avatar from "../ui/Avatar";
import Chip from "../ui/Chip";

/** On a station, it shows who is signed in and returns to the names. Elsewhere it is nothing. */
export default function SwitchWorker() {
	const { t } = useTranslation();
	const workshop = useWorkshop();
	const isWide = useIsWide();
	if (!workshop?.isOnStation) return null;

	const name = workshop.me.display_name;
	return (
		<Chip
			label={isWide ? `${name.split(" ")[0]} · ${t("Switch")}` : t("Switch")}
			name={t("Switch from {{name}}", { name })}
			onPress={leave}
		>
			<Avatar name={name} />
		</Chip>
	);
}
