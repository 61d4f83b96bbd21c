export { createBottomTabNavigator as createTabs } from "@react-navigation/bottom-tabs";
export {
	createNativeStackNavigator as createStack,
	NativeStackView as StackView,
} from "@react-navigation/native-stack";
