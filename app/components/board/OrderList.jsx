import { useEntry } from "../../hooks/common/useEntry";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { boardLists } from "../../stores/boards";
import List from "../ui/List";
import Loaded from "../ui/Loaded";
import OrderCard, { USUAL_CARD_HEIGHT } from "./OrderCard";
import { Heading } from "../ui/Text";

/** Orders from any of the workshop's boards. An item with a `heading` starts a section. */
export default function OrderList({ items, ...props }) {
	const entry = useEntry(boardLists, useWorkshop().id);
	return (
		<Loaded entry={entry}>
			{({ items: boards }) => {
				const boardOf = (card) => boards.find(({ id }) => id === card.board_id);
				return (
					<List
						items={items.filter((item) => item.heading || boardOf(item))}
						rowHeight={USUAL_CARD_HEIGHT}
						kindOf={(item) => (item.heading ? "heading" : "card")}
						renderItem={(item) =>
							item.heading ? (
								<Heading>{item.heading}</Heading>
							) : (
								<OrderCard showsPlace card={item} board={boardOf(item)} />
							)
						}
						{...props}
					/>
				);
			}}
		</Loaded>
	);
}
