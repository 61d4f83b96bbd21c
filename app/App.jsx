import Ionicons from "@expo/vector-icons/Ionicons";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "./components/shell/ErrorBoundary";
import SystemBars from "./components/shell/SystemBars";
import { IconFont } from "./components/ui/paper/MaterialIcon";
import { ThemeContext, useAppTheme } from "./hooks/theme/useTheme";
import RootNavigator from "./navigation/RootNavigator";
import { noteTouch } from "./stores/this-station";
import { useSession } from "./stores/useSession";

export default function App() {
	const theme = useAppTheme();
	const started = useSession((session) => session.started);
	return (
		<SafeAreaProvider style={{ backgroundColor: theme.colors.page }} onTouchStart={noteTouch}>
			<ThemeContext value={theme}>
				<SystemBars />
				<IconFont value={Ionicons}>
					<ErrorBoundary>{started && <RootNavigator />}</ErrorBoundary>
				</IconFont>
			</ThemeContext>
		</SafeAreaProvider>
	);
}
