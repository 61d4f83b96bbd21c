import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOpenCards } from "../../hooks/board/useOpenCards";
import { useWorkload } from "../../hooks/workload/useWorkload";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import OrderList from "../board/OrderList";
import Screen, { Page } from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { Panel } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import TabStrip from "../ui/TabStrip";
import LoadBar from "../workload/LoadBar";

export default function WorkloadScreen({ navigation }) {
	const { t } = useTranslation();
	const { me } = useWorkshop();
	const entry = useOpenCards();
	const myJobs = (
		<Button
			kind="quiet"
			label={t("My jobs")}
			onPress={() => navigation.navigate("Jobs", { holder: me.user_id })}
		/>
	);
	return (
		<Screen isHome entry={entry} title={t("Workload")} actions={myJobs}>
			<Loaded entry={entry}>{(data) => <Workload {...data} />}</Loaded>
		</Screen>
	);
}

function Workload({ boards, cards }) {
	const { t } = useTranslation();
	const [view, setView] = useState("stages");
	const { byStage, byHolder, agenda } = useWorkload(cards);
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
		{ value: "stages", label: t("Stages") },
		{ value: "people", label: t("People") },
		{ value: "due", label: t("Deadlines") },
	];
	return (
		<>
			<TabStrip tabs={tabs} value={view} onChange={setView} />
			{view === "stages" && <ByStage boards={boards} counts={byStage} />}
			{view === "people" && <ByPerson counts={byHolder} />}
			{view === "due" && <Agenda agenda={agenda} />}
		</>
	);
}

const largest = (counts) => Math.max(...[...counts.values()].map(({ all }) => all));

function ByStage({ boards, counts }) {
	const navigation = useNavigation();
	const { worksIn } = useWorkshop();
	return (
		<Page>
			{boards.map((board) => (
				<Panel key={board.id} title={board.name} gap="xs">
					{board.stages
						.filter(({ id }) => worksIn(id) || counts.has(id))
						.map(({ id, name }) => (
							<LoadBar
								key={id}
								label={name}
								counts={counts.get(id)}
								most={largest(counts)}
								onPress={() => navigation.navigate("Jobs", { stage: id })}
							/>
						))}
				</Panel>
			))}
		</Page>
	);
}

function ByPerson({ counts }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { members, isAdmin, nameOf } = useWorkshop();
	// A member sees only some cards, so an empty bar would tell them something untrue.
	const holders = [...members.map((member) => member.user_id), null]
		.filter((id) => counts.has(id) || (isAdmin && id))
		.sort((a, b) => (counts.get(b)?.all ?? 0) - (counts.get(a)?.all ?? 0));
	return (
		<Page>
			<Panel gap="xs">
				{holders.map((id) => (
					<LoadBar
						key={id}
						label={nameOf(id) ?? t("Nobody")}
						counts={counts.get(id)}
						most={largest(counts)}
						onPress={() => navigation.navigate("Jobs", { holder: id ?? "nobody" })}
					/>
				))}
			</Panel>
		</Page>
	);
}

function Agenda({ agenda }) {
	const { t } = useTranslation();
	const titles = { late: t("Late"), today: t("Due today"), tomorrow: t("Due tomorrow") };
	const items = Object.entries(agenda).flatMap(([id, cards]) =>
		cards.length ? [{ id, heading: `${titles[id]} (${cards.length})` }, ...cards] : [],
	);
	return (
		<OrderList
			items={items}
			empty={
				<EmptyState icon="checkmark-done" title={t("Nothing is late, or due today or tomorrow")} />
			}
		/>
	);
}
