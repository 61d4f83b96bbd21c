import { StatusBar } from "expo-status-bar";
import { useTheme } from "../../hooks/useTheme";

export default function SystemBars() {
	return <StatusBar style={useTheme().dark ? "light" : "dark"} />;
}
