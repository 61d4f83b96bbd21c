import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

/** Whether the component's screen is on top. Bars and dialogs outside any screen always are. */
export function useIsInView() {
	const navigation = use(NavigationContext);
	const subscribe = useCallback(
		(notify) => {
			const stops = ["focus", "blur"].map((name) => navigation?.addListener(name, notify));
			return () => stops.forEach((stop) => stop?.());
		},
		[navigation],
	);
	return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
