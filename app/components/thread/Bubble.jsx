import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import { Row, Stack } from "../ui/Layout";
import Text from "../ui/Text";
import QueuedState from "./QueuedState";

/**
 * A comment or a private message, under its author's name or a `heading`. One that still waits in
 * the outbox has its item as `queued`.
 */
export default function Bubble({ authorId, heading, at, note, queued, action, children }) {
	const styles = useStyles();
	const { me, zone, nameOf } = useWorkshop();
	const isOwn = authorId === me.user_id;

	return (
		<Row gap="none" testID="bubble" style={isOwn && styles.ownLine}>
			{isOwn && action}
			<Stack gap="xs" style={[styles.bubble, isOwn && styles.own]}>
				{!isOwn && (
					<Text bold size="small" tone="muted">
						{heading ?? nameOf(authorId)}
					</Text>
				)}
				{children}
				{queued ? <QueuedState item={queued} /> : null}
				{at && !queued ? (
					<Text size="tiny" tone="muted">
						{[formatInstant(at, zone), note].filter(Boolean).join(" · ")}
					</Text>
				) : null}
			</Stack>
			{!isOwn && action}
		</Row>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	ownLine: { justifyContent: "flex-end" },
	bubble: {
		flexShrink: 1,
		maxWidth: "88%",
		padding: SPACE.md,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	own: { borderColor: colors.brandTint, backgroundColor: colors.brandTint },
}));
