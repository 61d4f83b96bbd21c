import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

const NAVIGATORS = ["Tabs", "BoardsTab"];

// In a browser the navigators take a covered screen out of the layout. Its lists would then measure
// nothing, mount every row and lose their place, so it is kept laid out and only made invisible.
export const SCENE_PROPS = {
	detachInactiveScreens: false,
	screenOptions: { headerShown: false, presentation: "transparentModal" },
	screenLayout: ({ route, children }) => <Scene name={route.name}>{children}</Scene>,
};

/** A screen that lies under a link's target is not drawn until somebody goes back to it. */
function Scene({ name, children }) {
	const isFocused = useIsFocused();
	const [wasSeen, setWasSeen] = useState(isFocused || NAVIGATORS.includes(name));
	if (isFocused && !wasSeen) setWasSeen(true);
	return <View style={[styles.scene, !isFocused && styles.covered]}>{wasSeen && children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, covered: { visibility: "hidden" } });
