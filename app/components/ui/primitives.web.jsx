// react-native-web's own components run a dozen hooks each, for gestures and measuring that a card
// never uses. These keep its styles and leave the rest out.
import { View as MeasuredView, StyleSheet } from "react-native";
import "./primitives.css";

// A path of style objects leads to what they add up to. A page has hundreds of elements of a kind.
const newBranch = () => ({ next: new WeakMap() });
const resolved = newBranch();

function follow(branch, style) {
	if (!style) return branch;
	if (Array.isArray(style)) return style.reduce(follow, branch);
	if (!branch.next.has(style)) branch.next.set(style, newBranch());
	return branch.next.get(style);
}

/** The `className` and `style` of an element of a `kind` in primitives.css. */
export function styled(kind, style) {
	const [className, inline] = (follow(resolved, style).props ??= StyleSheet([style]));
	return { className: `${kind} ${className}`, style: inline };
}

export function View(props) {
	if (props.onLayout) return <MeasuredView {...props} />;
	const { style, testID, accessible: _accessible, collapsable: _collapsable, ...rest } = props;
	return <div data-testid={testID} {...styled("view", style)} {...rest} />;
}

// The page itself shrinks for a phone's keyboard.
export const KeyboardAvoidingView = ({ style, children }) => <View style={style}>{children}</View>;

const clamps = [];

export function Text(props) {
	const {
		numberOfLines: lines,
		style,
		testID,
		selectable: _selectable,
		allowFontScaling: _scaling,
		...rest
	} = props;
	const kind = !lines ? "text" : lines === 1 ? "text one-line" : "text few-lines";
	const clamp = lines > 1 && (clamps[lines] ??= { WebkitLineClamp: lines });
	return <span dir="auto" data-testid={testID} {...styled(kind, [style, clamp])} {...rest} />;
}
