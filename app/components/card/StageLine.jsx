import { useState } from "react";
import { useTranslation } from "react-i18next";
import { stageOutcome } from "../../../rules/deadlines.js";
import { SPACE } from "../../constants/Theme";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import LaterStageLine from "../deadlines/LaterStageLine";
import PostponeSheet from "../deadlines/PostponeSheet";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import { Panel, Row, Stack } from "../ui/Layout";
import Pill from "../ui/Pill";
import { View } from "../ui/primitives";
import Text from "../ui/Text";

const MARKS = {
	passed: { name: "checkmark-circle", tone: "brand" },
	skipped: { name: "remove-circle-outline", tone: "muted" },
	current: { name: "radio-button-on", tone: "brand" },
	ahead: { name: "ellipse-outline", tone: "muted" },
};

/** The stages as a line of progress, each with its deadline and whether that was met. */
export default function StageLine({ card, isLive }) {
	const { t } = useTranslation();
	const [isPostponing, setIsPostponing] = useState(false);
	const { stages } = card.board;
	const reached =
		card.status === "done" ? stages.length : stages.findIndex(({ id }) => id === card.stage_id);
	const dueAtOf = (stage) => card.schedule.find((step) => step.stage_id === stage.id)?.due_at;
	const canPostpone = isLive && stages.slice(reached).some(dueAtOf);

	return (
		<Panel
			title={t("Stages")}
			action={canPostpone && <Button label={t("Postpone")} onPress={() => setIsPostponing(true)} />}
		>
			<Stack gap="none">
				{stages.map((stage, index) => {
					const behind = card.moves.some((move) => move.to_stage_id === stage.id)
						? "passed"
						: "skipped";
					const place = index === reached ? "current" : index < reached ? behind : "ahead";
					return (
						<Step
							key={stage.id}
							card={card}
							stage={stage}
							dueAt={dueAtOf(stage)}
							place={place}
							isLive={isLive}
							isLast={index === stages.length - 1}
						/>
					);
				})}
			</Stack>
			{isPostponing && <PostponeSheet card={card} onClose={() => setIsPostponing(false)} />}
		</Panel>
	);
}

function Step({ card, stage, dueAt, place, isLive, isLast }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { zone, nameOf } = useWorkshop();
	const outcome = place === "passed" && stageOutcome(stage.id, dueAt, card.moves);
	const isAhead = isLive && place === "ahead";
	const detail = [
		dueAt && formatInstant(dueAt, zone),
		isAhead && nameOf(card.holders_on_entry[stage.id]),
	]
		.filter(Boolean)
		.join(" · ");
	return (
		<Row
			gap="md"
			testID={`step-${stage.name}`}
			aria-current={place === "current" ? "step" : undefined}
			style={styles.step}
		>
			<View style={styles.rail}>
				<Icon size={22} {...MARKS[place]} />
				{!isLast && <View style={[styles.line, place === "passed" && styles.linePassed]} />}
			</View>
			<Stack grow gap="none" style={!isLast && styles.words}>
				<Row>
					<Text grow bold={place === "current"}>
						{stage.name}
					</Text>
					{outcome === "met" && <Pill look="good" icon="checkmark" label={t("Met")} />}
					{outcome === "missed" && <Pill icon="close" label={t("Missed")} />}
				</Row>
				{detail ? (
					<Text size="small" tone="muted">
						{detail}
					</Text>
				) : null}
				{isAhead && dueAt ? <LaterStageLine stage={stage.name} dueAt={dueAt} /> : null}
			</Stack>
		</Row>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	step: { alignItems: "stretch" },
	rail: { alignItems: "center" },
	line: { flex: 1, width: 2, backgroundColor: colors.line },
	linePassed: { backgroundColor: colors.brand },
	words: { paddingBottom: SPACE.md },
}));
