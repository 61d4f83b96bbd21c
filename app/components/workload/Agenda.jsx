import { useTranslation } from "react-i18next";
import { useAgenda } from "../../hooks/workload/useWorkload";
import OrderList from "../board/OrderList";
import EmptyState from "../ui/EmptyState";

export default function Agenda({ cards, at }) {
	const { t } = useTranslation();
	const agenda = useAgenda(cards, at);
	const titles = {
		late: t("Late"),
		behind: t("Behind"),
		today: t("Due today"),
		tomorrow: t("Due tomorrow"),
	};

	// An order that is behind may stand under another heading too, so each row has an id of its own.
	const items = Object.entries(agenda)
		.filter(([, group]) => group.length > 0)
		.flatMap(([name, group]) => [
			{ id: name, heading: `${titles[name]} (${group.length})` },
			...group.map((card) => ({ id: `${name} ${card.id}`, card })),
		]);

	return (
		<OrderList
			items={items}
			empty={
				<EmptyState
					icon="checkmark-circle-outline"
					title={t("Nothing is late, behind, or due today or tomorrow")}
				/>
			}
		/>
	);
}
