import { useNavigationState } from "@react-navigation/native";
import { useState } from "react";
import { InViewContext, useIsInView } from "../hooks/common/useIsInView";
import { OpenCardContext, useOpenCard } from "../hooks/shell/useOpenCardId";
import { useIsDesk } from "../hooks/theme/useTheme";
import { useWorkshop } from "../hooks/workshop/useWorkshop";
import { isOrder } from "./orders";
import { IN_WORKSHOP } from "./routes";

/** Tells a screen whether it can be seen. */
export default function ScreenFrame({ route: { key, name }, children }) {
	const workshop = useWorkshop();
	const isDesk = useIsDesk();
	const isNavigatorInView = useIsInView();

	const isShown = useNavigationState(({ routes, index }) => {
		const top = routes[index];
		const beside = isDesk && isOrder(top) && routes.findLast((route) => !isOrder(route));
		return key === top.key || key === beside?.key;
	});
	const isInView = isNavigatorInView && isShown;

	// A covered screen is not redrawn for each order that is opened.
	const openCard = useOpenCard();
	const [seenOpen, setSeenOpen] = useState(openCard);
	if (isInView && seenOpen !== openCard) setSeenOpen(openCard);

	// A form that was begun in one workshop must not be saved into another.
	const owner = name in IN_WORKSHOP ? workshop?.id : null;

	return (
		<InViewContext key={owner} value={isInView}>
			<OpenCardContext value={seenOpen}>{children}</OpenCardContext>
		</InViewContext>
	);
}
