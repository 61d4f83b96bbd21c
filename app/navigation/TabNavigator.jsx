import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { BottomTabs } from "../components/shell/Tabs";
import { BOARDS_TAB, OTHER_TABS } from "./routes";
import { SCENE_PROPS } from "./Scene";
import { screensOf } from "./screensOf";

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function BoardsTab() {
	return <Stack.Navigator {...SCENE_PROPS}>{screensOf(Stack, BOARDS_TAB)}</Stack.Navigator>;
}

export default function TabNavigator() {
	return (
		<Tabs.Navigator
			backBehavior="fullHistory"
			{...SCENE_PROPS}
			tabBar={(props) => <BottomTabs {...props} />}
		>
			<Tabs.Screen name="BoardsTab" component={BoardsTab} />
			{screensOf(Tabs, OTHER_TABS)}
		</Tabs.Navigator>
	);
}
