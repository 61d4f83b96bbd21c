import { useTheme } from "../../hooks/theme/useTheme";
import Glyph from "./Glyph";

/** Icons only ever stand beside words or in a named control, so screen readers skip them. */
export default function Icon({ name, size = 20, tone = "muted" }) {
	const { colors, scale } = useTheme();
	return <Glyph aria-hidden name={name} size={Math.round(size * scale)} color={colors[tone]} />;
}
