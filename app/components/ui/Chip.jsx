import { Platform } from "react-native";
import { RADIUS, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import Icon from "./Icon";
import { Row, Stack } from "./Layout";
import { View } from "./primitives";
import Text from "./Text";
import Touchable from "./Touchable";

// A phone's screen reader knows no "pressed".
const STATE_OF = {
	button: Platform.OS === "web" ? "aria-pressed" : "aria-selected",
	tab: "aria-selected",
	radio: "aria-checked",
};

/** A filter or a choice, which is on or off. It is round, where a button is square. */
export default function Chip({
	icon,
	iconTone,
	label,
	name,
	isOn,
	role = "button",
	children,
	style,
	...props
}) {
	const styles = useStyles();
	const state = { [STATE_OF[role]]: isOn };
	return (
		<Touchable
			role={role}
			label={name}
			style={[styles.chip, isOn && styles.on, style]}
			{...state}
			{...props}
		>
			{icon ? <Icon name={icon} size={18} tone={iconTone ?? (isOn ? "brand" : "muted")} /> : null}
			{label ? (
				<Text bold={isOn} lines={1} tone={isOn ? "brand" : "text"}>
					{label}
				</Text>
			) : null}
			{children}
		</Touchable>
	);
}

/** One of a few `options`, each `{ value, label }`. */
export function ChipChoice({ label, options, value, onChange }) {
	return (
		<Stack gap="xs">
			<Text size="small" tone="muted" bold>
				{label}
			</Text>
			<Row wrap role="radiogroup" aria-label={label}>
				{options.map((option) => (
					<Chip
						key={option.value}
						role="radio"
						label={option.label}
						isOn={option.value === value}
						onPress={() => onChange(option.value)}
					/>
				))}
			</Row>
		</Stack>
	);
}

export function CountBadge({ count, style }) {
	const styles = useStyles();
	if (!count) return null;
	return (
		<View style={[styles.badge, style]}>
			<Text size="tiny" tone="onBrand" bold centred>
				{count > 99 ? "99+" : count}
			</Text>
		</View>
	);
}

const useStyles = themedStyles(({ colors, touch }) => ({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.xs + 2,
		minHeight: touch.other,
		minWidth: touch.other,
		maxWidth: "100%",
		paddingHorizontal: SPACE.md,
		borderRadius: RADIUS.round,
		borderWidth: 1,
		borderColor: colors.edge,
	},
	on: { borderColor: colors.brand, backgroundColor: colors.brandTint },
	badge: {
		minWidth: 20,
		paddingHorizontal: 5,
		paddingVertical: 2,
		borderRadius: RADIUS.round,
		backgroundColor: colors.brand,
	},
}));
