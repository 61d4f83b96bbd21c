import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Modal, Dialog as PaperDialog } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../../constants/Theme";
import { themedStyles } from "../../../hooks/theme/useTheme";
import { IconButton } from "../Button";
import { isSecondHalf } from "../doublePress";
import { layout, Row } from "../Layout";
import { KeyboardAvoidingView, View } from "../primitives";
import Layer from "./Layer";

export default function Dialog({ title, onClose, footer, children }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { bottom } = useSafeAreaInsets();

	return (
		<Layer label={title} onClose={onClose}>
			<KeyboardAvoidingView behavior="padding" style={layout.grow}>
				<View style={layout.grow}>
					<Modal
						visible
						overlayAccessibilityLabel={t("Dismiss")}
						style={styles.place}
						contentContainerStyle={[styles.sheet, { paddingBottom: bottom + SPACE.sm }]}
						onDismiss={(event) => isSecondHalf(event?.nativeEvent ?? {}) || onClose()}
					>
						<Row style={styles.head}>
							<PaperDialog.Title aria-level={2} style={styles.title}>
								{title}
							</PaperDialog.Title>
							<IconButton icon="close" label={t("Close")} onPress={onClose} />
						</Row>
						<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
							{children}
						</ScrollView>
						{footer ? (
							<Row wrap style={styles.footer}>
								{footer}
							</Row>
						) : null}
					</Modal>
				</View>
			</KeyboardAvoidingView>
		</Layer>
	);
}

const useStyles = themedStyles(({ colors, isWide, type }) => ({
	place: isWide
		? { alignItems: "center", paddingVertical: SPACE.lg }
		: { justifyContent: "flex-end", marginBottom: 0, paddingTop: SPACE.lg },
	sheet: {
		flexShrink: 1,
		backgroundColor: colors.card,
		...(isWide
			? { width: 520, borderRadius: RADIUS.xl, borderWidth: 1, borderColor: colors.line }
			: { borderTopLeftRadius: RADIUS.xxl, borderTopRightRadius: RADIUS.xxl }),
	},
	head: { padding: SPACE.sm, paddingLeft: SPACE.lg },
	title: {
		flex: 1,
		marginTop: 0,
		marginBottom: 0,
		marginHorizontal: 0,
		fontSize: type.heading,
		fontWeight: "700",
	},
	body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
	footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
