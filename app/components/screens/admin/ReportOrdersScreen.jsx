import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { stageName } from "../../../../rules/stages.js";
import { useEntry } from "../../../hooks/common/useEntry";
import { formatElapsed, formatHours } from "../../../hooks/report/formatHours";
import { useReportOrders } from "../../../hooks/report/useReport";
import { useWorkshop } from "../../../hooks/workshop/useWorkshop";
import { formatDay } from "../../../locales/format";
import { boardLists } from "../../../stores/boards";
import OrderList from "../../board/OrderList";
import { groupTitles } from "../../report/Totals";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen from "../../shell/Screen";
import EmptyState from "../../ui/EmptyState";
import Loaded from "../../ui/Loaded";

/** The orders behind one of the report's numbers. */
export default function ReportOrdersScreen({ route }) {
	const { t } = useTranslation();
	const { id: workshopId, nameOf } = useWorkshop();
	const { from, to, group, of } = route.params ?? {};
	const entry = useReportOrders({ from, to, group, of });

	const boards = useEntry(boardLists, workshopId).data?.items ?? [];
	const subject = nameOf(of) ?? boards.map((board) => stageName(board, of)).find(Boolean);
	const title = [groupTitles(t)[group], subject].filter(Boolean).join(": ");

	const remarkOf = useCallback(
		({ hours }) => {
			if (!hours) return undefined;
			if (group === "person") return formatHours(hours);

			const span = formatElapsed(hours);
			return ["missed", "promised"].includes(group)
				? t("{{span}} after the promise", { span })
				: span;
		},
		[group, t],
	);

	return (
		<Screen isBroad entry={entry} title={title} subtitle={`${formatDay(from)} – ${formatDay(to)}`}>
			<AdminsOnly>
				<Loaded entry={entry}>
					{({ items }) => (
						<OrderList
							items={items}
							remarkOf={remarkOf}
							empty={
								<EmptyState icon="file-tray-outline" title={t("No such orders on these days")} />
							}
							onMore={entry.loadMore}
						/>
					)}
				</Loaded>
			</AdminsOnly>
		</Screen>
	);
}
