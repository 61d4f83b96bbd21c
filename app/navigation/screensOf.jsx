import ScreenFrame from "./ScreenFrame";

// Each screen draws its own header.
export const NAVIGATOR_PROPS = {
	screenOptions: { headerShown: false },
	screenLayout: ({ route, children }) => <ScreenFrame route={route}>{children}</ScreenFrame>,
};

// Another card or board is another screen, and not the same one with other content.
const idOf = ({ params }) => params?.id ?? params?.token;

export const screensOf = ({ Screen }, routes) =>
	Object.entries(routes).map(([name, [, component]]) => (
		<Screen key={name} name={name} component={component} getId={idOf} />
	));
