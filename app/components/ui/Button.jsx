import { ActivityIndicator } from "react-native";
import { RADIUS, SPACE } from "../../constants/Theme";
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
			<Icon name={icon} size={22} tone={kind ? TONES[kind] : tone} />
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

const useStyles = themedStyles(({ colors, touch }) => ({
	button: {
		...centred,
		flexDirection: "row",
		gap: SPACE.sm,
		maxWidth: "100%",
		minHeight: touch.other,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.md,
	},
	words: { flexShrink: 1 },
	grow: { flexGrow: 1, flexShrink: 1 },
	main: { minHeight: touch.main, backgroundColor: colors.brand },
	other: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.edge },
	quiet: { paddingHorizontal: SPACE.md },
	danger: { borderWidth: 1, borderColor: colors.late },
	iconButton: { ...centred, width: touch.other, height: touch.other, borderRadius: RADIUS.md },
	large: { width: touch.main, height: touch.main },
	floating: {
		...centred,
		position: "absolute",
		right: SPACE.lg,
		bottom: SPACE.lg,
		width: touch.main + SPACE.sm,
		height: touch.main + SPACE.sm,
		borderRadius: RADIUS.round,
		backgroundColor: colors.brand,
		boxShadow: `0 4px 12px ${colors.backdrop}`,
	},
}));
