import { useTranslation } from "react-i18next";
import { claimInput } from "../../../rules/inputs/accounts.js";
import { useEntry } from "../../hooks/common/useEntry";
import { useForm } from "../../hooks/forms/useForm";
import { accountPreviews, claimAccount } from "../../stores/stations";
import { showToast } from "../../stores/useOverlays";
import { NewAccountFields } from "../account/AccountForms";
import LanguageChoice from "../account/LanguageChoice";
import Welcome from "../account/Welcome";
import Button from "../ui/Button";
import FormFooter from "../ui/FormFooter";
import Loaded from "../ui/Loaded";

/** Where a worker who has had only a PIN takes an email and a password. */
export default function ClaimScreen({ navigation, route }) {
	const { t } = useTranslation();
	const { token } = route.params;
	const preview = useEntry(accountPreviews, token);

	const form = useForm({
		initialValues: { email: "", password: "" },
		schema: claimInput.omit({ token: true }),
		async onSubmit(input) {
			await claimAccount({ ...input, token });
			showToast({ icon: "checkmark-circle", text: t("You can now sign in with this email") });
			navigation.goBack();
		},
	});

	return (
		<Welcome title={t("Choose an email and a password")} text={preview.data?.display_name}>
			<Loaded entry={preview}>
				{() => (
					<>
						<NewAccountFields form={form} />
						<FormFooter isFullWidth form={form} label={t("Save")} />
					</>
				)}
			</Loaded>
			<Button kind="quiet" label={t("Not now")} onPress={navigation.goBack} />
			<LanguageChoice />
		</Welcome>
	);
}
