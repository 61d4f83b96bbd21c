import { StatusBar } from "expo-status-bar";
import { useTheme } from "../../hooks/theme/useTheme";

export default function SystemBars() {
	return <StatusBar style={useTheme().dark ? "light" : "dark"} />;
}
