import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
import Icon from "./Icon";
import ListRow from "./ListRow";
import { View } from "./primitives";
import Touchable from "./Touchable";

/** A choice in a form. */
export default function Toggle(props) {
	return <ToggleRow role="checkbox" mark={<TickMark isOn={props.value} />} {...props} />;
}

/** A checkbox with no words beside it, as in a table's row. */
export const Tick = ({ value, onChange, ...props }) => (
	<Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} {...props}>
		<TickMark isOn={value} />
	</Touchable>
);

/** A setting that takes effect at once. */
export function SwitchRow(props) {
	const mark = (
		<View inert aria-hidden style={styles.picture}>
			<Switch theme={usePaperTheme()} value={props.value} />
		</View>
	);

	return <ToggleRow role="switch" mark={mark} {...props} />;
}

// The whole line is the control, as its mark alone is too small for a glove.
function ToggleRow({ role, label, name, detail, person, value, onChange, mark }) {
	return (
		<ListRow
			isQuiet
			role={role}
			aria-checked={value}
			label={name ?? label}
			title={label}
			detail={detail}
			person={person}
			trailing={mark}
			onPress={() => onChange(!value)}
		/>
	);
}

const TickMark = ({ isOn }) => (
	<View style={styles.mark}>
		<Icon name={isOn ? "checkbox" : "square-outline"} size={24} tone={isOn ? "brand" : "muted"} />
	</View>
);

const styles = StyleSheet.create({
	picture: { pointerEvents: "none" },
	mark: { alignItems: "center", justifyContent: "center", minWidth: 36, minHeight: 36 },
});
