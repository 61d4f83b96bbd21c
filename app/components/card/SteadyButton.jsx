import { StyleSheet } from "react-native";
import { useJustChanged } from "../../hooks/card/useAsSeen";
import Button from "../ui/Button";

/** A button whose label a colleague can change. It then rests until the new one can have been read. */
export default function SteadyButton({ style, onPress, ...props }) {
	const isResting = useJustChanged(props.label);

	// Not `disabled`, with which a browser would drop the keyboard's focus.
	return (
		<Button
			aria-disabled={isResting}
			style={[style, isResting && styles.resting]}
			onPress={() => isResting || onPress()}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({ resting: { opacity: 0.6 } });
