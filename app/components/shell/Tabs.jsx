import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, topBarHeight } from "../../constants/Theme";
import { useTabs } from "../../hooks/shell/useTabs";
import { themedStyles, useIsWide, useTheme } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { toTab } from "../../navigation/targets";
import TopBarSearch from "../search/TopBarSearch";
import SwitchWorker from "../station/SwitchWorker";
import { IconButton } from "../ui/Button";
import Chip, { CountBadge } from "../ui/Chip";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const LABELS_FROM = 1000;

export function BottomTabs({ state, navigation }) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const tabs = useTabs();
	if (useIsWide()) return null;
	return (
		<Row gap="none" role="tablist" style={[styles.bottom, { paddingBottom: insets.bottom }]}>
			{tabs.map(({ name, icon, label, spoken, unread }) => {
				const isOn = state.routes[state.index].name === name;
				const open = () => navigation.navigate(...toTab(name, { asLeft: !isOn }));
				return (
					<Touchable
						key={name}
						role="tab"
						label={spoken}
						aria-selected={isOn}
						style={styles.tab}
						onPress={open}
					>
						<View style={[styles.tabIcon, isOn && styles.tabIconOn]}>
							<Icon name={icon} size={22} tone={isOn ? "brand" : "muted"} />
						</View>
						<Text size="tiny" lines={1} bold={isOn} tone={isOn ? "brand" : "muted"}>
							{label}
						</Text>
						<CountBadge count={unread} style={styles.badge} />
					</Touchable>
				);
			})}
		</Row>
	);
}

export function TopBar({ navigation, state }) {
	const tabs = state.routes[0].state;
	const current = tabs?.routes[tabs.index ?? 0].name ?? "BoardsTab";
	const searched = state.routes.find(({ name }) => name === "Search")?.params?.q ?? "";

	return <Bar navigation={navigation} current={current} searched={searched} />;
}

const Bar = memo(function Bar({ navigation, current, searched }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { scale } = useTheme();
	const hasRoom = useWindowDimensions().width >= LABELS_FROM * scale;
	return (
		<Row gap="md" role="banner" style={[styles.top, { marginTop: useSafeAreaInsets().top }]}>
			<Text bold size="heading" lines={1} style={styles.name}>
				{useWorkshop().name}
			</Text>
			<Row gap="xs" role="tablist">
				{useTabs().map(({ name, icon, label, spoken, unread }) => (
					<Chip
						key={name}
						role="tab"
						icon={icon}
						label={hasRoom && label}
						name={spoken}
						isOn={current === name}
						style={styles.pill}
						onPress={() => navigation.navigate(...toTab(name, { asLeft: current !== name }))}
					>
						<CountBadge count={unread} />
					</Chip>
				))}
			</Row>
			<Row grow style={styles.end}>
				<TopBarSearch navigation={navigation} searched={searched} />
				<SwitchWorker />
				<IconButton
					icon="menu"
					label={t("Menu")}
					onPress={() => navigation.navigate("Menu", undefined, { pop: true })}
				/>
			</Row>
		</Row>
	);
});

const useStyles = themedStyles(({ colors, touch }) => ({
	bottom: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
	tab: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		minHeight: touch.main + SPACE.xs,
	},
	tabIcon: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, borderRadius: RADIUS.lg },
	tabIconOn: { backgroundColor: colors.brandTint },
	badge: { position: "absolute", top: 2, left: "55%" },
	top: {
		paddingHorizontal: SPACE.lg,
		height: topBarHeight(touch),
		borderBottomWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	name: { maxWidth: 220 },
	pill: { borderWidth: 0, borderRadius: RADIUS.md },
	end: { justifyContent: "flex-end", minWidth: 2 * touch.other },
}));
