import { useCallback, useMemo } from "react";
import { useEntry } from "../../hooks/common/useEntry";
import { useOpenCardId } from "../../hooks/shell/useOpenCardId";
import { useIsDesk } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { boardLists } from "../../stores/boards";
import List from "../ui/List";
import Loaded from "../ui/Loaded";
import { Heading } from "../ui/Text";
import { describePlace } from "./CardParts";
import OrderCard, { USUAL_CARD_HEIGHT } from "./OrderCard";
import OrderRow, { USUAL_ROW_HEIGHT } from "./OrderRow";

const cardOf = (item) => item.card ?? item;

/** Orders from any of the workshop's boards. An item is a card, has one as `card`, or is a `heading`. */
export default function OrderList(props) {
	const entry = useEntry(boardLists, useWorkshop().id);

	return <Loaded entry={entry}>{({ items }) => <Orders boards={items} {...props} />}</Loaded>;
}

function Orders({ boards, items, remarkOf, ...props }) {
	const known = useMemo(
		() =>
			items.filter((item) => item.heading || boards.some(({ id }) => id === cardOf(item).board_id)),
		[boards, items],
	);
	const renderItem = useCallback(
		(item) =>
			item.heading ? (
				<Heading>{item.heading}</Heading>
			) : (
				<ListedOrder card={cardOf(item)} boards={boards} remarkOf={remarkOf} />
			),
		[boards, remarkOf],
	);

	return (
		<List
			items={known}
			rowHeight={useIsDesk() ? USUAL_ROW_HEIGHT : USUAL_CARD_HEIGHT.touch}
			kindOf={(item) => (item.heading ? "heading" : "card")}
			renderItem={renderItem}
			{...props}
		/>
	);
}

/** A row at a desk, and elsewhere a card. */
export function ListedOrder({ card, boards, remarkOf }) {
	const openId = useOpenCardId();
	const Order = useIsDesk() ? OrderRow : OrderCard;
	const board = boards.find(({ id }) => id === card.board_id);

	return (
		<Order
			card={card}
			board={board}
			place={describePlace(card, board, boards.length > 1)}
			remark={remarkOf?.(card, board)}
			isOpen={card.id === openId}
			isBrief={Boolean(openId)}
		/>
	);
}
