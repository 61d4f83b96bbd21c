import { CameraView } from "expo-camera";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/Theme";
import { useCamera } from "../../hooks/labels/useCamera";
import EmptyState from "../ui/EmptyState";
import { View } from "../ui/primitives";

/** The camera's picture, or what to do to get one. */
export default function Viewfinder({ cameraRef, ...props }) {
	const { t } = useTranslation();
	const { state, request, openSettings } = useCamera();
	const [hasFailed, setHasFailed] = useState(false);
	const explain = (title, text, action) => (
		<EmptyState icon="camera-outline" title={title} text={text} action={action} />
	);

	if (state === "unasked")
		return explain(t("Use the camera"), t("It scans labels and takes photos for orders."), {
			label: t("Allow the camera"),
			onPress: request,
		});
	if (state === "denied") {
		return openSettings
			? explain(t("The camera is blocked"), t("Allow it for this app in the system's settings."), {
					label: t("Open settings"),
					onPress: openSettings,
				})
			: explain(
					t("The camera is blocked"),
					t("Press the icon beside the page's address, allow the camera, and reload the page."),
				);
	}
	if (hasFailed)
		return explain(t("The camera did not start"), t("Another app may be using it."), {
			label: t("Try again"),
			onPress: () => setHasFailed(false),
		});
	return (
		<View style={styles.frame}>
			{state === "granted" && (
				<CameraView
					ref={cameraRef}
					facing="back"
					style={StyleSheet.absoluteFill}
					onMountError={() => setHasFailed(true)}
					{...props}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		width: "100%",
		maxWidth: 420,
		aspectRatio: 1,
		alignSelf: "center",
		overflow: "hidden",
		borderRadius: RADIUS.xl,
	},
});
