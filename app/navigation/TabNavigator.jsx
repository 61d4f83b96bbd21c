import { BottomTabs } from "../components/shell/Tabs";
import { BOARDS_TAB, OTHER_TABS } from "./routes";
import { createStack, createTabs } from "./navigators";
import { NAVIGATOR_PROPS, screensOf } from "./screensOf";

const Tabs = createTabs();
const Stack = createStack();

function BoardsTab() {
	return <Stack.Navigator {...NAVIGATOR_PROPS}>{screensOf(Stack, BOARDS_TAB)}</Stack.Navigator>;
}

export default function TabNavigator() {
	return (
		<Tabs.Navigator
			backBehavior="fullHistory"
			{...NAVIGATOR_PROPS}
			tabBar={(props) => <BottomTabs {...props} />}
		>
			<Tabs.Screen name="BoardsTab" component={BoardsTab} />
			{screensOf(Tabs, OTHER_TABS)}
		</Tabs.Navigator>
	);
}
