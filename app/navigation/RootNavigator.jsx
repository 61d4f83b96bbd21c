import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { memo, useEffect, useMemo, useRef, useState } from "react";
import Shell from "../components/shell/Shell";
import Loaded from "../components/ui/Loaded";
import { useEntry } from "../hooks/common/useEntry";
import { useTheme } from "../hooks/theme/useTheme";
import { useDepartures, useSelectedWorkshop, WorkshopContext } from "../hooks/workshop/useWorkshop";
import { environment } from "../services/device/environment";
import { account, ME } from "../stores/account";
import { useSession } from "../stores/useSession";
import { awaitedLink, awaitLink } from "./awaited";
import { createRootStack } from "./createRootStack";
import { fetchAhead } from "./fetchAhead";
import { linkingFor, noteScreens, PHASES, stateFor } from "./links";
import { NAVIGATOR_PROPS, screensOf } from "./screensOf";
import TabNavigator from "./TabNavigator";

const Stack = createRootStack();

const titleWith = (unread) => ({
	formatter(options) {
		const title = [options?.title, "Workshop Tracker"].filter(Boolean).join(" · ");
		return unread ? `(${unread}) ${title}` : title;
	},
});

export default function RootNavigator() {
	const userId = useSession((session) => session.userId);
	const me = useEntry(account, userId && ME);
	const workshop = useSelectedWorkshop();
	const phase = userId ? (workshop ? "inWorkshop" : "noWorkshop") : "signedOut";
	// Losing the workshop on screen closes all its screens and dialogs.
	const departures = useDepartures(workshop);
	const [hasOpened, setHasOpened] = useState(false);

	if (userId && !me.data) return <Loaded entry={me} />;
	return (
		<WorkshopContext value={workshop}>
			<PhaseNavigator
				key={`${phase} ${departures}`}
				phase={phase}
				unread={me.data?.unread_notices}
				followsAnother={hasOpened}
				onOpen={setHasOpened}
			/>
		</WorkshopContext>
	);
}

/** The first navigator opens where the link or address points. A later one starts afresh. */
const PhaseNavigator = memo(function PhaseNavigator({ phase, unread, followsAnother, onOpen }) {
	const { dark, colors } = useTheme();
	const [start] = useState(() =>
		followsAnother ? stateFor(phase, awaitedLink() ?? pickerIfNeeded()) : undefined,
	);
	// A phone would give the link that opened the app again, to whoever signs in next.
	const linking = useMemo(
		() => ({ ...linkingFor(phase), ...(start && { getInitialURL: () => null }) }),
		[phase, start],
	);
	const theme = useMemo(
		() => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
		[dark, colors],
	);

	useEffect(() => {
		// Only an invite is carried from one person's sign-out to the next one's sign-in.
		if (start)
			awaitLink(
				(phase === "signedOut" && start.routes.find(({ name }) => name === "Invite")) || null,
			);
		onOpen(true);
		fetchAhead();
		if (phase === "inWorkshop") environment.keepStorage();
	}, [phase, start, onOpen]);

	const container = useRef(null);
	const note = () => noteScreens(container.current.getRootState());

	const routes =
		phase === "inWorkshop" ? { ...PHASES[phase], Tabs: [null, TabNavigator] } : PHASES[phase];
	return (
		<NavigationContainer
			linking={linking}
			initialState={start}
			theme={theme}
			documentTitle={titleWith(unread)}
			ref={container}
			onReady={note}
			onStateChange={note}
		>
			<Stack.Navigator {...NAVIGATOR_PROPS} layout={(props) => <Shell {...props} />}>
				{screensOf(Stack, routes)}
			</Stack.Navigator>
		</NavigationContainer>
	);
});

const pickerIfNeeded = () => (account.get(ME)?.workshops.length > 1 ? { name: "Workshops" } : null);
