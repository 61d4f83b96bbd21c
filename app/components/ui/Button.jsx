import { ActivityIndicator } from "react-native";
import { RADIUS, SPACE, TOUCH } from "../../constants/Theme";
import { themedStyles, useTheme } from "../../hooks/theme/useTheme";
import Icon from "./Icon";
import { View } from "./primitives";
import Text from "./Text";
import Touchable from "./Touchable";

const TONES = { main: "onBrand", other: "text", quiet: "brand", danger: "late" };

export default function Button({
	kind = "other",
	icon,
	label,
	detail,
	name,
	isBusy,
	grow,
	style,
	...props
}) {
	const styles = useStyles();
	const { colors } = useTheme();
	const tone = TONES[kind];
	return (
		<Touchable
			label={name}
			aria-busy={isBusy}
			style={[styles.button, styles[kind], grow && styles.grow, style]}
			{...props}
		>
			{isBusy ? (
				<ActivityIndicator aria-hidden color={colors[tone]} />
			) : (
				icon && <Icon name={icon} tone={tone} />
			)}
			<View style={styles.words}>
				<Text bold centred tone={tone} size={kind === "main" ? "lead" : "body"}>
					{label}
				</Text>
				{detail ? (
					<Text centred tone={tone} size="small">
						{detail}
					</Text>
				) : null}
			</View>
		</Touchable>
	);
}

export function IconButton({ icon, tone = "text", kind, ...props }) {
	const styles = useStyles();
	return (
		<Touchable style={[styles.iconButton, kind && [styles[kind], styles.large]]} {...props}>
			<Icon name={icon} size={24} tone={kind ? TONES[kind] : tone} />
		</Touchable>
	);
}

export function FloatingAdd(props) {
	const styles = useStyles();
	return (
		<Touchable style={styles.floating} {...props}>
			<Icon name="add" size={30} tone="onBrand" />
		</Touchable>
	);
}

const centred = { alignItems: "center", justifyContent: "center" };

const useStyles = themedStyles(({ colors }) => ({
	button: {
		...centred,
		flexDirection: "row",
		gap: SPACE.sm,
		maxWidth: "100%",
		minHeight: TOUCH.other,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.lg,
	},
	words: { flexShrink: 1 },
	grow: { flexGrow: 1, flexShrink: 1 },
	main: { minHeight: TOUCH.main, backgroundColor: colors.brand },
	other: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.line },
	quiet: { paddingHorizontal: SPACE.md },
	danger: { borderWidth: 1, borderColor: colors.late },
	iconButton: { ...centred, width: TOUCH.other, height: TOUCH.other, borderRadius: RADIUS.lg },
	large: { width: TOUCH.main, height: TOUCH.main },
	floating: {
		...centred,
		position: "absolute",
		right: SPACE.lg,
		bottom: SPACE.lg,
		width: 64,
		height: 64,
		borderRadius: RADIUS.round,
		backgroundColor: colors.brand,
		boxShadow: `0 4px 12px ${colors.backdrop}`,
	},
}));
