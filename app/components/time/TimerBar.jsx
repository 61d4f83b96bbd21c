import { useTranslation } from "react-i18next";
import { SPACE } from "../../constants/Theme";
import { useAction } from "../../hooks/common/useAction";
import { themedStyles } from "../../hooks/theme/useTheme";
import { stopTimer, useElapsed, useRunningTimer } from "../../hooks/time/useTimer";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** The user's running timer, for every screen. It opens its order, and stops. */
export default function TimerBar({ navigation, style }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const timer = useRunningTimer();
	const [stop] = useAction(() => stopTimer(timer));
	if (!timer) return null;

	const title = t("Timer on #{{number}}", { number: timer.card_number });
	return (
		<Row
			role="region"
			aria-label={t("Running timer")}
			testID="timer-bar"
			style={[styles.bar, style]}
		>
			<Touchable
				label={title}
				style={styles.order}
				onPress={() => navigation.navigate("Card", { id: timer.card_id })}
			>
				<Icon name="stopwatch" tone="brand" />
				<Text bold lines={1}>
					{title}
				</Text>
			</Touchable>
			<Elapsed timer={timer} />
			<Button kind="quiet" icon="stop" label={t("Stop")} onPress={stop} />
		</Row>
	);
}

const Elapsed = ({ timer }) => <Text style={EVEN_DIGITS}>{useElapsed(timer)}</Text>;

const EVEN_DIGITS = { fontVariant: ["tabular-nums"], flexShrink: 0 };

const useStyles = themedStyles(({ colors, touch }) => ({
	bar: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, backgroundColor: colors.brandTint },
	order: {
		flexGrow: 1,
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		minHeight: touch.other,
	},
}));
