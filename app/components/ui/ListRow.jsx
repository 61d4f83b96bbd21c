import { RADIUS, SPACE, TOUCH } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import Avatar from "./Avatar";
import Icon from "./Icon";
import { Stack } from "./Layout";
import { View } from "./primitives";
import Text from "./Text";
import Touchable from "./Touchable";

/** A line of a list, which leads with a `person`'s avatar or an `icon`. `isCard` sets it on a page. */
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
	const Frame = props.onPress ? Touchable : View;
	return (
		<Frame style={[styles.row, isCard && styles.card]} {...props}>
			{person ? (
				<Avatar name={person} size="large" />
			) : (
				icon && <Icon name={icon} size={22} tone={iconTone} />
			)}
			<Stack grow gap="none">
				<Text bold={!isQuiet}>{title}</Text>
				{detail ? (
					<Text size="small" tone="muted" lines={3}>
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

const useStyles = themedStyles(({ colors }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: TOUCH.other },
	card: {
		padding: SPACE.md,
		minHeight: TOUCH.main,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
}));
