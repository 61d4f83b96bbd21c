// What a card on a board and a row in a list both say of an order. These are drawn by the
// hundred, so they leave it to the card or row to follow a change of language.
import { stageName } from "../../../rules/stages.js";
import { CONCERNS } from "../../../rules/standing.js";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useConcernWords } from "../../hooks/board/useConcernWords";
import { holdWords } from "../../hooks/card/holdReasons";
import { useClock, useCountdown, useDaysUntil } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatDate, formatFieldValue, formatInstant } from "../../locales/format";
import { t } from "../../locales/i18n";
import ApprovalPill from "../customer/ApprovalPill";
import { describeCountdown, STATE_ICONS } from "../deadlines/DeadlinePill";
import Avatar from "../ui/Avatar";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";

/** The text's tone on a band of each state's colour. */
export const BAND_TONES = { soon: "onSoon", late: "onLate" };

/** The frame of a card or row, and the band in it, in each state. */
export const frameStyles = (colors) => ({
	frame: {
		overflow: "hidden",
		borderRadius: RADIUS.md,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	soon: { borderColor: colors.soonStrip, backgroundColor: colors.soonTint },
	late: { borderColor: colors.lateStrip, backgroundColor: colors.lateTint },
	open: { boxShadow: `0 0 0 3px ${colors.brand}` },
	soonBand: { backgroundColor: colors.soonStrip },
	lateBand: { backgroundColor: colors.lateStrip },
});

export const Title = ({ card, ...props }) => (
	<Text bold {...props}>
		<Text tone="muted">#{card.number}</Text> {card.title}
	</Text>
);

/** The customer, the fields that the board shows on its cards, and the job number. */
export function describeParticulars(card, board) {
	const values = board.fields
		.filter(({ id }) => card.shown_values?.[id] != null)
		.map((field) => {
			const value = formatFieldValue(field, card.shown_values[field.id]);
			// A bare number or date would not say what it is.
			return ["number", "date"].includes(field.type) ? `${field.label} ${value}` : value;
		});

	return [card.customer, ...values, card.reference].filter(Boolean).join(" · ");
}

function Sign({ icon, label, tone = "muted", iconTone = tone, bold }) {
	const styles = useStyles();

	return (
		<Row gap="xs" style={styles.sign}>
			<Icon name={icon} size={14} tone={iconTone} />
			<Text size="small" lines={1} tone={tone} bold={bold}>
				{label}
			</Text>
		</Row>
	);
}

/** A deadline that is near or past counts down, and any other gives its time. */
export function Deadline({ card, board, state }) {
	const { zone } = useWorkshop();

	if (card.status !== "open") {
		const date = card.closed_at ? formatDate(card.closed_at, zone) : "";
		return card.status === "done" ? (
			<Sign icon="checkmark-circle" iconTone="good" label={`${t("Done")} ${date}`} />
		) : (
			<Sign icon="close-circle-outline" label={`${t("Cancelled")} ${date}`} />
		);
	}
	if (board.archived) return <Sign icon="archive-outline" label={t("Archived")} />;
	if (state !== "normal") return <Countdown dueAt={card.due_at} />;

	if (!card.due_at) return <Sign icon={STATE_ICONS.normal} label={t("No deadline")} />;
	return <DueTime dueAt={card.due_at} />;
}

// Within the week, a day's name is enough.
function DueTime({ dueAt }) {
	const { zone } = useWorkshop();
	const isThisWeek = useDaysUntil(dueAt, zone) < 7;
	const form = isThisWeek ? t("ddd HH:mm") : t("D MMM HH:mm");

	return <Sign icon={STATE_ICONS.normal} label={formatInstant(dueAt, zone, form)} />;
}

function Countdown({ dueAt }) {
	const countdown = useCountdown(dueAt);
	const { state } = countdown;

	return (
		<Sign
			bold
			icon={STATE_ICONS[state]}
			tone={BAND_TONES[state]}
			label={describeCountdown(countdown)}
		/>
	);
}

/** What is out of the ordinary about an open order, as signs. Most orders have none. */
export function useNotes(card) {
	const { nameOf } = useWorkshop();
	const isAtRisk = useClock((now) => CONCERNS.risk(card, { now }));
	if (card.status !== "open") return [];

	const names = card.timing_ids?.map(nameOf).join(", ");

	return [
		card.rush && <Concern key="rush" name="rush" tone="brand" />,
		isAtRisk && <Concern key="risk" name="risk" />,
		card.hold && <Concern key="hold" name="hold" reason={holdWords(t, card.hold.reason)} />,
		card.rework && <Concern key="rework" name="rework" reason={card.rework.reason} />,
		card.approval && <ApprovalPill key="approval" approval={card.approval} />,
		names && (
			<Sign
				key="timer"
				icon="stopwatch"
				tone="text"
				iconTone="good"
				label={t("{{names}} working", { names })}
			/>
		),
	].filter(Boolean);
}

function Concern({ name, reason, tone = "text" }) {
	const { icon, label } = useConcernWords()[name];

	return <Sign bold icon={icon} tone={tone} label={reason ? `${label}: ${reason}` : label} />;
}

export function Contents({ card }) {
	const marks = [
		card.has_files && { icon: "attach", label: t("Has files") },
		card.has_comments && { icon: "chatbubble-outline", label: t("Has comments") },
	];

	return marks
		.filter(Boolean)
		.map(({ icon, label }) => <Icon key={icon} name={icon} label={label} size={14} />);
}

export function Holder({ card, tone = "muted" }) {
	const styles = useStyles();
	const name = useWorkshop().nameOf(card.holder_id);
	if (name) return <Avatar isAlone name={name} size="tiny" />;

	return (
		<View style={styles.vacant}>
			<Icon name="person-outline" label={t("Nobody holds it")} size={12} tone={tone} />
		</View>
	);
}

export const describePlace = (card, board, namesBoard) =>
	[namesBoard && board.name, stageName(board, card.stage_id)].filter(Boolean).join(" · ");

const useStyles = themedStyles(({ colors, scale }) => ({
	sign: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
	vacant: {
		alignItems: "center",
		justifyContent: "center",
		width: (SPACE.xxl - 2) * scale,
		height: (SPACE.xxl - 2) * scale,
		borderRadius: RADIUS.round,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.edge,
	},
}));
