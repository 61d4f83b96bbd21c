import { useTranslation } from "react-i18next";
import { stageRecords } from "../../../rules/history.js";
import { routeOf } from "../../../rules/stages.js";
import { SPACE } from "../../constants/Theme";
import { useDeadlineState } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import LaterStageLine from "../deadlines/LaterStageLine";
import Icon from "../ui/Icon";
import { Row, Stack } from "../ui/Layout";
import Pill from "../ui/Pill";
import { View } from "../ui/primitives";
import Text from "../ui/Text";

const MARKS = {
	done: { name: "checkmark-circle", tone: "brand" },
	passedBy: { name: "remove-circle-outline", tone: "muted" },
	notKnownYet: { name: "ellipse", tone: "muted" },
	current: { name: "radio-button-on", tone: "brand" },
	ahead: { name: "ellipse-outline", tone: "muted" },
};

/** The order's route as a line of progress, each stage with its deadline and whether that was met. */
export default function StageLine({ card, history, isLive }) {
	const { stages } = card.board;
	const records = stageRecords(history ?? [], stages);

	// Work that was done in a skipped stage after all stays in view.
	const route = routeOf(stages, card);
	const shown = stages.filter((stage) => route.includes(stage) || records[stage.id].isDone);
	const reached =
		card.status === "done" ? shown.length : shown.findIndex(({ id }) => id === card.stage_id);

	function placeOf(stage, index) {
		if (index === reached) return "current";
		if (records[stage.id].isDone) return "done";
		if (index > reached) return "ahead";
		return history ? "passedBy" : "notKnownYet";
	}

	return (
		<Stack gap="none">
			{shown.map((stage, index) => (
				<Step
					key={stage.id}
					card={card}
					stage={stage}
					place={placeOf(stage, index)}
					outcome={records[stage.id].outcome}
					isLive={isLive}
					isLast={index === shown.length - 1}
				/>
			))}
		</Stack>
	);
}

function Step({ card, stage, place, outcome, isLive, isLast }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { zone, nameOf } = useWorkshop();

	const dueAt = card.schedule.find((step) => step.stage_id === stage.id)?.due_at;
	const hasPassed = useDeadlineState(dueAt) === "late";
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
				<View {...(place === "done" && { role: "img", "aria-label": t("Done") })}>
					<Icon size={22} {...MARKS[place]} />
				</View>
				{!isLast && <View style={[styles.line, place === "done" && styles.lineDone]} />}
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
				{isAhead && hasPassed ? <LaterStageLine stage={stage.name} dueAt={dueAt} /> : null}
			</Stack>
		</Row>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	step: { alignItems: "stretch" },
	rail: { alignItems: "center" },
	line: { flex: 1, width: 2, backgroundColor: colors.line },
	lineDone: { backgroundColor: colors.brand },
	words: { paddingBottom: SPACE.md },
}));
