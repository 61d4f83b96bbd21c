import { Pressable, StyleSheet } from "react-native";

/** Anything that is pressed, and shows it. */
export default function Touchable({ role = "button", label, disabled, style, onPress, ...props }) {
	// In a browser only buttons take Space by themselves, and tabs and checkboxes should too.
	function pressOnSpace(event) {
		if (event.key !== " " || disabled) return;
		event.preventDefault();
		onPress();
	}
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			onPress={() => onPress()}
			onKeyDown={role === "button" ? undefined : pressOnSpace}
			style={({ pressed, hovered }) => [
				style,
				hovered && styles.hovered,
				pressed && styles.pressed,
				disabled && styles.disabled,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	hovered: { opacity: 0.92 },
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.4 },
});
