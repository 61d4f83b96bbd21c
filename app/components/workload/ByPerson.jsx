import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useShowOrder } from "../../hooks/board/useShowOrder";
import { useLoadBy } from "../../hooks/workload/useWorkload";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { Page } from "../shell/Screen";
import { Grid, Panel } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import LoadBar, { largestLoad } from "./LoadBar";

/** What each person holds, and what their timer is running on. The busiest come first. */
export default function ByPerson({ cards, at }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { members, isAdmin, nameOf, person } = useWorkshop();
	const counts = useLoadBy("holder_id", cards, at);
	const timedBy = (id) => cards.find((card) => card.timing_ids?.includes(id));

	const isWorker = (id) => person(id)?.role === "member";

	// A member sees only some cards, so an empty bar would tell them something untrue.
	const people = [...members.map((member) => member.user_id), null]
		.filter((id) => counts.has(id) || timedBy(id) || (isAdmin && isWorker(id)))
		.sort((a, b) => (counts.get(b)?.all ?? 0) - (counts.get(a)?.all ?? 0));

	return (
		<Page>
			<Grid minWidth={340}>
				{people.map((id) => (
					<Panel key={id ?? "nobody"} grow gap="xs" testID={`person-${nameOf(id) ?? "nobody"}`}>
						<LoadBar
							label={nameOf(id) ?? t("Nobody")}
							counts={counts.get(id)}
							most={largestLoad(counts)}
							onPress={() => navigation.navigate("Jobs", id ? { holder: id } : { show: "unheld" })}
						/>
						{id ? <RightNow card={timedBy(id)} holdsAny={counts.has(id)} /> : null}
					</Panel>
				))}
			</Grid>
		</Page>
	);
}

function RightNow({ card, holdsAny }) {
	const { t } = useTranslation();
	const { isAdmin } = useWorkshop();
	const showOrder = useShowOrder();

	if (card) {
		return (
			<ListRow
				isQuiet
				icon="stopwatch"
				iconTone="good"
				title={t("Working on #{{number}} {{title}}", { number: card.number, title: card.title })}
				onPress={() => showOrder(card)}
			/>
		);
	}
	if (!isAdmin) return null;

	return holdsAny ? (
		<ListRow isQuiet icon="stopwatch-outline" title={t("No timer running")} />
	) : (
		<ListRow icon="cafe-outline" iconTone="brand" title={t("Has nothing to work on")} />
	);
}
