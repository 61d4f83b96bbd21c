import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useIsInView } from "../../hooks/common/useIsInView";
import { themedStyles, useIsWide } from "../../hooks/theme/useTheme";
import { IconButton } from "./Button";
import { Row, Stack } from "./Layout";
import { KeyboardAvoidingView } from "./primitives";
import { Heading } from "./Text";
import Touchable from "./Touchable";

/**
 * A dialog, within a thumb's reach on a phone. Modal keeps the keyboard's focus in it and closes
 * on Escape or Back.
 */
export default function Sheet({ title, onClose, footer, children }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const isWide = useIsWide();
	const insets = useSafeAreaInsets();
	if (!useIsInView()) return null;
	return (
		<Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.backdrop, isWide && styles.centred, { paddingTop: insets.top + SPACE.lg }]}
			>
				<Touchable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
				<Stack
					gap="none"
					style={[
						styles.sheet,
						isWide && styles.dialog,
						{ paddingBottom: insets.bottom + SPACE.sm },
					]}
				>
					<Row style={styles.head}>
						<Heading grow size="heading">
							{title}
						</Heading>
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
				</Stack>
			</KeyboardAvoidingView>
		</Modal>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
	centred: { justifyContent: "center", alignItems: "center" },
	sheet: {
		flexShrink: 1,
		borderTopLeftRadius: RADIUS.xxl,
		borderTopRightRadius: RADIUS.xxl,
		backgroundColor: colors.card,
	},
	dialog: {
		width: 520,
		marginBottom: SPACE.lg,
		borderRadius: RADIUS.xxl,
		borderWidth: 1,
		borderColor: colors.line,
	},
	head: { padding: SPACE.sm, paddingLeft: SPACE.lg },
	body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
	footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
