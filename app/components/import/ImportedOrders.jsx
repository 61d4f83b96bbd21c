import { useTranslation } from "react-i18next";
import { deadlineTarget, NEW_FIELD } from "../../../rules/import/targets.js";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatFieldValue, formatInstant } from "../../locales/format";
import { Panel } from "../ui/Layout";
import Table from "../ui/Table";
import Text from "../ui/Text";
import { targetNames } from "./ImportColumns";

const MOST_SHOWN = 100;
const WIDTH = 100;

/** The orders as they will be, with the deadline that each gets in its stage. */
export default function ImportedOrders({ board, preview }) {
	const { t } = useTranslation();
	const { nameOf, zone } = useWorkshop();
	const { orders } = preview;
	if (orders.length === 0) return null;

	const when = (instant) => instant && formatInstant(instant, zone);
	const stageName = (stageId) => board.stages.find(({ id }) => id === stageId)?.name;
	const dueIn = (order, target) =>
		when(order.schedule.find((step) => deadlineTarget(step.stage_id) === target)?.due_at);

	const special = {
		promised_at: (order) => when(order.promised_at),
		holder: (order) => nameOf(order.holder_id),
		hold: (order) => order.hold_reason,
		rush: (order) => (order.rush ? t("Rush") : ""),
		skipped_stages: (order) => order.skipped_stage_ids.map(stageName).join(", "),
	};

	function readerOf({ header, to, type }) {
		const field =
			to === NEW_FIELD ? { id: header, type } : board.fields.find(({ id }) => id === to);
		if (field) return (order) => formatFieldValue(field, order.values[field.id]);

		return special[to] ?? ((order) => order[to] ?? dueIn(order, to));
	}

	const names = targetNames(t, board);
	const column = (key, title, share, render) => ({
		key,
		title,
		share,
		minWidth: share * WIDTH,
		render,
	});

	const columns = [
		column("row", t("Row"), 0.6, (order) => order.row),
		column("title", names.title, 1.8, (order) => order.title),
		column("stage", names.stage, 1, (order) => stageName(order.stage_id)),
		column("due", t("Due in that stage"), 1.6, (order) =>
			dueIn(order, deadlineTarget(order.stage_id)),
		),
		...preview.columns
			.filter(({ to }) => ![null, "title", "stage", "status"].includes(to))
			.map((each) =>
				column(
					`column ${each.header}`,
					names[each.to] ?? each.label,
					each.type === "number" || each.to === "reference" ? 1 : 1.6,
					readerOf(each),
				),
			),
	];

	return (
		<Panel title={t("The orders as they will be")}>
			<Table
				isShort
				label={t("The orders as they will be")}
				columns={columns}
				items={orders.slice(0, MOST_SHOWN).map((order) => ({ ...order, id: order.row }))}
			/>
			{orders.length > MOST_SHOWN && (
				<Text tone="muted">{t("and {{more}} more", { more: orders.length - MOST_SHOWN })}</Text>
			)}
		</Panel>
	);
}
