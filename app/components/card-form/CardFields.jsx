import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { scheduleWarnings } from "../../../rules/schedule.js";
import { useClock } from "../../hooks/common/useClock";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import DeadlinePicker from "../deadlines/DeadlinePicker";
import DayPicker from "../ui/DayPicker";
import Field from "../ui/Field";
import Labelled from "../ui/Labelled";
import { Panel, Row, Stack } from "../ui/Layout";
import Select from "../ui/Select";
import Text from "../ui/Text";

/** The inputs of the New and Edit order forms. `stageId` is where the card is, or will start. */
export default function CardFields({ form, board, stageId, isNew, children }) {
	const { t } = useTranslation();
	const text = (key) => ({ ...form.field(key), onSubmit: form.submit });
	return (
		<>
			<Panel>
				<Field label={t("Title")} autoFocus={isNew} {...text("title")} />
				<Field label={t("Customer")} autoCapitalize="words" {...text("customer")} />
				<Field
					label={t("Customer phone")}
					inputMode="tel"
					autoComplete="off"
					{...text("customer_phone")}
				/>
				{board.fields.map((field) => (
					<CustomField key={field.id} field={field} isNew={isNew} {...text(`value:${field.id}`)} />
				))}
			</Panel>
			<Panel title={t("Deadlines and holders")}>
				{children}
				<Steps form={form} board={board} stageId={stageId} isNew={isNew} />
			</Panel>
		</>
	);
}

function CustomField({ field, isNew, value = "", onSubmit, ...input }) {
	const { t } = useTranslation();
	const label = field.required ? t("{{label}} (required)", { label: field.label }) : field.label;
	const props = { label, value, ...input };
	switch (field.type) {
		case "file":
			return isNew && field.required ? (
				<Labelled label={label} hint={t("You will be asked for it once the order is saved.")} />
			) : null;
		case "date":
			return <DayPicker canClear {...props} />;
		case "choice":
			return (
				<Select
					options={[
						{ value: "", label: t("None") },
						...field.options.map((option) => ({ value: option, label: option })),
					]}
					{...props}
				/>
			);
		default:
			return (
				<Field
					inputMode={field.type === "number" ? "decimal" : "text"}
					onSubmit={onSubmit}
					{...props}
				/>
			);
	}
}

function Steps({ form, board, stageId, isNew }) {
	const { t } = useTranslation();
	const { nameOf } = useWorkshop();
	const people = usePeopleOptions(t("Nobody in particular"));
	const deadlines = board.stages.map(({ id }) => form.values[`due:${id}`]);
	const warnings = JSON.parse(useClock((now) => JSON.stringify(scheduleWarnings(deadlines, now))));
	const current = board.stages.findIndex(({ id }) => id === stageId);
	const texts = {
		past: t("This is in the past"),
		out_of_order: t("This is before an earlier stage's deadline"),
	};

	return board.stages.map(({ id, name, assignee_ids: assignees }, index) => {
		const holder = form.field(`holder:${id}`);
		const goesTo = (isNew || index !== current) && assignees.length === 1 && nameOf(assignees[0]);
		return (
			<Labelled key={id} label={name}>
				<Row wrap>
					<Stack style={styles.deadline}>
						<DeadlinePicker
							hideLabel
							label={t("{{stage}} deadline", { stage: name })}
							after={deadlines.slice(0, index).findLast(Boolean)}
							{...form.field(`due:${id}`)}
						/>
					</Stack>
					<Stack style={styles.holder}>
						<Select
							hideLabel
							label={t("{{stage}} holder", { stage: name })}
							placeholder={goesTo || t("Holder")}
							options={people}
							{...holder}
							text={nameOf(holder.value)}
						/>
					</Stack>
				</Row>
				{index >= current && warnings[index] ? (
					<Text size="small" tone="soon" role="status">
						{texts[warnings[index]]}
					</Text>
				) : null}
			</Labelled>
		);
	});
}

const styles = StyleSheet.create({
	deadline: { flexGrow: 3, flexBasis: 150 },
	holder: { flexGrow: 2, flexBasis: 110 },
});
