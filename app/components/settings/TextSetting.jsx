import { useState } from "react";
import { useForm } from "../../hooks/forms/useForm";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import ListRow from "../ui/ListRow";

/** A line that shows one text, and opens a sheet to change it. `name` is its key in `schema`. */
export default function TextSetting({ label, value, ...props }) {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow title={label} detail={value} onPress={() => setIsOpen(true)} />
			{isOpen && (
				<TextSheet label={label} value={value} onClose={() => setIsOpen(false)} {...props} />
			)}
		</>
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
