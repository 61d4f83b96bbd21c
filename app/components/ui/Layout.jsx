import { StyleSheet } from "react-native";
import { RADIUS, READING_WIDTH, SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { View } from "./primitives";
import { Heading } from "./Text";

export const Stack = ({ gap = "md", grow, style, ...props }) => (
	<View style={[gaps[gap], grow && layout.grow, style]} {...props} />
);

export const Row = ({ gap = "sm", wrap, grow, style, ...props }) => (
	<View
		style={[gaps[gap], layout.row, wrap && layout.wrap, grow && layout.grow, style]}
		{...props}
	/>
);

/** Keeps lines readable on a desktop. */
export const Reading = ({ style, ...props }) => (
	<Stack style={[layout.reading, style]} {...props} />
);

export function Panel({ title, action, children, style, ...props }) {
	const styles = useStyles();
	return (
		<Stack style={[styles.panel, style]} {...props}>
			{title ? (
				<Row>
					<Heading grow>{title}</Heading>
					{action}
				</Row>
			) : null}
			{children}
		</Stack>
	);
}

const gaps = StyleSheet.create(
	Object.fromEntries(Object.entries({ ...SPACE, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

export const layout = StyleSheet.create({
	grow: { flex: 1 },
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	reading: { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" },
	padded: { padding: SPACE.lg },
	inset: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});

const useStyles = themedStyles(({ colors }) => ({
	panel: {
		padding: SPACE.lg,
		borderRadius: RADIUS.xl,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
}));
