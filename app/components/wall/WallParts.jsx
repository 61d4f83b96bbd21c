import { useTranslation } from "react-i18next";
import { useCountdown } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import { describeCountdown, STATE_ICONS } from "../deadlines/DeadlinePill";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import Text from "../ui/Text";

const TONES = { normal: "muted", soon: "onSoon", late: "onLate" };

/** The current stage's deadline, in the board's colours and words. */
export function WallDeadline({ dueAt, style }) {
	const styles = useStyles();
	const countdown = useCountdown(dueAt);
	const { state } = countdown;

	return (
		<Row style={[styles.deadline, styles[state], style]}>
			<Icon name={STATE_ICONS[state]} size={38} tone={TONES[state]} />
			<Text bold lines={1} tone={TONES[state]}>
				{describeCountdown(countdown)}
			</Text>
		</Row>
	);
}

export function PageNumber({ page, count }) {
	const { t } = useTranslation();
	const styles = useStyles();

	return (
		<Text size="small" tone="muted" style={styles.page}>
			{count > 1 ? t("Page {{page}} of {{pages}}", { page: page + 1, pages: count }) : " "}
		</Text>
	);
}

const useStyles = themedStyles(({ colors, scale }) => ({
	deadline: { gap: 12 * scale, height: 58 * scale, paddingHorizontal: 16 * scale },
	soon: { backgroundColor: colors.soonStrip },
	late: { backgroundColor: colors.lateStrip },
	page: { flexShrink: 0, textAlign: "right" },
}));
