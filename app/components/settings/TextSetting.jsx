import { useForm } from "../../hooks/forms/useForm";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import SettingRow from "./SettingRow";

/** A line that shows one text, and opens a sheet to change it. `name` is its key in `schema`. */
export default function TextSetting(props) {
	return (
		<SettingRow title={props.label} detail={props.value}>
			{(close) => <TextSheet onClose={close} {...props} />}
		</SettingRow>
	);
}

function TextSheet({ label, name, value, schema, onSave, onClose }) {
	const form = useForm({
		initialValues: { [name]: value },
		schema,
		onSubmit: (input) => onSave(input).then(onClose),
	});
	return (
		<FormSheet form={form} title={label} onClose={onClose}>
			<Field autoFocus hideLabel label={label} onSubmit={form.submit} {...form.field(name)} />
		</FormSheet>
	);
}
