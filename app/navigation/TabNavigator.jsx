import { BottomTabs } from "../components/shell/Tabs";
import { BOARDS_TAB, OTHER_TABS } from "./routes";
import { createStack, createTabs } from "./navigators";
import { SCREEN_OPTIONS, screensOf } from "./screensOf";

const Tabs = createTabs();
const Stack = createStack();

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
