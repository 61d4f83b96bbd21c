import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, TOUCH } from "../../constants/Theme";
import { themedStyles, useIsWide } from "../../hooks/theme/useTheme";
import { hideToast, useOverlays } from "../../stores/useOverlays";
import Banner from "../ui/Banner";
import { IconButton } from "../ui/Button";
import { View } from "../ui/primitives";

const SHOWN_FOR = 7_000;

export default function Toaster() {
	const { t } = useTranslation();
	const styles = useStyles();
	const toast = useOverlays((overlays) => overlays.toast);
	const insets = useSafeAreaInsets();
	// Clear of the main button, the tabs and the floating "+".
	const place = useIsWide()
		? styles.corner
		: { left: SPACE.sm, right: SPACE.sm, bottom: insets.bottom + 2.7 * TOUCH.main };

	useEffect(() => {
		const timer = toast && setTimeout(hideToast, SHOWN_FOR);
		return () => clearTimeout(timer);
	}, [toast]);

	if (!toast) return null;
	function act() {
		hideToast();
		toast.action.onPress();
	}
	return (
		<View testID="toast" style={[styles.toast, place]}>
			<Banner
				look={toast.tone ?? "info"}
				icon={toast.icon}
				text={toast.text}
				action={toast.action && { label: toast.action.label, onPress: act }}
				trailing={<IconButton icon="close" tone="muted" label={t("Dismiss")} onPress={hideToast} />}
			/>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	toast: {
		position: "absolute",
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.edge,
		boxShadow: `0 6px 20px ${colors.backdrop}`,
	},
	corner: { left: SPACE.lg, bottom: 2 * TOUCH.other, width: 420 },
}));
