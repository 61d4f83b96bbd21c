import { useTranslation } from "react-i18next";
import { formatElapsed, formatHours } from "../../hooks/report/formatHours";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { Panel, Stack } from "../ui/Layout";
import Text from "../ui/Text";
import Bars from "./Bars";

/** On each board the slowest stage stands out, by its colour and by a word. */
export function TimeInStages({ report, onOpen }) {
	const { t } = useTranslation();
	const visited = report.stages.filter(({ orders }) => orders > 0);
	const scale = Math.max(report.median_held_hours, ...visited.map((stage) => stage.median_hours));

	function barOf(stage, stages) {
		const isSlowest = stages.every(
			(other) => other === stage || other.median_hours < stage.median_hours,
		);

		return {
			key: stage.stage_id,
			label:
				isSlowest && stages.length > 1
					? t("{{stage}} (slowest)", { stage: stage.name })
					: stage.name,
			value: stage.median_hours,
			words: formatElapsed(stage.median_hours),
			isMuted: !isSlowest,
			onPress: () => onOpen("stage", { of: stage.stage_id }),
		};
	}

	const onHold = {
		key: "hold",
		label: t("On hold, {{held}} of {{finished}} orders", report),
		value: report.median_held_hours,
		words: formatElapsed(report.median_held_hours),
		isMuted: true,
		onPress: () => onOpen("held"),
	};

	return (
		<Panel title={t("Time in each stage")}>
			<Text size="small" tone="muted">
				{t(
					"Half of the orders finished on these days took longer than this, with nights and holds. Workload shows those still waiting.",
				)}
			</Text>
			<ByBoard stages={visited} barOf={barOf} scale={scale} />
			{report.held > 0 && <Bars bars={[onHold]} scale={scale} />}
		</Panel>
	);
}

export function Rework({ report, onOpen }) {
	const { t } = useTranslation();
	const redone = report.stages.filter(({ reworked }) => reworked > 0);

	const barOf = ({ stage_id: id, name, reworked }) => ({
		key: id,
		label: name,
		value: reworked,
		words: reworked,
		onPress: () => onOpen("reworked", { of: id }),
	});

	return (
		<Panel title={t("Orders sent back, by the stage they went to")}>
			{redone.length === 0 && <Text tone="muted">{t("No order was sent back.")}</Text>}
			<ByBoard
				stages={redone}
				barOf={barOf}
				scale={Math.max(...redone.map((stage) => stage.reworked))}
			/>
		</Panel>
	);
}

function ByBoard({ stages, barOf, scale }) {
	const boardIds = [...new Set(stages.map((stage) => stage.board_id))];

	return boardIds.map((id) => {
		const own = stages.filter((stage) => stage.board_id === id);

		return (
			<Stack key={id} gap="none">
				<Text bold size="small" tone="muted">
					{own[0].board}
				</Text>
				<Bars bars={own.map((stage) => barOf(stage, own))} scale={scale} />
			</Stack>
		);
	});
}

export function HoursByPerson({ report, onOpen }) {
	const { t } = useTranslation();
	const { nameOf } = useWorkshop();

	const bars = report.people.map(({ user_id: id, hours }) => ({
		key: id,
		label: nameOf(id),
		value: hours,
		words: formatHours(hours),
		onPress: () => onOpen("person", { of: id }),
	}));

	return (
		<Panel title={t("Hours by person")}>
			{bars.length ? <Bars bars={bars} /> : <Text tone="muted">{t("No hours were logged.")}</Text>}
		</Panel>
	);
}
