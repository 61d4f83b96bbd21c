import { Modal } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { usePaperTheme } from "../../../hooks/theme/usePaperTheme";

// An iPhone would otherwise turn to portrait for it.
const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];

/** Lies over the whole app. Unlike Paper's portal, it holds the focus and closes on Escape. */
export default function Layer({ label, onClose, children }) {
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={ORIENTATIONS}
			aria-label={label}
			onRequestClose={onClose}
		>
			<ThemeProvider theme={usePaperTheme()}>{children}</ThemeProvider>
		</Modal>
	);
}
