import { useTranslation } from "react-i18next";
import Banner from "./Banner";
import Button from "./Button";
import Sheet from "./Sheet";

export default function FormSheet({ form, action, kind = "main", children, ...props }) {
	const { t } = useTranslation();
	return (
		<Sheet
			holdsText={form.isDirty}
			footer={
				<Button
					grow
					kind={kind}
					label={action ?? t("Save")}
					isBusy={form.isBusy}
					onPress={form.submit}
				/>
			}
			{...props}
		>
			{children}
			<Banner look="error" text={form.problem} />
		</Sheet>
	);
}
