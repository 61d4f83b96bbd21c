import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "../../hooks/theme/useTheme";

/** Icons only ever stand beside words or in a named control, so screen readers skip them. */
export default function Icon({ name, size = 20, tone = "muted" }) {
	const { colors, scale } = useTheme();
	return <Ionicons aria-hidden name={name} size={Math.round(size * scale)} color={colors[tone]} />;
}
