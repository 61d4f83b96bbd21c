import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LIMITS } from "../../../rules/limits.js";
import { newStage } from "../../hooks/editor/boardForm";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeProblem } from "../../locales/format";
import { showProblem } from "../../stores/useOverlays";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import Field from "../ui/Field";
import Labelled from "../ui/Labelled";
import { Row, Stack } from "../ui/Layout";
import Sheet from "../ui/Sheet";
import Text, { Heading } from "../ui/Text";
import Toggle from "../ui/Toggle";
import Reorderable from "./Reorderable";

/** `cards` are the board's open ones, which keep their stage from being deleted. */
export default function StageRows({ form, cards = [] }) {
	const { t } = useTranslation();
	const { nameOf } = useWorkshop();
	const { stages } = form.values;
	const [assigning, setAssigning] = useState(null);
	const [added, setAdded] = useState(null);

	const setStages = (next) => form.set("stages", next);
	const change = (key, part) =>
		setStages(stages.map((stage) => (stage.key === key ? { ...stage, ...part } : stage)));

	function add() {
		if (stages.length >= LIMITS.stages) return;

		const stage = newStage();
		setAdded(stage.key);
		setStages([...stages, stage]);
	}

	function remove(stage) {
		const count = cards.filter((card) => card.stage_id === stage.id).length;
		if (count > 0) showProblem({ reason: "stage_has_cards", stage: stage.name, count });
		else setStages(stages.filter((other) => other !== stage));
	}

	function renderRow(stage, index) {
		const label = t("Stage {{number}}", { number: index + 1 });
		const name = stage.name || label;
		const assignees = stage.assignee_ids.map(nameOf).join(", ") || t("Assignees");
		const hoursError = form.errors[`stages.${index}.usual_hours`];

		return {
			name,
			head: (
				<>
					<Field
						grow
						hideLabel
						autoFocus={stage.key === added}
						label={label}
						placeholder={label}
						value={stage.name}
						error={form.errors[`stages.${index}.name`]}
						onChange={(text) => change(stage.key, { name: text })}
						onSubmit={index === stages.length - 1 && stage.name ? add : undefined}
					/>
					<Stack style={styles.hours}>
						<Field
							hideLabel
							inputMode="decimal"
							label={t("Usual hours of {{name}}", { name })}
							value={stage.usual_hours}
							beside={<Text tone="muted">{t("h")}</Text>}
							aria-invalid={Boolean(hoursError)}
							onChange={(text) => change(stage.key, { usual_hours: text })}
						/>
					</Stack>
				</>
			),
			body: hoursError ? <Labelled error={hoursError} /> : null,
			tools: (
				<Chip
					icon="people-outline"
					label={assignees}
					name={`${t("Default assignees of {{name}}", { name })}: ${assignees}`}
					style={styles.assignees}
					onPress={() => setAssigning(stage.key)}
				/>
			),
			onDelete: stages.length > 1 && (() => remove(stage)),
		};
	}

	const assigned = stages.find(({ key }) => key === assigning);

	return (
		<Stack gap="sm">
			<Heading>{t("Stages")}</Heading>
			<Text size="small" tone="muted">
				{t(
					"Hours are the working time that an order usually spends in a stage, waiting included. A promise is shared out by them.",
				)}
			</Text>
			<Reorderable items={stages} onChange={setStages} renderRow={renderRow} />
			{stages.length < LIMITS.stages ? (
				<Row>
					<Button icon="add" label={t("Add a stage")} onPress={add} />
				</Row>
			) : (
				<Text tone="muted">
					{describeProblem({ reason: "too_many_items", maximum: LIMITS.stages })}
				</Text>
			)}
			{assigned ? (
				<AssigneeSheet
					stage={assigned}
					onChange={(ids) => change(assigning, { assignee_ids: ids })}
					onClose={() => setAssigning(null)}
				/>
			) : null}
		</Stack>
	);
}

function AssigneeSheet({ stage, onChange, onClose }) {
	const { t } = useTranslation();
	const ids = stage.assignee_ids;

	return (
		<Sheet
			title={t("Default assignees of {{name}}", { name: stage.name })}
			onClose={onClose}
			footer={<Button grow kind="main" label={t("Done")} onPress={onClose} />}
		>
			<Text tone="muted">
				{t(
					"They get access to the stage and hear of each order that reaches it. If there is only one, they become its holder.",
				)}
			</Text>
			{useWorkshop().members.map(({ user_id: id, display_name: name }) => (
				<Toggle
					key={id}
					label={name}
					person={name}
					value={ids.includes(id)}
					onChange={(isOn) => onChange(isOn ? [...ids, id] : ids.filter((other) => other !== id))}
				/>
			))}
		</Sheet>
	);
}

const styles = StyleSheet.create({ hours: { width: 92 }, assignees: { flexShrink: 1 } });
