import { useTranslation } from "react-i18next";
import { isInstalledApp } from "../../hooks/station/useEnrolment";
import { useThisStation } from "../../stores/this-station";
import { showToast } from "../../stores/useOverlays";
import { SignInForm } from "../account/AccountForms";
import LanguageChoice from "../account/LanguageChoice";
import Welcome from "../account/Welcome";
import Button from "../ui/Button";
import { lazyPart } from "../ui/lazyPart";

// Both bring the camera, which signing in by email has no use for.
const StationNames = lazyPart(() => import("../station/StationNames"));
const PastedStation = lazyPart(() => import("../station/PastedStation"), { skeleton: null });

export default function SignInScreen({ navigation }) {
	const { t } = useTranslation();
	const stationToken = useThisStation((station) => station.token);
	if (stationToken) return <StationNames token={stationToken} />;

	const explainReset = () =>
		showToast({ text: t("Ask whoever runs your server for a reset link.") });
	return (
		<Welcome
			title="Workshop Tracker"
			text={t("Every order, its stage and its deadline, at a glance.")}
		>
			<SignInForm />
			<Button label={t("Create an account")} onPress={() => navigation.navigate("SignUp")} />
			<Button kind="quiet" label={t("Locked out?")} onPress={explainReset} />
			{isInstalledApp && <PastedStation />}
			<LanguageChoice />
		</Welcome>
	);
}
