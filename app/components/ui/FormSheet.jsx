import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import Banner from "./Banner";
import Button from "./Button";
import Sheet from "./Sheet";
import Text from "./Text";

export default function FormSheet({ form, action, kind = "main", onClose, children, ...props }) {
	const { t } = useTranslation();
	const [isAsking, setIsAsking] = useState(false);
	useLeaveGuard(form.isDirty && !form.isBusy);

	// Asked inside the sheet, as iOS shows one dialog at a time.
	const question = (
		<>
			<Text bold role="alert" style={{ width: "100%" }}>
				{t("Discard your changes?")}
			</Text>
			<Button grow label={t("Keep editing")} onPress={() => setIsAsking(false)} />
			<Button grow kind="danger" label={t("Discard")} onPress={onClose} />
		</>
	);
	const submit = (
		<Button
			grow
			kind={kind}
			label={action ?? t("Save")}
			isBusy={form.isBusy}
			onPress={form.submit}
		/>
	);
	return (
		<Sheet
			footer={isAsking ? question : submit}
			onClose={form.isDirty ? () => setIsAsking(true) : onClose}
			{...props}
		>
			{children}
			<Banner look="error" text={form.problem} />
		</Sheet>
	);
}
