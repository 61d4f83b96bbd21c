// What a card on a board and a row in a list both say of an order.
import { useTranslation } from "react-i18next";
import { stageName } from "../../../rules/stages.js";
import { DAY, toMillis } from "../../../rules/time.js";
import { RADIUS, SPACE } from "../../constants/Theme";
import { holdWords } from "../../hooks/card/holdReasons";
import { useClock, useCountdown } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatDate, formatFieldValue, formatInstant } from "../../locales/format";
import { describeCountdown, STATE_ICONS } from "../deadlines/DeadlinePill";
import Avatar from "../ui/Avatar";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";

/** The text's tone on a band of each state's colour. */
export const BAND_TONES = { soon: "onSoon", late: "onLate" };

export const Title = ({ card, ...props }) => (
	<Text bold {...props}>
		<Text tone="muted">#{card.number} </Text>
		{card.title}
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

export function Sign({ icon, label, tone = "muted", bold }) {
	const styles = useStyles();

	return (
		<Row gap="xs" style={styles.sign}>
			<Icon name={icon} size={14} tone={tone} />
			<Text size="small" lines={1} tone={tone} bold={bold}>
				{label}
			</Text>
		</Row>
	);
}

/** A deadline that is near or past counts down, and any other gives its time. */
export function Deadline({ card, board, state }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();

	if (card.status !== "open") {
		const date = card.closed_at ? formatDate(card.closed_at, zone) : "";
		return card.status === "done" ? (
			<Sign icon="checkmark-circle" tone="good" label={`${t("Done")} ${date}`} />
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
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const isThisWeek = useClock((now) => toMillis(dueAt) - now < 6 * DAY);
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

export const hasNotes = (card) =>
	card.status === "open" &&
	Boolean(card.rush || card.hold || card.rework || card.timing_ids?.length);

/** What is out of the ordinary about an open order. */
export function Notes({ card }) {
	const { t } = useTranslation();
	const { nameOf } = useWorkshop();
	if (!hasNotes(card)) return null;

	const names = card.timing_ids?.map(nameOf).join(", ");
	const rework = [t("Rework"), card.rework?.reason].filter(Boolean).join(": ");

	return (
		<>
			{card.rush ? <Sign bold icon="flash" tone="brand" label={t("Rush")} /> : null}
			{card.hold ? (
				<Sign
					bold
					icon="hand-left"
					tone="text"
					label={t("On hold: {{reason}}", { reason: holdWords(t, card.hold.reason) })}
				/>
			) : null}
			{card.rework ? <Sign bold icon="arrow-undo" tone="text" label={rework} /> : null}
			{names ? (
				<Sign icon="stopwatch" tone="good" label={t("{{names}} working", { names })} />
			) : null}
		</>
	);
}

export function Contents({ card }) {
	const { t } = useTranslation();
	const marks = [
		card.has_files && { icon: "attach", label: t("Has files") },
		card.has_comments && { icon: "chatbubble-outline", label: t("Has comments") },
	];

	return marks.filter(Boolean).map(({ icon, label }) => (
		<View key={icon} role="img" aria-label={label}>
			<Icon name={icon} size={14} />
		</View>
	));
}

export function Holder({ card, tone = "muted" }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const name = useWorkshop().nameOf(card.holder_id);

	return (
		<View role="img" aria-label={name ?? t("Nobody holds it")} style={!name && styles.vacant}>
			{name ? (
				<Avatar name={name} size="tiny" />
			) : (
				<Icon name="person-outline" size={12} tone={tone} />
			)}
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
