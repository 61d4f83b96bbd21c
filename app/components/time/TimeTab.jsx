import { useState } from "react";
import { useTranslation } from "react-i18next";
import { stageName } from "../../../rules/stages.js";
import { toMillis } from "../../../rules/time.js";
import { useClock } from "../../hooks/common/useClock";
import { useQueued } from "../../hooks/thread/useQueued";
import { queueTime, useTimer } from "../../hooks/time/useTimeActions";
import { formatMinutes } from "../../locales/format";
import { Page } from "../shell/Screen";
import QueuedState from "../thread/QueuedState";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { Panel, Row, Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Loaded from "../ui/Loaded";
import Text from "../ui/Text";
import EntryRow from "./EntryRow";
import HoursSheet from "./HoursSheet";

export default function TimeTab({ card, entry }) {
	const { t } = useTranslation();
	const { board } = card;
	const timer = useTimer(card);
	const queued = [...timer.stops, ...useQueued("time", card.id)];
	const [isAdding, setIsAdding] = useState(false);
	const visited = board.stages.filter(({ id }) =>
		card.moves.some((move) => move.to_stage_id === id),
	);

	const buttons = (
		<Row wrap>
			{card.status === "open" && <TimerButton {...timer} />}
			<Button grow icon="add" label={t("Add hours")} onPress={() => setIsAdding(true)} />
		</Row>
	);
	return (
		<Page footer={!board.archived && buttons}>
			{queued.map((item) => (
				<ListRow
					isCard
					key={item.id}
					title={
						item.kind === "stop"
							? t("Stop timer")
							: `${formatMinutes(item.input.minutes)} · ${stageName(board, item.input.stage_id)}`
					}
				>
					<QueuedState item={item} />
				</ListRow>
			))}
			<Loaded entry={entry}>
				{({ items }) =>
					items.length === 0 ? (
						<EmptyState
							icon="stopwatch-outline"
							title={t("No time logged yet")}
							text={t("Start the timer, or add hours by hand.")}
						/>
					) : (
						<Stack gap="sm">
							<Totals board={board} entries={items} />
							{items.map((item) => (
								<EntryRow
									key={item.id}
									entry={item}
									about={stageName(board, item.stage_id)}
									isReadOnly={board.archived}
								/>
							))}
						</Stack>
					)
				}
			</Loaded>
			{isAdding && (
				<HoursSheet
					title={t("Add hours")}
					stages={visited}
					stageId={card.stage_id}
					onSave={(input) => queueTime(card, input)}
					onClose={() => setIsAdding(false)}
				/>
			)}
		</Page>
	);
}

const nextSecond = (now) => now + 1_000 - (now % 1_000);
const never = () => Infinity;

function TimerButton({ running, elsewhere, toggle, isBusy }) {
	const { t } = useTranslation();
	const seconds = useClock(
		(now) => running && Math.max(0, Math.floor((now - toMillis(running.started_at)) / 1_000)),
		running ? nextSecond : never,
	);
	const elapsed = `${formatMinutes(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, "0")}`;
	return (
		<Button
			grow
			kind="main"
			icon={running ? "stop" : "play"}
			label={running ? t("Stop timer") : t("Start timer")}
			detail={
				running
					? elapsed
					: elsewhere && t("Stops the one on #{{number}}", { number: elsewhere.card_number })
			}
			isBusy={isBusy}
			onPress={toggle}
		/>
	);
}

function Totals({ board, entries }) {
	const { t } = useTranslation();
	const sum = (some) => some.reduce((total, { minutes }) => total + minutes, 0);
	const lines = [...board.stages, ...board.deleted_stages]
		.map(({ id, name }) => ({
			id,
			name,
			minutes: sum(entries.filter((entry) => entry.stage_id === id)),
		}))
		.filter(({ minutes }) => minutes > 0);
	return (
		<Panel
			gap="xs"
			testID="time-totals"
			title={t("Total")}
			action={
				<Text bold size="lead">
					{formatMinutes(sum(entries))}
				</Text>
			}
		>
			{lines.map(({ id, name, minutes }) => (
				<Row key={id}>
					<Text grow>{name}</Text>
					<Text>{formatMinutes(minutes)}</Text>
				</Row>
			))}
		</Panel>
	);
}
