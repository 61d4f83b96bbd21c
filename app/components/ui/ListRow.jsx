import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles, useIsDesk } from "../../hooks/theme/useTheme";
import Avatar from "./Avatar";
import Icon from "./Icon";
import { Stack } from "./Layout";
import { View } from "./primitives";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A line of a list, which leads with a `person`'s avatar or an `icon`. `isCard` sets it on a page,
 * where at a desk its title and detail share one line.
 */
export default function ListRow({
	icon,
	iconTone,
	person,
	title,
	detail,
	trailing,
	isCard,
	isQuiet,
	children,
	...props
}) {
	const styles = useStyles();
	const isOneLine = useIsDesk() && isCard && !children;
	const Frame = props.onPress ? Touchable : View;
	return (
		<Frame style={[styles.row, isCard && styles.card]} {...props}>
			{person ? (
				<Avatar name={person} size={isOneLine ? "small" : "large"} />
			) : (
				icon && <Icon name={icon} size={22} tone={iconTone} />
			)}
			<Stack grow gap="none" style={isOneLine && styles.oneLine}>
				<Text bold={!isQuiet}>{title}</Text>
				{detail ? (
					<Text size="small" tone="muted" lines={isOneLine ? 1 : 3} grow={isOneLine}>
						{detail}
					</Text>
				) : null}
				{children}
			</Stack>
			{trailing === undefined && props.onPress ? (
				<Icon name="chevron-forward" size={18} />
			) : (
				trailing
			)}
		</Frame>
	);
}

const useStyles = themedStyles(({ colors, isDesk, touch }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: touch.other },
	oneLine: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
	card: {
		paddingHorizontal: SPACE.md,
		paddingVertical: isDesk ? SPACE.xs : SPACE.md,
		minHeight: touch.main,
		borderRadius: isDesk ? RADIUS.md : RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
}));
