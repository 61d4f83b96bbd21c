import { StyleSheet } from "react-native";
import { ProgressBar } from "react-native-paper";
import { RADIUS } from "../../constants/Theme";
import { usePaperTheme } from "../../hooks/theme/usePaperTheme";
import { View } from "./primitives";

export default function Meter({ label, share }) {
	return (
		<View style={styles.bar}>
			<ProgressBar
				theme={usePaperTheme()}
				aria-label={label}
				animatedValue={Math.min(1, share || 0)}
				style={styles.bar}
			/>
		</View>
	);
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.sm } });
