import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { BottomTabs } from "../components/shell/Tabs";
import { BOARDS_TAB, OTHER_TABS } from "./routes";
import { screensOf, SCREEN_OPTIONS } from "./screensOf";

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function BoardsTab() {
	return (
		<Stack.Navigator screenOptions={SCREEN_OPTIONS}>{screensOf(Stack, BOARDS_TAB)}</Stack.Navigator>
	);
}

export default function TabNavigator() {
	return (
		<Tabs.Navigator
			backBehavior="fullHistory"
			screenOptions={SCREEN_OPTIONS}
			tabBar={(props) => <BottomTabs {...props} />}
		>
			<Tabs.Screen name="BoardsTab" component={BoardsTab} />
			{screensOf(Tabs, OTHER_TABS)}
		</Tabs.Navigator>
	);
}
