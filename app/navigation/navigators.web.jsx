// The phones' navigators bring headers, animations and native screens that a browser shows none of,
// and they take a covered screen out of the layout, which loses its lists their place.
import {
	createNavigatorFactory,
	StackRouter,
	TabRouter,
	useNavigationBuilder,
} from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { layout } from "../components/ui/Layout";
import { View } from "../components/ui/primitives";

// Their state has to exist for Back to lead anywhere.
const NAVIGATORS = ["Tabs", "BoardsTab"];

const navigatorFor = (router) =>
	createNavigatorFactory(function Navigator({ tabBar, ...options }) {
		const { state, descriptors, navigation, render } = useNavigationBuilder(router, options);

		return render(
			<>
				<StackView state={state} descriptors={descriptors} />
				{tabBar?.({ state, navigation })}
			</>,
		);
	});

export const createStack = navigatorFor(StackRouter);
export const createTabs = navigatorFor(TabRouter);

export const StackView = ({ state, descriptors }) => (
	<View style={layout.grow}>
		{state.routes.map(({ key, name }, index) => (
			<Scene key={key} name={name} isOnTop={index === state.index}>
				{descriptors[key].render()}
			</Scene>
		))}
	</View>
);

/** A screen is not drawn until somebody goes to it. */
function Scene({ name, isOnTop, children }) {
	const [wasSeen, setWasSeen] = useState(isOnTop || NAVIGATORS.includes(name));
	if (isOnTop && !wasSeen) setWasSeen(true);

	// Coming back, the keyboard goes on from the button that led away. An input would open a phone's.
	const lastButton = useRef(null);
	const noteFocus = ({ target }) => (lastButton.current = target.closest("button"));
	useEffect(() => void (isOnTop && lastButton.current?.focus({ preventScroll: true })), [isOnTop]);
	return (
		wasSeen && (
			<View
				onFocus={noteFocus}
				aria-hidden={!isOnTop}
				style={[StyleSheet.absoluteFill, !isOnTop && styles.covered]}
			>
				{children}
			</View>
		)
	);
}

const styles = StyleSheet.create({
	// Unlike `visibility`, this restyles nothing inside.
	covered: { contentVisibility: "hidden", opacity: 0, zIndex: -1 },
});
