import { useTranslation } from "react-i18next";
import { SignUpForm } from "../account/AccountForms";
import Welcome from "../account/Welcome";
import Button from "../ui/Button";

export default function SignUpScreen({ navigation }) {
	const { t } = useTranslation();
	return (
		<Welcome
			title={t("Create an account")}
			text={t("One account works on the phone and at the desk.")}
		>
			<SignUpForm />
			<Button kind="quiet" label={t("I already have an account")} onPress={navigation.goBack} />
		</Welcome>
	);
}
