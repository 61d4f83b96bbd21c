import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useEntry } from "../../hooks/common/useEntry";
import { useQueued } from "../../hooks/thread/useQueued";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { ownTimeLogs } from "../../stores/time";
import Screen from "../shell/Screen";
import EntryRow, { QueuedEntryRow } from "../time/EntryRow";
import HoursSheet from "../time/HoursSheet";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import List from "../ui/List";
import Loaded from "../ui/Loaded";
import { OptionSheet } from "../ui/Select";

export default function MyHoursScreen() {
	const { t } = useTranslation();
	const entry = useEntry(ownTimeLogs, useWorkshop().id);
	const queued = useQueued(["time"]).map((item) => ({ id: item.id, queued: item }));
	const sent = (entry.data?.items ?? []).filter(({ id }) => !queued.some((item) => item.id === id));
	const items = [...queued.reverse(), ...sent];

	const empty = (
		<EmptyState
			icon="stopwatch-outline"
			title={t("No time logged yet")}
			text={t("Time that you log on an order is listed here, also after the order has moved on.")}
		/>
	);
	return (
		<Screen
			entry={entry}
			title={t("My hours")}
			actions={<AddHours orders={entry.data?.handedOn} />}
		>
			{items.length === 0 ? (
				<Loaded entry={entry}>{() => empty}</Loaded>
			) : (
				<List items={items} renderItem={renderEntry} onMore={entry.loadMore} />
			)}
		</Screen>
	);
}

function renderEntry({ queued, ...entry }) {
	if (queued) return <QueuedEntryRow item={queued} about={queued.label} />;

	const about = [orderName(entry), stageOf(entry)].filter(Boolean).join(" · ");
	return <EntryRow key={entry.id} entry={entry} about={about} stages={entry.stages} />;
}

const orderName = ({ card_number: number, title }) => `#${number} ${title ?? ""}`.trim();

const stageOf = ({ stages, stage_id: stageId }) => stages.find(({ id }) => id === stageId)?.name;

/** For `orders` that the user has handed on, whose own Time tab they may no longer reach. */
function AddHours({ orders = [] }) {
	const { t } = useTranslation();
	const [isPicking, setIsPicking] = useState(false);
	const [order, setOrder] = useState(null);

	return (
		<>
			{orders.length > 0 && (
				<Button kind="quiet" icon="add" label={t("Add hours")} onPress={() => setIsPicking(true)} />
			)}
			{isPicking && (
				<OptionSheet
					title={t("Orders that you handed on")}
					options={orders.map((each) => ({
						value: each.card_id,
						label: orderName(each),
						detail: stageOf(each),
					}))}
					onPick={(id) => setOrder(orders.find((each) => each.card_id === id))}
					onClose={() => setIsPicking(false)}
				/>
			)}
			{order ? (
				<HoursSheet
					card={{ id: order.card_id, number: order.card_number, stage_id: order.stage_id }}
					stages={order.stages}
					onClose={() => setOrder(null)}
				/>
			) : null}
		</>
	);
}
