import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import {
	LABEL_SHEETS,
	labelsOnSheet,
	PAPERS,
	usePrintChoice,
	usePrintMany,
} from "../../hooks/labels/usePrinting";
import { describeProblem } from "../../locales/format";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import { ChipChoice } from "../ui/Chip";
import Select from "../ui/Select";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import AddressWarning from "./AddressWarning";

/** Asks how to print `cards`, as a board lists them, and prints them all in one dialog. */
export default function PrintSheet({ cards, format: wanted, onClose }) {
	const { t } = useTranslation();
	const [{ format, paper }, choose] = usePrintChoice(wanted);
	const [first, setFirst] = useState(1);
	const [problem, setProblem] = useState(null);
	const printMany = usePrintMany(cards);

	const [print, isBusy] = useAction(async () => {
		await printMany({ format, paper, used: format === "labels" ? first - 1 : 0 });
		onClose();
	}, setProblem);

	function choosePaper(next) {
		setFirst(1);
		choose({ paper: next });
	}

	const title =
		cards.length === 1
			? t("Print #{{number}}", { number: cards[0].number })
			: t("Print {{orders}} orders", { orders: cards.length });
	return (
		<Sheet
			title={title}
			onClose={onClose}
			footer={
				<Button
					grow
					kind="main"
					icon="print-outline"
					label={t("Print")}
					isBusy={isBusy}
					onPress={print}
				/>
			}
		>
			<ChipChoice
				label={t("What to print")}
				options={[
					{ value: "sheets", label: t("Job sheets") },
					{ value: "plain", label: t("Labels on plain paper") },
					{ value: "labels", label: t("Label sheet") },
					{ value: "roll", label: t("Label printer") },
				]}
				value={format}
				onChange={(next) => choose({ format: next })}
			/>
			{format !== "roll" && (
				<ChipChoice
					label={t("Paper")}
					options={Object.entries(PAPERS).map(([value, { name }]) => ({ value, label: name }))}
					value={paper}
					onChange={choosePaper}
				/>
			)}
			{format === "labels" && <LabelSheetChoice paper={paper} first={first} onChange={setFirst} />}
			<AddressWarning />
			<Banner look="error" text={problem && describeProblem(problem)} />
		</Sheet>
	);
}

function LabelSheetChoice({ paper, first, onChange }) {
	const { t } = useTranslation();
	const { name, width, height } = LABEL_SHEETS[paper];
	const labels = labelsOnSheet(paper);

	return (
		<>
			<Text size="small" tone="muted">
				{t(
					"For sheets of {{labels}} labels, {{width}} × {{height}} mm, such as Avery {{name}}. Print at 100%.",
					{
						labels,
						width,
						height,
						name,
					},
				)}
			</Text>
			<Select
				label={t("First free label")}
				options={Array.from({ length: labels }, (_, index) => ({
					value: index + 1,
					label: String(index + 1),
				}))}
				value={first}
				onChange={onChange}
			/>
		</>
	);
}
