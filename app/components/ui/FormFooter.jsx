import { useTranslation } from "react-i18next";
import { useIsDesk } from "../../hooks/theme/useTheme";
import Banner from "./Banner";
import Button from "./Button";

const AT_THE_END = { alignSelf: "flex-end", minWidth: 200 };

/** A form's main button, with why it did not work, as the marked field may be out of view. */
export default function FormFooter({ form, label, isFullWidth }) {
	const { t } = useTranslation();
	const hasErrors = Object.keys(form.errors).length > 0;
	return (
		<>
			<Banner look="error" text={hasErrors ? t("Check the marked fields") : form.problem} />
			<Button
				kind="main"
				label={label}
				isBusy={form.isBusy}
				style={useIsDesk() && !isFullWidth && AT_THE_END}
				onPress={form.submit}
			/>
		</>
	);
}
