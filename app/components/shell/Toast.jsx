import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, topBarHeight } from "../../constants/Theme";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
import { themedStyles, useTheme } from "../../hooks/theme/useTheme";
import { dismissToast } from "../../stores/useOverlays";
import Button, { IconButton } from "../ui/Button";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import Text from "../ui/Text";

// What the workshop's name and the tabs take of a desk's top bar.
const TABS_END = 780;

/** It lies on a bar and never on content: a desk's top bar, or else the title, clear of Back. */
export default function Toast({ toast, waiting }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { isDesk, isWide, touch } = useTheme();
	const { width } = useWindowDimensions();
	const { top } = useSafeAreaInsets();

	const place = isDesk
		? {
				top,
				left: Math.max(width - 720, Math.min(TABS_END, width - 480)),
				right: touch.other + SPACE.lg,
			}
		: { top: top + (isWide ? topBarHeight(touch) : 0), left: touch.other, right: 0 };
	const isError = toast.tone === "error";
	const dismiss = () => dismissToast(toast);

	function act() {
		dismiss();
		toast.action.onPress();
	}

	return (
		<Snackbar
			visible
			theme={usePaperTheme()}
			testID="toast"
			role={isError ? "alert" : "status"}
			duration={waiting > 0 && toast.subject ? Snackbar.DURATION_SHORT : Snackbar.DURATION_MEDIUM}
			wrapperStyle={[styles.place, place]}
			style={[styles.toast, isError && styles.error]}
			contentStyle={styles.content}
			onDismiss={dismiss}
		>
			<Row gap="xs">
				{isWide && (
					<Icon
						name={toast.icon ?? (isError ? "alert-circle-outline" : "information-circle-outline")}
						tone={isError ? "late" : "brand"}
					/>
				)}
				<Text grow size="small" lines={isError ? undefined : 3} style={styles.text}>
					{toast.text}
				</Text>
				{waiting > 0 && (
					<Text size="small" tone="muted" bold style={styles.waiting}>
						+{waiting}
					</Text>
				)}
				{toast.action ? (
					<Button kind="quiet" label={toast.action.label} style={styles.action} onPress={act} />
				) : null}
				<IconButton icon="close" tone="muted" label={t("Dismiss")} onPress={dismiss} />
			</Row>
		</Snackbar>
	);
}

const useStyles = themedStyles(({ colors, touch }) => ({
	place: { bottom: "auto", width: "auto", paddingBottom: 0 },
	toast: {
		alignItems: "center",
		minHeight: touch.other + SPACE.sm,
		margin: SPACE.xs,
		borderRadius: RADIUS.md,
		borderWidth: 1,
		borderColor: colors.brand,
		backgroundColor: colors.brandTint,
	},
	error: { borderColor: colors.late, backgroundColor: colors.card },
	content: { marginVertical: 0, marginLeft: SPACE.sm, marginRight: 0 },
	text: { paddingVertical: 2 },
	waiting: { flexShrink: 0 },
	action: { maxWidth: "40%", paddingHorizontal: SPACE.xs },
}));
