import { useTranslation } from "react-i18next";
import OrderList from "../board/OrderList";
import EmptyState from "../ui/EmptyState";

export default function Agenda({ agenda }) {
	const { t } = useTranslation();
	const titles = {
		late: t("Late"),
		behind: t("Behind"),
		today: t("Due today"),
		tomorrow: t("Due tomorrow"),
	};

	// An order that is behind may stand under another heading too, so each row has an id of its own.
	const items = Object.entries(agenda)
		.filter(([, cards]) => cards.length > 0)
		.flatMap(([name, cards]) => [
			{ id: name, heading: `${titles[name]} (${cards.length})` },
			...cards.map((card) => ({ id: `${name} ${card.id}`, card })),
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
