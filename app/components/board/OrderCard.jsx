import { memo } from "react";
import { activeDeadline } from "../../../rules/deadlines.js";
import { stageName } from "../../../rules/stages.js";
import { SPACE } from "../../constants/Theme";
import { useShowOrder } from "../../hooks/board/useShowOrder";
import { useDeadlineState } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import { useLanguage } from "../../stores/usePreferences";
import LaterStageLine from "../deadlines/LaterStageLine";
import PromiseWords from "../deadlines/PromiseWords";
import { Row } from "../ui/Layout";
import { View } from "../ui/primitives";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import {
	BAND_TONES,
	Contents,
	Deadline,
	describeParticulars,
	frameStyles,
	Holder,
	Title,
	useNotes,
} from "./CardParts";

/** A little under the real heights, so that a list's first drawing fills its view. */
export const USUAL_CARD_HEIGHT = { desk: 76, touch: 88 };

/** An order in a column. In a list that spans stages it also has a `place`, and maybe a `remark`. */
export default memo(function OrderCard({ card, board, place, remark, isOpen }) {
	useLanguage();
	const styles = useStyles();
	const showOrder = useShowOrder();
	const state = useDeadlineState(activeDeadline(card, board));
	const particulars = [place, describeParticulars(card, board)].filter(Boolean).join(" · ");
	const notes = useNotes(card);
	const tone = BAND_TONES[state];

	return (
		<Touchable
			testID={`${place ? "order" : "card"}-${card.number}`}
			aria-current={isOpen || undefined}
			aria-busy={card.isPending}
			style={[styles.frame, styles[state], isOpen && styles.open, card.isPending && styles.pending]}
			onPress={() => showOrder(card)}
		>
			<View style={styles.body}>
				<Row gap="xs">
					<Title grow card={card} lines={2} />
					<Contents card={card} />
				</Row>
				{[particulars, remark].filter(Boolean).map((line) => (
					<Text key={line} size="small" tone="muted" lines={1}>
						{line}
					</Text>
				))}
				{notes.length > 0 && (
					<Row wrap style={styles.notes}>
						{notes}
					</Row>
				)}
				{card.later && !board.archived ? (
					<LaterStageLine stage={stageName(board, card.later.stage_id)} dueAt={card.later.due_at} />
				) : null}
			</View>

			<Row style={[styles.band, styles[`${state}Band`]]}>
				<Row wrap grow style={styles.times}>
					<Deadline card={card} board={board} state={state} />
					{!board.archived && <PromiseWords card={card} tone={tone} />}
				</Row>
				{card.status === "open" && <Holder card={card} tone={tone} />}
			</Row>
		</Touchable>
	);
});

const useStyles = themedStyles(({ colors, isDesk }) => {
	const inset = isDesk ? SPACE.sm : SPACE.md;

	return {
		...frameStyles(colors),
		pending: { borderStyle: "dashed", borderColor: colors.brand, opacity: 0.7 },
		body: { gap: 1, paddingHorizontal: inset, paddingTop: inset - 2, paddingBottom: inset - 5 },
		notes: { rowGap: 1 },
		band: { paddingLeft: inset, paddingRight: inset - 3, paddingVertical: isDesk ? 2 : SPACE.xs },
		times: { justifyContent: "space-between", rowGap: 0 },
	};
});
