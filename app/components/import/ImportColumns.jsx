import { useTranslation } from "react-i18next";
import { deadlineTarget, NEW_FIELD, targetsOf } from "../../../rules/import/targets.js";
import { Grid, Panel, Stack } from "../ui/Layout";
import Select from "../ui/Select";
import Toggle from "../ui/Toggle";

const NOWHERE = "nowhere";

/** What the places that a column can go to are called, by target. */
export const targetNames = (t, board) => ({
	title: t("Title"),
	customer: t("Customer"),
	customer_phone: t("Phone"),
	reference: t("Job number"),
	description: t("Description"),
	promised_at: t("Promised for"),
	stage: t("Stage"),
	holder: t("Holder"),
	customer_note: t("Status note"),
	hold: t("Reason for a hold"),
	rush: t("Rush"),
	skipped_stages: t("Skipped stages"),
	status: t("Status, to skip finished orders"),
	...Object.fromEntries(board.fields.map(({ id, label }) => [id, label])),
	...Object.fromEntries(
		board.stages.map(({ id, name }) => [deadlineTarget(id), t("Deadline of {{name}}", { name })]),
	),
});

export default function ImportColumns({ board, reading, run }) {
	const { t } = useTranslation();
	const names = targetNames(t, board);
	const newFields = {
		text: t("New text field"),
		number: t("New number field"),
		date: t("New date field"),
	};

	const optionsFor = ({ type }) => [
		{ value: NEW_FIELD, label: newFields[type] ?? t("New field") },
		{ value: NOWHERE, label: t("Do not import") },
		...targetsOf(board)
			.filter((to) => to in names)
			.map((to) => ({ value: to, label: names[to] })),
	];

	return (
		<Panel title={t("Where each column goes")}>
			<Grid minWidth={220} gap="md">
				{reading.draft.preview.columns.map((column) => (
					<Stack key={column.header} gap="none">
						<Select
							label={column.header}
							hint={column.example.replace(/\s+/g, " ")}
							options={optionsFor(column)}
							value={column.to ?? NOWHERE}
							onChange={(to) => reading.sendColumn(column.header, to === NOWHERE ? null : to)}
						/>
						{column.to === NEW_FIELD && (
							<Toggle
								label={t("Admins only")}
								name={`${column.header}: ${t("Admins only")}`}
								value={run.adminsOnly.includes(column.header)}
								onChange={(isOn) => run.setForAdmins(column.header, isOn)}
							/>
						)}
					</Stack>
				))}
			</Grid>
		</Panel>
	);
}
