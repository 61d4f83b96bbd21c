import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "./components/shell/ErrorBoundary";
import SystemBars from "./components/shell/SystemBars";
import { PaperIcon } from "./components/ui/Icon";
import { ThemeContext, useAppTheme } from "./hooks/useTheme";
import RootNavigator from "./navigation/RootNavigator";
import { useSession } from "./stores/useSession";

const PAPER_SETTINGS = { icon: PaperIcon };

export default function App() {
	const theme = useAppTheme();
	const started = useSession((session) => session.started);
	return (
		<SafeAreaProvider style={{ backgroundColor: theme.colors.page }}>
			<PaperProvider theme={theme} settings={PAPER_SETTINGS}>
				<ThemeContext value={theme}>
					<SystemBars />
					<ErrorBoundary>{started && <RootNavigator />}</ErrorBoundary>
				</ThemeContext>
			</PaperProvider>
		</SafeAreaProvider>
	);
}
