import { useTranslation } from "react-i18next";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { leave } from "../../stores/lifecycle";
import Avatar from "../ui/Avatar";
import Chip from "../ui/Chip";

/** On a station, it shows who is signed in and returns to the names. Elsewhere it is nothing. */
export default function SwitchWorker() {
	const { t } = useTranslation();
	const workshop = useWorkshop();
	if (!workshop?.isOnStation) return null;

	const name = workshop.me.display_name;
	return (
		<Chip label={t("Switch")} name={t("Switch from {{name}}", { name })} onPress={leave}>
			<Avatar name={name} />
		</Chip>
	);
}
