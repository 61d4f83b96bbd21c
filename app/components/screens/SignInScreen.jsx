import { useTranslation } from "react-i18next";
import { showToast } from "../../stores/useOverlays";
import { SignInForm } from "../account/AccountForms";
import LanguageChoice from "../account/LanguageChoice";
import Welcome from "../account/Welcome";
import Button from "../ui/Button";

export default function SignInScreen({ navigation }) {
	const { t } = useTranslation();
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
			<LanguageChoice />
		</Welcome>
	);
}
