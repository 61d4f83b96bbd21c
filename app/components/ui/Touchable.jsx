import { Pressable, StyleSheet } from "react-native";
import { isSecondHalf } from "./doublePress";

/** Anything that is pressed, and shows it. */
export default function Touchable({ role = "button", label, disabled, style, onPress, ...props }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			onPress={(event) => isSecondHalf(event?.nativeEvent ?? {}) || onPress()}
			style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
