import Icon from "./Icon";
import ListRow from "./ListRow";

/** The whole line is the target, as a switch alone is too small for a glove. */
export default function Toggle({ label, name, detail, person, value, onChange }) {
	return (
		<ListRow
			isQuiet
			role="checkbox"
			aria-checked={value}
			label={name ?? label}
			title={label}
			detail={detail}
			person={person}
			trailing={
				<Icon
					name={value ? "checkbox" : "square-outline"}
					size={28}
					tone={value ? "brand" : "muted"}
				/>
			}
			onPress={() => onChange(!value)}
		/>
	);
}
