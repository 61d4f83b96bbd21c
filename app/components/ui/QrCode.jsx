import { StyleSheet } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { QR_COLORS, RADIUS, SPACE } from "../../constants/Theme";
import { View } from "./primitives";

export default function QrCode({ value, label }) {
	return (
		<View accessible role="img" aria-label={label} style={styles.paper}>
			<QRCode value={value} size={208} color={QR_COLORS.ink} backgroundColor={QR_COLORS.paper} />
		</View>
	);
}

const styles = StyleSheet.create({
	paper: {
		alignSelf: "center",
		padding: SPACE.xxl,
		borderRadius: RADIUS.lg,
		backgroundColor: QR_COLORS.paper,
	},
});
