import { useTranslation } from "react-i18next";
import { FIELD_TYPES } from "../../../rules/fields.js";
import { LIMITS } from "../../../rules/limits.js";
import { fold } from "../../../rules/text.js";
import { newField, renamesIn } from "../../hooks/editor/boardForm";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import Field from "../ui/Field";
import { Row, Stack } from "../ui/Layout";
import Select from "../ui/Select";
import Text, { Heading } from "../ui/Text";
import Toggle from "../ui/Toggle";
import Reorderable from "./Reorderable";
import RestorableFields, { typeNames } from "./RestorableFields";

export default function FieldRows({ form, board }) {
	const { t } = useTranslation();
	const { fields } = form.values;
	const setFields = (next) => form.set("fields", next);

	const builtIn = [
		t("Title"),
		t("Customer"),
		t("Customer phone"),
		t("Job number"),
		t("Description"),
		t("Promised for"),
		t("Files"),
	];
	const isBuiltIn = (label) => [...builtIn, t("Phone")].map(fold).includes(fold(label.trim()));

	function renderRow(field, index) {
		const label = t("Field {{number}}", { number: index + 1 });
		const name = field.label || label;

		const change = (part) =>
			setFields(
				fields.map((other) =>
					other === field ? { ...field, ...part, isFromSet: undefined } : other,
				),
			);

		const input = (key) => ({
			value: field[key],
			error: Object.entries(form.errors).find(([path]) =>
				`${path}.`.startsWith(`fields.${index}.${key}.`),
			)?.[1],
			onChange: (value) => change({ [key]: value }),
		});

		return {
			name,
			head: (
				<Field
					grow
					hideLabel
					label={label}
					placeholder={t("Label")}
					hint={isBuiltIn(field.label) ? t("Every order has this already") : null}
					{...input("label")}
				/>
			),
			tools: (
				<Select
					grow
					hideLabel
					label={t("Type of {{name}}", { name })}
					options={FIELD_TYPES.map((value) => ({ value, label: typeNames(t)[value] }))}
					{...input("type")}
				/>
			),
			body: (
				<>
					{field.type === "choice" && (
						<Field
							multiline
							numberOfLines={3}
							label={t("Options, one a line")}
							{...input("options")}
						/>
					)}
					<Renames field={field} board={board} onChange={change} />
					<Uses field={field} name={name} onChange={change} />
				</>
			),
			onDelete: () => setFields(fields.filter((other) => other !== field)),
		};
	}

	return (
		<Stack gap="sm">
			<Heading>{t("Custom fields")}</Heading>
			<Text size="small" tone="muted">
				{t("Every order already has: {{fields}}. Add what else yours need.", {
					fields: builtIn.join(", "),
				})}
			</Text>
			<Reorderable items={fields} onChange={setFields} renderRow={renderRow} />
			{fields.length < LIMITS.fields && (
				<Row>
					<Button
						icon="add"
						label={t("Add a field")}
						onPress={() => setFields([...fields, newField()])}
					/>
				</Row>
			)}
			{board ? <RestorableFields board={board} fields={fields} onChange={setFields} /> : null}
		</Stack>
	);
}

function Renames({ field, board, onChange }) {
	const { t } = useTranslation();
	const { notRenamed = [] } = field;

	return renamesIn(field, board).map(({ from, to }) => (
		<Toggle
			key={from}
			label={t("Orders with {{from}} change to {{to}}", { from, to })}
			value={!notRenamed.includes(from)}
			onChange={(isRenamed) =>
				onChange({
					notRenamed: isRenamed
						? notRenamed.filter((other) => other !== from)
						: [...notRenamed, from],
				})
			}
		/>
	));
}

function Uses({ field, name, onChange }) {
	const { t } = useTranslation();

	// Everyone who sees an order sees its card, so the last two exclude each other.
	const uses = [
		{ key: "required", label: t("Required") },
		field.type !== "file" && {
			key: "on_card",
			label: t("On the card"),
			also: { admins_only: false },
		},
		{ key: "admins_only", label: t("Admins only"), also: { on_card: false } },
	].filter(Boolean);

	return (
		<Row wrap gap="xs">
			{uses.map(({ key, label, also }) => (
				<Chip
					key={key}
					icon={field[key] ? "checkmark" : null}
					label={label}
					name={`${name}: ${label}`}
					isOn={field[key]}
					onPress={() => onChange(field[key] ? { [key]: false } : { [key]: true, ...also })}
				/>
			))}
		</Row>
	);
}
