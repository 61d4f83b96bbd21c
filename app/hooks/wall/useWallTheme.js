import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { buildTheme } from "../../constants/Theme";

// On a 55-inch television these are 2 cm high and more, which reads at 5 m.
const TYPE_AT_1080 = { small: 30, body: 38, lead: 42, heading: 46, title: 54, display: 76 };

/** The dark theme, sized by the screen and not for a finger. `scale` is a pixel at 1920 × 1080. */
export function useWallTheme() {
	const { width, height } = useWindowDimensions();

	return useMemo(() => {
		const scale = Math.min(width / 1920, height / 1080);
		const sizes = Object.entries(TYPE_AT_1080).map(([name, size]) => [name, size * scale]);

		return {
			...buildTheme({ mode: "dark", textSize: "normal" }),
			type: Object.fromEntries(sizes),
			scale,
			room: { width: width / scale, height: height / scale },
		};
	}, [width, height]);
}
