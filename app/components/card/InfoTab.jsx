import { memo } from "react";
import { useJustChanged } from "../../hooks/card/useAsSeen";
import { usePendingCard } from "../../hooks/card/usePending";
import { useEntry } from "../../hooks/common/useEntry";
import { useIsDrawn } from "../../hooks/common/useIsDrawn";
import { histories } from "../../stores/cards";
import CustomerNews from "../customer/CustomerNews";
import CustomerStatus from "../customer/CustomerStatus";
import { Page } from "../shell/Screen";
import Loaded from "../ui/Loaded";
import Details, { MissingFiles } from "./Details";
import History from "./History";
import LastComment from "./LastComment";
import MoreActions from "./MoreActions";
import MoveBar from "./MoveBar";
import Standing from "./Standing";
import Timetable from "./Timetable";
import Warnings from "./Warnings";
import WhatToMake from "./WhatToMake";

const RESTING = { pointerEvents: "none" };

/** `card` is what is known so far: what its board lists of it, until `entry` has it in full. */
export default function InfoTab({ card, entry, files, lastComment }) {
	const isLive = card.status === "open" && !card.board.archived;
	const shown = usePendingCard(card);
	const isDrawn = useIsDrawn();
	// When the move button goes, other controls come to lie where it was.
	const isResting = useJustChanged(isLive) && !isLive;

	return (
		<Page footer={isLive && <MoveBar card={card} />} contentContainerStyle={isResting && RESTING}>
			<Standing card={shown} isLive={isLive} />
			<Warnings card={shown} isLive={isLive} />
			<Loaded entry={entry}>
				{() => (
					<>
						{isLive && <MissingFiles card={card} />}
						<CustomerNews card={card} />
						<WhatToMake card={shown} files={files} />
						{lastComment ? <LastComment comment={lastComment} /> : null}
						{isDrawn && <LowerPanels card={card} files={files} isLive={isLive} />}
					</>
				)}
			</Loaded>
		</Page>
	);
}

const LowerPanels = memo(function LowerPanels({ card, files, isLive }) {
	const history = useEntry(histories, card.id).data?.items;

	return (
		<>
			<Timetable card={card} history={history} isLive={isLive} />
			<Details card={card} files={files} />
			<CustomerStatus card={card} />
			{!card.board.archived && <MoreActions card={card} />}
			{history ? <History board={card.board} history={history} /> : null}
		</>
	);
});
