import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../constants/Theme";
import { usePinEntry } from "../../hooks/station/usePinEntry";
import { themedStyles } from "../../hooks/theme/useTheme";
import { describeProblem } from "../../locales/format";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import { Row, Stack } from "../ui/Layout";
import Text, { Heading } from "../ui/Text";
import Touchable from "../ui/Touchable";

const ROWS = ["123", "456", "789"];

export default function PinPad({ person, onLeave }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();
	const { length, problem, canSubmit, isBusy, type, erase, submit } = usePinEntry(person, onLeave);

	const renderDigit = (digit) => (
		<Touchable isRepeatable key={digit} style={styles.key} onPress={() => type(digit)}>
			<Text bold size="display">
				{digit}
			</Text>
		</Touchable>
	);

	return (
		<ScrollView contentContainerStyle={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
			<Stack style={styles.pad}>
				<Heading centred level={1} size="title">
					{person.display_name}
				</Heading>

				{/* One place for all three, so that no key moves under a finger. */}
				<Stack role="status" style={styles.readout}>
					{length > 0 ? (
						<Text centred size="display" tone="brand">
							{"●".repeat(length)}
						</Text>
					) : (
						<Text centred tone={problem ? "late" : "muted"}>
							{problem ? describeProblem(problem) : t("Type your PIN")}
						</Text>
					)}
				</Stack>

				{ROWS.map((digits) => (
					<Row key={digits} gap="md">
						{[...digits].map(renderDigit)}
					</Row>
				))}
				<Row gap="md">
					<Touchable
						isRepeatable
						label={t("Delete the last digit")}
						style={styles.key}
						onPress={erase}
					>
						<Icon name="backspace-outline" size={30} tone="text" />
					</Touchable>
					{renderDigit("0")}
					<Touchable
						label={t("Sign in")}
						disabled={!canSubmit || isBusy}
						style={[styles.key, styles.enter]}
						onPress={submit}
					>
						<Icon name="checkmark" size={34} tone="onBrand" />
					</Touchable>
				</Row>

				<Button kind="quiet" label={t("Back to the names")} onPress={onLeave} />
			</Stack>
		</ScrollView>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	page: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
	pad: { width: "100%", maxWidth: 400, padding: SPACE.lg },
	readout: { minHeight: 64, justifyContent: "center" },
	key: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		height: 80,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.edge,
		backgroundColor: colors.card,
	},
	enter: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
