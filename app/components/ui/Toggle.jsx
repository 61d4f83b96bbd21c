import { Checkbox, Switch } from "react-native-paper";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
import ListRow from "./ListRow";
import { View } from "./primitives";

/** A choice in a form. */
export default function Toggle(props) {
	const theme = usePaperTheme();

	return (
		<ToggleRow role="checkbox" {...props}>
			<Checkbox.Android theme={theme} role="none" status={props.value ? "checked" : "unchecked"} />
		</ToggleRow>
	);
}

/** A setting that takes effect at once. */
export function SwitchRow(props) {
	const theme = usePaperTheme();

	return (
		<ToggleRow role="switch" {...props}>
			<Switch theme={theme} value={props.value} />
		</ToggleRow>
	);
}

// The whole line is the control, as its mark alone is too small for a glove.
function ToggleRow({ role, label, name, detail, person, value, onChange, children }) {
	return (
		<ListRow
			isQuiet
			role={role}
			aria-checked={value}
			label={name ?? label}
			title={label}
			detail={detail}
			person={person}
			trailing={
				<View inert aria-hidden style={{ pointerEvents: "none" }}>
					{children}
				</View>
			}
			onPress={() => onChange(!value)}
		/>
	);
}
