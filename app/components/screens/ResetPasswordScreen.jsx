import { useTranslation } from "react-i18next";
import { resetPasswordInput } from "../../../rules/inputs/accounts.js";
import { useEntry } from "../../hooks/common/useEntry";
import { useForm } from "../../hooks/forms/useForm";
import { resetPassword, resetPreviews } from "../../stores/security";
import { showToast } from "../../stores/useOverlays";
import Welcome from "../account/Welcome";
import Button from "../ui/Button";
import { PasswordField } from "../ui/Field";
import FormFooter from "../ui/FormFooter";
import Loaded from "../ui/Loaded";

export default function ResetPasswordScreen({ navigation, route }) {
	const { t } = useTranslation();
	const preview = useEntry(resetPreviews, route.params.token);

	const form = useForm({
		initialValues: { new_password: "" },
		schema: resetPasswordInput.omit({ token: true }),
		async onSubmit(input) {
			await resetPassword({ ...input, token: route.params.token });
			showToast({ icon: "checkmark-circle", text: t("Your password was changed") });
			navigation.goBack();
		},
	});

	return (
		<Welcome title={t("Choose a new password")} text={preview.data?.email}>
			<Loaded entry={preview}>
				{() => (
					<>
						<PasswordField
							isNew
							autoFocus
							label={t("New password")}
							onSubmit={form.submit}
							{...form.field("new_password")}
						/>
						<FormFooter isFullWidth form={form} label={t("Save")} />
					</>
				)}
			</Loaded>
			<Button kind="quiet" label={t("Back")} onPress={navigation.goBack} />
		</Welcome>
	);
}
