import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useZoom } from "../../hooks/files/useZoom";
import { IconButton } from "../ui/Button";
import { layout, Row } from "../ui/Layout";

const STEP = 1.6;
const DOUBLE_TAP_ZOOM = 3;
const WHEEL_DOUBLING = 300;
const ARROWS = { ArrowLeft: [80, 0], ArrowRight: [-80, 0], ArrowUp: [0, 80], ArrowDown: [0, -80] };

/** Zooms by pinch, double tap, wheel or its buttons, beside which `children` stand. */
export default function ZoomablePicture({ label, picture, children }) {
	const { t } = useTranslation();
	const { isWhole, placement, onLayout, zoomBy, moveBy, showWhole } = useZoom();

	const gestures = Gesture.Simultaneous(
		Gesture.Pinch()
			.runOnJS(true)
			.onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, focalX, focalY)),
		Gesture.Pan()
			.runOnJS(true)
			.averageTouches(true)
			.onChange(({ changeX, changeY }) => moveBy(changeX, changeY)),
		Gesture.Tap()
			.runOnJS(true)
			.numberOfTaps(2)
			.maxDistance(20)
			.onStart(({ x, y }) => (isWhole ? zoomBy(DOUBLE_TAP_ZOOM, x, y) : showWhole())),
	);

	function onWheel({ deltaY, clientX, clientY, currentTarget }) {
		const { left, top } = currentTarget.getBoundingClientRect();
		zoomBy(2 ** (-deltaY / WHEEL_DOUBLING), clientX - left, clientY - top);
	}

	return (
		<GestureHandlerRootView style={layout.grow}>
			<GestureDetector gesture={gestures}>
				<View
					accessible
					role="img"
					aria-label={label}
					tabIndex={0}
					style={styles.frame}
					onLayout={onLayout}
					onWheel={onWheel}
					onKeyDown={({ key }) => key in ARROWS && moveBy(...ARROWS[key])}
				>
					<Image
						testID="zoomed"
						resizeMode="contain"
						style={[styles.picture, placement]}
						{...picture}
					/>
				</View>
			</GestureDetector>

			<Row gap="xs" style={styles.buttons}>
				{children}
				<IconButton
					isRepeatable
					icon="remove-circle-outline"
					label={t("Zoom out")}
					onPress={() => zoomBy(1 / STEP)}
				/>
				<IconButton
					isRepeatable
					icon="add-circle-outline"
					label={t("Zoom in")}
					onPress={() => zoomBy(STEP)}
				/>
			</Row>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1, overflow: "hidden" },
	picture: { position: "absolute", pointerEvents: "none" },
	buttons: { justifyContent: "center" },
});
