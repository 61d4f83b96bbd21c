import { useNavigationState } from "@react-navigation/native";
import { InViewContext, useIsInView } from "../hooks/common/useIsInView";
import { useIsDesk } from "../hooks/theme/useTheme";
import { isOrder } from "./orders";

/** A navigator's `screenLayout`. */
export const trackInView = ({ route, children }) => (
	<ScreenInView routeKey={route.key}>{children}</ScreenInView>
);

function ScreenInView({ routeKey, children }) {
	const isDesk = useIsDesk();
	const isNavigatorInView = useIsInView();

	const isShown = useNavigationState(({ routes, index }) => {
		const top = routes[index];
		const beside = isDesk && isOrder(top) && routes.findLast((route) => !isOrder(route));
		return routeKey === top.key || routeKey === beside?.key;
	});

	return <InViewContext value={isNavigatorInView && isShown}>{children}</InViewContext>;
}
