import { useTranslation } from "react-i18next";
import { useOpenCards } from "../../hooks/board/useOpenCards";
import { useStanding } from "../../hooks/board/useStanding";
import { useAddressParam } from "../../hooks/common/useAddressParam";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import MissingBoards from "../board/MissingBoards";
import Screen from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { layout, Reading } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import TabStrip from "../ui/TabStrip";
import Agenda from "../workload/Agenda";
import ByPerson from "../workload/ByPerson";
import ByStage from "../workload/ByStage";
import WeekAhead from "../workload/WeekAhead";

export default function WorkloadScreen({ navigation }) {
	const { t } = useTranslation();
	const entry = useOpenCards();
	const missing = entry.data?.missing ?? [];
	const myJobs = (
		<Button kind="quiet" label={t("My jobs")} onPress={() => navigation.navigate("Jobs")} />
	);

	return (
		<Screen isHome isBroad entry={entry} title={t("Workload")} actions={myJobs}>
			{missing.length > 0 && (
				<Reading style={layout.inset}>
					<MissingBoards names={missing} />
				</Reading>
			)}
			<Loaded entry={entry}>{(data) => <Workload {...data} />}</Loaded>
		</Screen>
	);
}

function Workload({ boards, cards }) {
	const { t } = useTranslation();
	const { isAdmin } = useWorkshop();
	const [chosen, choose] = useAddressParam("tab");
	const at = useStanding(cards);

	if (cards.length === 0) {
		return (
			<EmptyState
				icon="stats-chart-outline"
				title={t("No open orders")}
				text={t("The load on each stage and person shows here once orders are on a board.")}
			/>
		);
	}

	const tabs = [
		{
			value: "stages",
			label: t("Stages"),
			view: <ByStage boards={boards} cards={cards} at={at} />,
		},
		isAdmin && {
			value: "week",
			label: t("Week ahead"),
			view: <WeekAhead boards={boards} at={at} />,
		},
		{ value: "people", label: t("People"), view: <ByPerson cards={cards} at={at} /> },
		{ value: "due", label: t("Deadlines"), view: <Agenda cards={cards} at={at} /> },
	].filter(Boolean);
	const tab = tabs.find(({ value }) => value === chosen) ?? tabs[0];

	return (
		<>
			<TabStrip tabs={tabs} value={tab.value} onChange={choose} />
			{tab.view}
		</>
	);
}
