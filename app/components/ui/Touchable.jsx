import { Pressable, StyleSheet } from "react-native";
import { isSecondHalf } from "./doublePress";

/** Anything that is pressed, and shows it. A double press counts once, unless it `isRepeatable`. */
export default function Touchable({
	role = "button",
	label,
	disabled,
	isRepeatable,
	style,
	onPress,
	...props
}) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			disabled={disabled}
			onPress={(event) => (!isRepeatable && isSecondHalf(event?.nativeEvent ?? {})) || onPress()}
			style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
