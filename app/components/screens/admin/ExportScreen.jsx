import { useTranslation } from "react-i18next";
import { useEntry } from "../../../hooks/common/useEntry";
import { useExport } from "../../../hooks/exports/useExport";
import { useWorkshop } from "../../../hooks/workshop/useWorkshop";
import { boardLists } from "../../../stores/boards";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import { ChipChoice } from "../../ui/Chip";
import DayPicker from "../../ui/DayPicker";
import EmptyState from "../../ui/EmptyState";
import FormFooter from "../../ui/FormFooter";
import { Panel, SideBySide } from "../../ui/Layout";
import Loaded from "../../ui/Loaded";
import Select from "../../ui/Select";
import Text from "../../ui/Text";

export default function ExportScreen({ navigation }) {
	const { t } = useTranslation();
	const entry = useEntry(boardLists, useWorkshop().id);
	return (
		<Screen title={t("Export")}>
			<AdminsOnly>
				<Loaded entry={entry}>
					{({ items }) =>
						items.length ? (
							<ExportForm boards={items} />
						) : (
							<EmptyState
								icon="download-outline"
								title={t("Create your first board")}
								text={t("Its orders and hours can then be exported to Excel.")}
								action={{
									icon: "add",
									label: t("New board"),
									onPress: () => navigation.replace("NewBoard"),
								}}
							/>
						)
					}
				</Loaded>
			</AdminsOnly>
		</Screen>
	);
}

function ExportForm({ boards }) {
	const { t } = useTranslation();
	const form = useExport(boards);
	const { content } = form.values;

	const contents = [
		{
			value: "open",
			label: t("Open orders"),
			text: t("Lists the orders that are on the board now."),
		},
		{
			value: "created",
			label: t("Orders by date"),
			text: t("Lists the orders that were created on these days."),
		},
		{
			value: "hours",
			label: t("Hours per stage"),
			text: t("Sums the time entries that ended on these days."),
		},
		{
			value: "time",
			label: t("Time on all boards"),
			text: t(
				"Lists each entry that ended on these days, with sums by person and day, and by order.",
			),
		},
	];

	return (
		<Page footer={<FormFooter form={form} label={t("Export to Excel")} />}>
			<Panel>
				<ChipChoice label={t("Content")} options={contents} {...form.field("content")} />
				<Text tone="muted">{contents.find(({ value }) => value === content).text}</Text>

				{content !== "time" && (
					<Select
						label={t("Board")}
						options={boards.map(({ id, name }) => ({ value: id, label: name }))}
						{...form.field("board")}
					/>
				)}
				{content !== "open" && (
					<SideBySide minWidth={240}>
						<DayPicker label={t("First day")} {...form.field("from")} />
						<DayPicker label={t("Last day")} {...form.field("to")} />
					</SideBySide>
				)}

				{form.orderCount !== undefined && (
					<Text>{t("{{count}} orders will be exported.", { count: form.orderCount })}</Text>
				)}
			</Panel>
		</Page>
	);
}
