import { useTranslation } from "react-i18next";
import { FIELD_TYPES } from "../../../rules/fields.js";
import { LIMITS } from "../../../rules/limits.js";
import { fieldRow, newField } from "../../hooks/editor/useBoardEditor";
import Button from "../ui/Button";
import Field from "../ui/Field";
import { Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Select from "../ui/Select";
import Text, { Heading } from "../ui/Text";
import Toggle from "../ui/Toggle";
import Reorderable from "./Reorderable";

/** `saved` are the board's fields, deleted ones too. Any that is not in the form can be restored. */
export default function FieldRows({ form, saved }) {
	const { t } = useTranslation();
	const { fields } = form.values;
	const setFields = (next) => form.set("fields", next);
	const typeNames = {
		text: t("Text"),
		number: t("Number"),
		date: t("Date"),
		choice: t("Choice"),
		file: t("File"),
	};
	const deleted = saved.filter(({ id }) => !fields.some((field) => field.id === id));
	const hasRoom = fields.length < LIMITS.fields;

	function renderRow(field, index) {
		const label = t("Field {{number}}", { number: index + 1 });
		const name = field.label || label;
		const input = (key) => ({
			value: field[key],
			error: Object.entries(form.errors).find(([path]) =>
				`${path}.`.startsWith(`fields.${index}.${key}.`),
			)?.[1],
			onChange: (value) =>
				setFields(fields.map((other) => (other === field ? { ...field, [key]: value } : other))),
		});
		return {
			name,
			head: <Field grow hideLabel label={label} placeholder={t("Label")} {...input("label")} />,
			body: (
				<>
					<Select
						hideLabel
						label={t("Type of {{name}}", { name })}
						options={FIELD_TYPES.map((value) => ({ value, label: typeNames[value] }))}
						{...input("type")}
					/>
					{field.type === "choice" && (
						<Field
							multiline
							numberOfLines={3}
							label={t("Options, one a line")}
							{...input("options")}
						/>
					)}
				</>
			),
			tools: (
				<Toggle
					label={t("Required")}
					name={t("{{label}} (required)", { label: name })}
					{...input("required")}
				/>
			),
			onDelete: () => setFields(fields.filter((other) => other !== field)),
		};
	}

	return (
		<Stack gap="sm">
			<Heading>{t("Custom fields")}</Heading>
			{fields.length === 0 && (
				<Text tone="muted">
					{t("What else an order should hold, such as material, quantity or a drawing.")}
				</Text>
			)}
			<Reorderable items={fields} onChange={setFields} renderRow={renderRow} />
			{hasRoom && (
				<Button
					icon="add"
					label={t("Add a field")}
					onPress={() => setFields([...fields, newField()])}
				/>
			)}
			{deleted.map((field) => (
				<ListRow
					isCard
					key={field.id}
					title={field.label}
					detail={t("Deleted. Its values are kept for 30 days.")}
					trailing={
						<Button
							label={t("Restore")}
							name={t("Restore {{name}}", { name: field.label })}
							disabled={!hasRoom}
							onPress={() => setFields([...fields, fieldRow(field)])}
						/>
					}
				/>
			))}
		</Stack>
	);
}
