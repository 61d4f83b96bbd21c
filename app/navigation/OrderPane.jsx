import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "../components/ui/primitives";
import { useEntry } from "../hooks/common/useEntry";
import { themedStyles } from "../hooks/theme/useTheme";
import { keyboard } from "../services/device/keyboard";
import { cards } from "../stores/cards";
import { tabsOnBoard } from "./targets";

export default function OrderPane({ route, isOpen, navigation, children }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const pane = useRef(null);

	useEffect(
		() => (isOpen ? keyboard.enter(pane.current, () => navigation.goBack()) : undefined),
		[isOpen, navigation],
	);
	useBoardBeside(route, navigation);

	return (
		<View
			ref={pane}
			role="region"
			aria-label={t("Order")}
			aria-hidden={!isOpen}
			testID="order-pane"
			tabIndex={-1}
			style={[styles.pane, !isOpen && styles.covered]}
		>
			{children}
		</View>
	);
}

/** An order that a link led to was opened from no list, so its own board is put beside it. */
function useBoardBeside(route, navigation) {
	const boardId = useEntry(cards, route.path && route.params.id).data?.board.id;

	useEffect(() => {
		const [home, ...above] = navigation.getState().routes;
		if (!boardId || home.state || above.length > 1) return;

		navigation.reset({ index: 1, routes: [tabsOnBoard({ id: boardId }), ...above] });
	}, [boardId, navigation]);
}

const useStyles = themedStyles(({ colors }) => ({
	pane: {
		width: "52%",
		minWidth: 640,
		maxWidth: 920,
		borderLeftWidth: 1,
		borderColor: colors.edge,
		outlineWidth: 0,
		outlineStyle: "solid",
		backgroundColor: colors.page,
	},
	// It keeps its size, so that its lists keep their place.
	covered: {
		position: "absolute",
		height: "100%",
		zIndex: -1,
		opacity: 0,
		contentVisibility: "hidden",
	},
}));
