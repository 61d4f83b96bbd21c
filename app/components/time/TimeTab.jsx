import { useState } from "react";
import { useTranslation } from "react-i18next";
import { stageName } from "../../../rules/stages.js";
import { useEntry } from "../../hooks/common/useEntry";
import { useQueued } from "../../hooks/thread/useQueued";
import { formatMinutes } from "../../locales/format";
import { timeLogs } from "../../stores/time";
import { Page } from "../shell/Screen";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import { Panel, Row, Stack } from "../ui/Layout";
import Loaded from "../ui/Loaded";
import Text from "../ui/Text";
import EntryRow, { QueuedEntryRow } from "./EntryRow";
import HoursSheet from "./HoursSheet";
import StartButton from "./StartButton";

export default function TimeTab({ card }) {
	const { t } = useTranslation();
	const { board } = card;
	const entry = useEntry(timeLogs, card.id);
	const queued = useQueued(["stop", "time"], card.id);
	const [isAdding, setIsAdding] = useState(false);

	const buttons = (
		<Row wrap>
			{card.status === "open" && <StartButton grow isTimerOnly kind="main" card={card} />}
			<Button grow icon="add" label={t("Add hours")} onPress={() => setIsAdding(true)} />
		</Row>
	);
	return (
		<Page footer={!board.archived && buttons}>
			{queued.map((item) => (
				<QueuedEntryRow key={item.id} item={item} about={stageName(board, item.input.stage_id)} />
			))}
			<Loaded entry={entry}>{({ items }) => <Entries board={board} entries={items} />}</Loaded>
			{isAdding && (
				<HoursSheet card={card} stages={board.stages} onClose={() => setIsAdding(false)} />
			)}
		</Page>
	);
}

function Entries({ board, entries }) {
	const { t } = useTranslation();
	if (entries.length === 0) {
		return (
			<EmptyState
				icon="stopwatch-outline"
				title={t("No time logged yet")}
				text={t("Start the timer, or add hours by hand.")}
			/>
		);
	}

	return (
		<Stack gap="sm">
			<Totals board={board} entries={entries} />
			{entries.map((entry) => (
				<EntryRow
					key={entry.id}
					entry={entry}
					about={stageName(board, entry.stage_id)}
					stages={board.stages}
					isReadOnly={board.archived}
				/>
			))}
		</Stack>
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
