import { useTheme } from "../../hooks/useTheme";
import Glyph from "./Glyph";

const IONICON_FOR = {
	"chevron-left": "chevron-back",
	"chevron-right": "chevron-forward",
	"menu-down": "caret-down",
	"menu-up": "caret-up",
};

/** Icons only ever stand beside words or in a named control, so screen readers skip them. */
export default function Icon({ name, size = 20, tone = "muted" }) {
	const { colors, scale } = useTheme();
	return <Glyph aria-hidden name={name} size={Math.round(size * scale)} color={colors[tone]} />;
}

export const PaperIcon = ({ name, size, color }) => (
	<Glyph aria-hidden name={IONICON_FOR[name] ?? name} size={size} color={color} />
);
