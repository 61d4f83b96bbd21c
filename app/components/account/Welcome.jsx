import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import Icon from "../ui/Icon";
import { layout, Panel, Stack } from "../ui/Layout";
import { KeyboardAvoidingView } from "../ui/primitives";
import Text, { Heading } from "../ui/Text";

/** The centred card of the screens that come before a workshop. */
export default function Welcome({ title, text, children }) {
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	return (
		<KeyboardAvoidingView behavior="padding" style={layout.grow}>
			<ScrollView
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[
					styles.page,
					{ paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.lg },
				]}
			>
				<Panel style={styles.card}>
					<Stack style={styles.mark}>
						<Icon name="construct" size={30} tone="brand" />
					</Stack>
					<Heading level={1} size="title" centred>
						{title}
					</Heading>
					{text ? (
						<Text centred tone="muted">
							{text}
						</Text>
					) : null}
					{children}
				</Panel>
			</ScrollView>
		</KeyboardAvoidingView>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	page: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACE.lg,
	},
	card: { width: "100%", maxWidth: 420, padding: SPACE.xl, borderRadius: RADIUS.xxl },
	mark: {
		alignSelf: "center",
		padding: SPACE.lg,
		borderRadius: RADIUS.round,
		backgroundColor: colors.brandTint,
	},
}));
