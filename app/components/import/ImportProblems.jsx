import { useTranslation } from "react-i18next";
import { QUESTIONS } from "../../../rules/import/problems.js";
import { describeProblem } from "../../locales/format";
import Banner from "../ui/Banner";
import { ChipChoice } from "../ui/Chip";
import { Panel } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";
import Toggle from "../ui/Toggle";

const MOST_LISTED = 10;

/** What the file leaves open. A question stays once it is answered, so that it can be changed. */
export function ImportQuestions({ reading }) {
	const { t } = useTranslation();
	const { choices, preview } = reading.draft;
	const asking = (choice) => preview.problems.find(({ reason }) => QUESTIONS[reason] === choice);

	const questions = [
		{
			choice: "date_order",
			label: t("How are dates written?"),
			options: [
				{ value: "dmy", label: t("Day first: 03/04 is 3 April") },
				{ value: "mdy", label: t("Month first: 03/04 is March 4") },
			],
		},
		{
			choice: "decimal_mark",
			label: t("How are numbers written?"),
			options: [
				{ value: ".", label: t("Decimal point: 1,250.50") },
				{ value: ",", label: t("Decimal comma: 1.250,50") },
			],
		},
	].filter(({ choice }) => choices[choice] || asking(choice));

	const hasSheets = preview.sheets.length > 1;
	const isSheetOpen = preview.problems.some(({ reason }) => reason === "several_sheets");
	if (questions.length === 0 && !hasSheets) return null;

	return (
		<Panel>
			{hasSheets && (
				<ChipChoice
					label={t("Which sheet?")}
					options={preview.sheets.map((name) => ({ value: name, label: name }))}
					value={isSheetOpen ? null : preview.sheet}
					onChange={reading.chooseSheet}
				/>
			)}
			{questions.map(({ choice, ...question }) => (
				<ChipChoice
					key={choice}
					{...question}
					value={choices[choice]}
					onChange={(value) => reading.choose({ [choice]: value })}
				/>
			))}
		</Panel>
	);
}

export function ImportProblems({ problems, run }) {
	const { t } = useTranslation();
	if (problems.length === 0) return null;

	// One answer settles all the cells that ask a question, so the first stands for them.
	const asked = Object.keys(QUESTIONS).map((key) => problems.find(({ reason }) => reason === key));
	const listed = [
		...asked.filter(Boolean),
		...problems.filter(({ reason }) => !(reason in QUESTIONS)),
	];
	const rows = new Set(problems.map(({ row }) => row)).size;

	return (
		<Panel title={t("Problems")}>
			{listed.slice(0, MOST_LISTED).map((problem) => (
				<ListRow
					key={`${problem.row} ${problem.column} ${problem.reason}`}
					icon="alert-circle-outline"
					iconTone="late"
					title={[t("Row {{row}}, {{column}}", { replace: problem }), problem.value]
						.filter(Boolean)
						.join(": ")}
					detail={describeProblem(problem)}
				/>
			))}
			{listed.length > MOST_LISTED && (
				<Text tone="muted">{t("and {{more}} more", { more: listed.length - MOST_LISTED })}</Text>
			)}
			{run.canLeaveOut && (
				<Toggle
					label={t("Leave out these {{count}} rows", { count: rows })}
					detail={t("Or mend the file and start again, or change a column below.")}
					value={run.leavesOut}
					onChange={run.setLeavesOut}
				/>
			)}
		</Panel>
	);
}

export function SkippedRows({ skipped }) {
	const { t } = useTranslation();

	const lines = Object.entries({
		on_board: t("Skipped, as the job number is on the board"),
		finished: t("Skipped, as the order is finished"),
		total: t("Skipped, as it is a total"),
		headings: t("Skipped, as it repeats the headings"),
		problem: t("Left out for a problem"),
	}).flatMap(([reason, words]) => {
		const rows = skipped.filter((each) => each.reason === reason).map(({ row }) => row);
		const named = rows.slice(0, MOST_LISTED).join(", ");
		const more = rows.length - MOST_LISTED;

		if (rows.length === 0) return [];
		return `${words}: ${t("row {{named}}", { named })} ${more > 0 ? t("and {{more}} more", { more }) : ""}`.trim();
	});

	return <Banner text={lines.join("\n")} />;
}
