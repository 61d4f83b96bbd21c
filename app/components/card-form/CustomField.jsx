import { useTranslation } from "react-i18next";
import DayPicker from "../ui/DayPicker";
import Field from "../ui/Field";
import Labelled from "../ui/Labelled";
import Select from "../ui/Select";

export default function CustomField({ field, isNew, value = "", ...input }) {
	const { t } = useTranslation();
	const label = field.required ? t("{{label}} (required)", { label: field.label }) : field.label;
	const props = { label, value, hint: field.admins_only && t("Admins only"), ...input };

	switch (field.type) {
		case "file":
			if (!isNew || !field.required) return null;
			return (
				<Labelled label={label} hint={t("You will be asked for it once the order is saved.")} />
			);

		case "date":
			return <DayPicker canClear {...props} />;

		case "choice": {
			const options = field.options.map((option) => ({ value: option, label: option }));
			return <Select options={[{ value: "", label: t("None") }, ...options]} {...props} />;
		}

		default:
			return <Field inputMode={field.type === "number" ? "decimal" : "text"} {...props} />;
	}
}
