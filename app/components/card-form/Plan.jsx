import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { inZone } from "../../../rules/zones.js";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import DeadlinePicker from "../deadlines/DeadlinePicker";
import Icon from "../ui/Icon";
import { layout, Row, Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Select from "../ui/Select";
import Text from "../ui/Text";
import Toggle from "../ui/Toggle";

/** An order's route, deadlines and holders, as one line that unfolds. `children` lead the steps. */
export default function Plan({ form, plan, isNew, children }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const [isUnfolded, setIsUnfolded] = useState(!isNew);

	const outline = plan.steps
		.filter(({ isOnRoute }) => isOnRoute)
		.map(({ stage, dueAt }) =>
			dueAt ? `${stage.name} ${inZone(dueAt, zone).format("ddd D")}` : stage.name,
		)
		.join(" → ");

	return (
		<Stack gap="sm">
			<ListRow
				testID="plan"
				title={t("Stages and deadlines")}
				detail={isUnfolded ? null : outline}
				aria-expanded={isUnfolded}
				trailing={<Icon name={isUnfolded ? "chevron-up" : "chevron-down"} size={18} />}
				onPress={() => setIsUnfolded(!isUnfolded)}
			/>
			{isUnfolded && children}
			{isUnfolded &&
				plan.steps.map((step, index) => (
					<Step
						key={step.stage.id}
						form={form}
						step={step}
						isNew={isNew}
						after={plan.steps.slice(0, index).findLast(({ dueAt }) => dueAt)?.dueAt}
					/>
				))}
		</Stack>
	);
}

function Step({ form, step, isNew, after }) {
	const { t } = useTranslation();
	const { zone, nameOf } = useWorkshop();
	const people = usePeopleOptions(t("Nobody in particular"));

	const { id, name, assignee_ids: assignees } = step.stage;
	const isSkipped = form.values[`skip:${id}`] && !step.isCurrent;
	const isReplanned = step.isFilled && Boolean(step.savedDueAt) && step.savedDueAt !== step.dueAt;
	const holder = form.field(`holder:${id}`);
	const goesTo = (isNew || !step.isCurrent) && assignees.length === 1 && nameOf(assignees[0]);

	return (
		<Stack gap="xs">
			<Row wrap style={layout.fromTop}>
				<Stack style={styles.stage}>
					{step.isCurrent ? (
						<ListRow
							title={name}
							trailing={
								<Text size="small" tone="muted">
									{isNew ? t("First") : t("Now")}
								</Text>
							}
						/>
					) : (
						<Toggle
							label={name}
							value={!isSkipped}
							onChange={(isOn) => form.set(`skip:${id}`, !isOn)}
						/>
					)}
				</Stack>
				<Row wrap style={styles.inputs}>
					{!isSkipped && (
						<>
							<Stack style={styles.deadline}>
								<DeadlinePicker
									hideLabel
									label={t("{{stage}} deadline", { stage: name })}
									after={after}
									canClear={!step.isFilled}
									{...form.field(`due:${id}`)}
									value={step.dueAt}
									hint={
										isReplanned && t("Was {{time}}", { time: formatInstant(step.savedDueAt, zone) })
									}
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
						</>
					)}
				</Row>
			</Row>
			{step.warning ? (
				<Text size="small" tone="soon" role="status">
					{warningTexts(t)[step.warning]}
				</Text>
			) : null}
		</Stack>
	);
}

const warningTexts = (t) => ({
	past: t("This is in the past"),
	out_of_order: t("This is before an earlier stage's deadline"),
	after_promise: t("This is after the promise"),
});

const styles = StyleSheet.create({
	stage: { flexGrow: 1, flexBasis: 150 },
	inputs: { flexGrow: 3, flexShrink: 1, flexBasis: 280, alignItems: "flex-start" },
	deadline: { flexGrow: 3, flexBasis: 160 },
	holder: { flexGrow: 2, flexBasis: 110 },
});
