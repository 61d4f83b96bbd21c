import { Children, createContext, use } from "react";
import { StyleSheet } from "react-native";
import { CONTENT_WIDTH, RADIUS, SPACE } from "../../constants/Theme";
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

export const ContentWidth = createContext(CONTENT_WIDTH.reading);

/** Centres content at the width that its screen has chosen. */
export const Reading = ({ style, ...props }) => (
	<Stack style={[layout.centred, { maxWidth: use(ContentWidth) }, style]} {...props} />
);

/** Its children share a row while each has `minWidth`, and otherwise stand under one another. */
export function SideBySide({ minWidth = 340, gap = "lg", shares = [], children }) {
	return (
		<Row wrap gap={gap} style={layout.fromTop}>
			{Children.toArray(children).map((child, index) => (
				<Stack
					key={child.key}
					gap={gap}
					style={{ flexBasis: minWidth, flexGrow: shares[index] ?? 1, flexShrink: 1 }}
				>
					{child}
				</Stack>
			))}
		</Row>
	);
}

// Cells without height, which keep a last row's tiles as wide as the others.
const GRID_FILLERS = Array.from({ length: 6 }, (_, index) => `filler-${index}`);

/** Tiles of one width, as many to a row as have `minWidth`. */
export function Grid({ minWidth = 300, gap = "sm", children }) {
	const cell = { flexBasis: minWidth, flexGrow: 1, flexShrink: 1 };

	return (
		<View style={[layout.grid, { columnGap: SPACE[gap], marginBottom: -SPACE[gap] }]}>
			{Children.toArray(children).map((child) => (
				<View key={child.key} style={[cell, { paddingBottom: SPACE[gap] }]}>
					{child}
				</View>
			))}
			{GRID_FILLERS.map((key) => (
				<View key={key} style={cell} />
			))}
		</View>
	);
}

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
	fromTop: { alignItems: "flex-start" },
	grid: { flexDirection: "row", flexWrap: "wrap" },
	centred: { width: "100%", alignSelf: "center" },
	padded: { padding: SPACE.lg },
	inset: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});

const useStyles = themedStyles(({ colors }) => ({
	panel: {
		padding: SPACE.lg,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
}));
