import { SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { layout, Reading, Row } from "./Layout";
import Text from "./Text";
import Touchable from "./Touchable";

/** `tabs` are `{ value, label }`. */
export default function TabStrip({ tabs, value, onChange }) {
	const styles = useStyles();

	return (
		<Reading style={layout.inset}>
			<Row wrap gap="none" role="tablist" style={styles.strip}>
				{tabs.map((tab) => (
					<Tab
						key={tab.value}
						label={tab.label}
						isOn={tab.value === value}
						style={styles.shared}
						onPress={() => onChange(tab.value)}
					/>
				))}
			</Row>
		</Reading>
	);
}

/** A word that is underlined while its view is shown. `children` follow it, such as counts. */
export function Tab({ label, name, isOn, style, children, ...props }) {
	const styles = useStyles();

	return (
		<Touchable
			role="tab"
			label={name}
			aria-selected={isOn}
			style={[styles.tab, isOn && styles.on, style]}
			{...props}
		>
			<Text bold lines={1} tone={isOn ? "brand" : "muted"}>
				{label}
			</Text>
			{children}
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors, isDesk, touch }) => ({
	strip: { borderBottomWidth: 1, borderColor: colors.line },
	shared: isDesk ? {} : { flexGrow: 1, paddingHorizontal: SPACE.xs },
	tab: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.xs + 2,
		minHeight: touch.other,
		minWidth: touch.other,
		paddingHorizontal: SPACE.md,
		borderBottomWidth: 3,
		borderColor: "transparent",
	},
	on: { borderColor: colors.brand },
}));
