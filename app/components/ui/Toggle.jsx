import { Checkbox, Switch } from "react-native-paper";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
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
		<Picture>
			<Switch theme={usePaperTheme()} value={props.value} />
		</Picture>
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

function TickMark({ isOn }) {
	return (
		<Picture>
			<Checkbox.Android
				theme={usePaperTheme()}
				role="none"
				status={isOn ? "checked" : "unchecked"}
			/>
		</Picture>
	);
}

const Picture = (props) => <View inert aria-hidden style={{ pointerEvents: "none" }} {...props} />;
