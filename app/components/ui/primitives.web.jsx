// react-native-web's own components run a dozen hooks each, for gestures and measuring that a card
// never uses. These keep its styles and leave the rest out.
import { View as MeasuredView, StyleSheet } from "react-native";
import "./primitives.css";

/** The `className` and `style` of an element of a `kind` in primitives.css. */
export function styled(kind, style) {
	const [className, inline] = StyleSheet([style]);
	return { className: `${kind} ${className}`, style: inline };
}

export function View(props) {
	if (props.onLayout) return <MeasuredView {...props} />;
	const { style, testID, accessible: _accessible, collapsable: _collapsable, ...rest } = props;
	return <div data-testid={testID} {...styled("view", style)} {...rest} />;
}

// The page itself shrinks for a phone's keyboard.
export const KeyboardAvoidingView = ({ style, children }) => <View style={style}>{children}</View>;

export function Text({ numberOfLines, style, testID, selectable: _selectable, ...rest }) {
	const kind = !numberOfLines ? "text" : numberOfLines === 1 ? "text one-line" : "text few-lines";
	const clamp = numberOfLines > 1 && { WebkitLineClamp: numberOfLines };
	return <span dir="auto" data-testid={testID} {...styled(kind, [style, clamp])} {...rest} />;
}
