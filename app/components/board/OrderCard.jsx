import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { activeDeadline } from "../../../rules/deadlines.js";
import { stageName } from "../../../rules/stages.js";
import { RADIUS, SPACE } from "../../constants/Theme";
import { useDeadlineState } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatDate, formatInstant } from "../../locales/format";
import { cards } from "../../stores/cards";
import DeadlinePill from "../deadlines/DeadlinePill";
import LaterStageLine from "../deadlines/LaterStageLine";
import Avatar from "../ui/Avatar";
import Icon from "../ui/Icon";
import { Row } from "../ui/Layout";
import Pill from "../ui/Pill";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export const USUAL_CARD_HEIGHT = 180;

/** An order in a column, or with `showsPlace` in a list that spans stages. */
export default memo(function OrderCard({ card, board, showsPlace }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const navigation = useNavigation();
	const { zone, nameOf } = useWorkshop();
	const dueAt = activeDeadline(card, board);
	const state = useDeadlineState(dueAt);
	const holder = nameOf(card.holder_id);

	function open() {
		// The reply travels while the screen is being built.
		if (!cards.get(card.id)) cards.load(card.id);
		navigation.navigate("Card", { id: card.id });
	}

	return (
		<Touchable
			testID={`${showsPlace ? "order" : "card"}-${card.number}`}
			style={[styles.card, styles[state]]}
			onPress={open}
		>
			<Text bold size="lead" lines={2}>
				<Text bold size="lead" tone="muted">
					#{card.number}{" "}
				</Text>
				{card.title}
			</Text>
			{card.customer ? <Detail icon="business-outline" text={card.customer} /> : null}
			{showsPlace && (
				<Detail icon="albums-outline" text={`${board.name} · ${stageName(board, card.stage_id)}`} />
			)}
			<Row wrap gap="xs">
				{dueAt ? <DeadlinePill dueAt={dueAt} /> : <StatusPill card={card} board={board} />}
				{dueAt || card.closed_at ? (
					<Text size="small" tone="muted">
						{dueAt ? formatInstant(dueAt, zone) : formatDate(card.closed_at, zone)}
					</Text>
				) : null}
			</Row>
			{card.later && !board.archived ? (
				<LaterStageLine stage={stageName(board, card.later.stage_id)} dueAt={card.later.due_at} />
			) : null}
			{card.status === "open" && (
				<Row>
					{holder ? <Avatar name={holder} /> : null}
					<Text size="small" lines={1} tone={holder ? "text" : "muted"}>
						{holder ?? t("Nobody holds it")}
					</Text>
				</Row>
			)}
		</Touchable>
	);
});

const Detail = ({ icon, text }) => (
	<Row>
		<Icon name={icon} size={15} />
		<Text tone="muted" lines={1}>
			{text}
		</Text>
	</Row>
);

/** For a card with no deadline in force. */
export function StatusPill({ card, board }) {
	const { t } = useTranslation();
	if (card.status === "done") return <Pill look="good" icon="checkmark-circle" label={t("Done")} />;
	if (card.status === "cancelled")
		return <Pill icon="close-circle-outline" label={t("Cancelled")} />;
	return <Pill label={board.archived ? t("Archived") : t("No deadline")} />;
}

const useStyles = themedStyles(({ colors }) => ({
	card: {
		gap: SPACE.xs + 2,
		padding: SPACE.md,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderTopWidth: 5,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	soon: { borderColor: colors.soonStrip, backgroundColor: colors.soonTint },
	late: { borderColor: colors.lateStrip, backgroundColor: colors.lateTint },
}));
