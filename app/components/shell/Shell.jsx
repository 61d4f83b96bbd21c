import { useHandScanner } from "../../hooks/labels/useHandScanner";
import { usePushes } from "../../hooks/notices/usePushes";
import { useIsWide } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import LimitPrompt from "../plan/LimitPrompt";
import { layout } from "../ui/Layout";
import { View } from "../ui/primitives";
import Question from "./Question";
import { TopBar } from "./Tabs";
import Toaster from "./Toaster";

/** What surrounds every screen. */
export default function Shell({ state, navigation, children }) {
	const workshop = useWorkshop();
	const isWide = useIsWide();
	usePushes(navigation, Boolean(workshop));
	useHandScanner((token) => navigation.navigate("Code", { token }), Boolean(workshop));

	return (
		<View style={layout.grow}>
			{workshop && isWide ? <TopBar navigation={navigation} state={state} /> : null}
			<View role="main" style={layout.grow}>
				{children}
			</View>
			<Toaster />
			<Question screenKey={state.routes.at(-1).key} />
			{workshop ? <LimitPrompt navigation={navigation} /> : null}
		</View>
	);
}
