import { isSecondHalf } from "./doublePress";
import { styled } from "./primitives.web";

/** The browser's own button, which shows a press and takes the keyboard without any script. */
export default function Touchable({
	role = "button",
	label,
	isRepeatable,
	style,
	testID,
	onPress,
	...props
}) {
	function press(event) {
		// React passes a dialog's presses up to the row that opened it.
		event.stopPropagation();
		// A mouse's clicks are counted by the browser, and a key has no place.
		const isRepeat = event.detail > 1 || event.nativeEvent.pointerType === "touch";
		if (isRepeatable || !(isSecondHalf(event) && isRepeat)) onPress();
	}
	return (
		<button
			type="button"
			role={role}
			aria-label={label}
			data-testid={testID}
			{...styled("view touchable", style)}
			onClick={press}
			{...props}
		/>
	);
}
