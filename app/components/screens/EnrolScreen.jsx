import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useEnrolment } from "../../hooks/station/useEnrolment";
import { useAccount } from "../../hooks/workshop/useWorkshop";
import { stationNames } from "../../stores/stations";
import Welcome from "../account/Welcome";
import Button from "../ui/Button";
import Loaded from "../ui/Loaded";
import Text from "../ui/Text";

/** Where a station's link leads. */
export default function EnrolScreen({ navigation, route }) {
	const { t } = useTranslation();
	const entry = useEntry(stationNames, route.params.token);
	const name = useAccount((me) => me.user.display_name);
	const [enrol, isBusy] = useEnrolment(route.params.token);

	return (
		<Welcome
			title={t("Set up a station")}
			text={entry.data && `${entry.data.workshop_name} · ${entry.data.name}`}
		>
			<Loaded entry={entry}>
				{() => (
					<>
						<Text>{t("Workers will sign in on this device by name and PIN.")}</Text>
						{name ? <Text>{t("{{name}} is signed out of it.", { name })}</Text> : null}
						<Button
							kind="main"
							label={t("Use this device as a station")}
							isBusy={isBusy}
							onPress={enrol}
						/>
					</>
				)}
			</Loaded>
			<Button kind="quiet" label={t("Not now")} onPress={navigation.goBack} />
		</Welcome>
	);
}
