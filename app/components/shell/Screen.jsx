import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, RADIUS, SPACE, topBarHeight } from "../../constants/Theme";
import { useOpenCard } from "../../hooks/shell/useOpenCardId";
import { themedStyles, useTheme } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { isOrder } from "../../navigation/orders";
import SwitchWorker from "../station/SwitchWorker";
import TimerBar from "../time/TimerBar";
import { IconButton } from "../ui/Button";
import { ContentWidth, layout, Reading, Row, Stack } from "../ui/Layout";
import { KeyboardAvoidingView, View } from "../ui/primitives";
import Text, { Heading } from "../ui/Text";
import { InstallHint } from "./DeviceHints";
import StatusLines from "./StatusLines";

/**
 * A screen's frame. `entry` is what it shows, whose age is told when offline. A tab's first screen
 * `isHome` and has the menu in place of Back. `overTabs` says that the tab bar is below it.
 * Content keeps to a width that reads well, unless the screen `isBroad` or `isFullWidth`.
 */
export default function Screen({
	entry,
	isHome,
	overTabs = isHome,
	isBroad,
	isFullWidth,
	children,
	...head
}) {
	const styles = useStyles();
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const { isWide, touch } = useTheme();
	const isInWorkshop = Boolean(useWorkshop());
	const openCard = useOpenCard();

	const hasTopBar = isWide && isInWorkshop;
	const isInPane = isOrder(useRoute()) && Boolean(openCard);
	const width = isFullWidth ? "full" : isBroad ? "broad" : "reading";

	useEffect(() => navigation.setOptions({ title: head.title }), [navigation, head.title]);

	const clearOfBars = {
		paddingTop: hasTopBar ? 0 : insets.top,
		paddingBottom: overTabs && !hasTopBar ? 0 : insets.bottom,
		paddingLeft: insets.left,
		paddingRight: insets.right,
	};

	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={hasTopBar ? insets.top + topBarHeight(touch) : 0}
			style={layout.grow}
		>
			<ContentWidth value={CONTENT_WIDTH[width]}>
				<View style={[layout.grow, clearOfBars]}>
					<Reading gap="none">
						<Head
							isHome={isHome}
							hasMenu={isHome && isInWorkshop && !hasTopBar}
							onBack={!isHome && !isInPane && (openCard?.close ?? navigation.goBack)}
							onClose={isInPane && openCard.close}
							{...head}
						/>
						{/* With an order open beside a screen, each of these is said once. */}
						{isInWorkshop && !isInPane && <TimerBar navigation={navigation} style={styles.timer} />}
						{(isInPane || !openCard) && <StatusLines entry={entry} />}
						{isInWorkshop && isHome && <InstallHint />}
					</Reading>
					{children}
				</View>
			</ContentWidth>
		</KeyboardAvoidingView>
	);
}

function Head({ title, subtitle, actions, isHome, hasMenu, onBack, onClose }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();

	return (
		<Row gap="none" style={[styles.head, !onBack && styles.withoutBack]}>
			{onBack && <IconButton icon="arrow-back" label={t("Back")} onPress={onBack} />}
			<Stack grow gap="none" style={!actions && styles.titleAlone}>
				<Heading level={1} size={isHome ? "title" : "heading"} lines={2}>
					{title || " "}
				</Heading>
				{subtitle ? (
					<Text size="small" tone="muted" lines={1}>
						{subtitle}
					</Text>
				) : null}
			</Stack>
			{actions}
			{onClose && <IconButton icon="close" label={t("Close")} onPress={onClose} />}
			{hasMenu && <SwitchWorker />}
			{hasMenu && (
				<IconButton icon="menu" label={t("Menu")} onPress={() => navigation.navigate("Menu")} />
			)}
		</Row>
	);
}

/** Content that scrolls, over a `footer` that stays in reach. */
export function Page({ footer, children, ...props }) {
	const styles = useStyles();
	return (
		<>
			<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props}>
				<Reading gap="lg" style={styles.page}>
					{children}
				</Reading>
			</ScrollView>
			{footer ? <Footer>{footer}</Footer> : null}
		</>
	);
}

export function Footer({ children }) {
	const styles = useStyles();
	return (
		<View style={styles.footer}>
			<Reading gap="sm" style={styles.footerContent}>
				{children}
			</Reading>
		</View>
	);
}

const useStyles = themedStyles(({ colors, touch }) => ({
	head: {
		minHeight: touch.other + SPACE.lg,
		paddingHorizontal: SPACE.xs,
		paddingVertical: SPACE.xs,
	},
	timer: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm, borderRadius: RADIUS.md },
	titleAlone: { paddingRight: SPACE.md },
	withoutBack: { paddingLeft: SPACE.lg },
	page: { padding: SPACE.lg, paddingTop: SPACE.xs },
	footer: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
	footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
