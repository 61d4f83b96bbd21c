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
import { Panel } from "../../ui/Layout";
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
	const kinds = [
		{ value: "orders", label: t("Order list") },
		{ value: "hours", label: t("Hours per stage") },
	];
	return (
		<Page footer={<FormFooter form={form} label={t("Export to Excel")} />}>
			<Panel>
				<Select
					label={t("Board")}
					options={boards.map(({ id, name }) => ({ value: id, label: name }))}
					{...form.field("board")}
				/>
				<ChipChoice label={t("Content")} options={kinds} {...form.field("kind")} />
				<DayPicker label={t("First day")} {...form.field("from")} />
				<DayPicker label={t("Last day")} {...form.field("to")} />
				<Text tone="muted">
					{form.values.kind === "orders"
						? t("Lists the orders that were created on these days.")
						: t("Sums the time entries that ended on these days.")}
				</Text>
			</Panel>
		</Page>
	);
}
