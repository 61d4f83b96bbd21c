import { memo } from "react";
import { activeDeadline } from "../../../rules/deadlines.js";
import { stageName } from "../../../rules/stages.js";
import { SPACE } from "../../constants/Theme";
import { useShowOrder } from "../../hooks/board/useShowOrder";
import { useDeadlineState } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { t } from "../../locales/i18n";
import { useLanguage } from "../../stores/usePreferences";
import LaterStageLine from "../deadlines/LaterStageLine";
import PromiseWords from "../deadlines/PromiseWords";
import { Row } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import {
	Contents,
	Deadline,
	describeParticulars,
	frameStyles,
	Holder,
	Title,
	useNotes,
} from "./CardParts";

export const USUAL_ROW_HEIGHT = 42;

/** An order on one line, for a list at a desk. Beside an open order it `isBrief`. */
export default memo(function OrderRow({ card, board, place, remark, isOpen, isBrief }) {
	useLanguage();
	const styles = useStyles();
	const showOrder = useShowOrder();
	const { nameOf } = useWorkshop();
	const state = useDeadlineState(activeDeadline(card, board));
	const notes = useNotes(card);
	const isLive = card.status === "open" && !board.archived;

	return (
		<Touchable
			testID={`order-${card.number}`}
			aria-current={isOpen || undefined}
			style={[styles.frame, styles.row, styles[state], isOpen && styles.open]}
			onPress={() => showOrder(card)}
		>
			<Row style={[styles.deadline, styles[`${state}Band`]]}>
				<Deadline card={card} board={board} state={state} />
			</Row>

			<Row grow>
				<Title card={card} lines={1} />
				<Text grow size="small" tone="muted" lines={1}>
					{remark ?? describeParticulars(card, board)}
				</Text>
				<Contents card={card} />
			</Row>

			{!isBrief && (
				<>
					<Row style={styles.notes}>{notes}</Row>
					{isLive && card.later ? (
						<LaterStageLine
							stage={stageName(board, card.later.stage_id)}
							dueAt={card.later.due_at}
						/>
					) : null}
					<View style={styles.promise}>{isLive && <PromiseWords card={card} />}</View>
					<Text size="small" lines={1} style={styles.place}>
						{place}
					</Text>
				</>
			)}

			<Row style={!isBrief && styles.holder}>
				<Holder card={card} />
				{!isBrief && (
					<Text aria-hidden size="small" tone="muted" lines={1}>
						{nameOf(card.holder_id) ?? t("Nobody")}
					</Text>
				)}
			</Row>
		</Touchable>
	);
});

const useStyles = themedStyles(({ colors, scale, touch }) => ({
	...frameStyles(colors),
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		minHeight: touch.other,
		paddingRight: SPACE.sm,
	},
	deadline: { alignSelf: "stretch", minWidth: 156 * scale, paddingHorizontal: SPACE.sm },
	notes: { maxWidth: "24%" },
	promise: { width: 128 * scale },
	place: { width: 150 * scale, flexShrink: 0 },
	holder: { width: 120 * scale },
}));
