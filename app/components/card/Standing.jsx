import { useTranslation } from "react-i18next";
import { activeDeadline } from "../../../rules/deadlines.js";
import { routeOf, stageName } from "../../../rules/stages.js";
import { SPACE } from "../../constants/Theme";
import { useOrderSheet } from "../../hooks/card/useAsSeen";
import { useChangeHolder } from "../../hooks/card/useCardActions";
import { useCanUndo, useUndo } from "../../hooks/card/useMoveActions";
import { useDeadlineState } from "../../hooks/common/useClock";
import { themedStyles } from "../../hooks/theme/useTheme";
import { usePeopleOptions } from "../../hooks/workshop/usePeopleOptions";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import DeadlinePill from "../deadlines/DeadlinePill";
import PromiseWords from "../deadlines/PromiseWords";
import StatusPill from "../deadlines/StatusPill";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import { Panel, Row } from "../ui/Layout";
import Pill from "../ui/Pill";
import { OptionSheet } from "../ui/Select";
import Text from "../ui/Text";

/** Where the order is, how its deadline stands, and who holds it. */
export default function Standing({ card, isLive }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const dueAt = activeDeadline(card, card.board);
	const state = useDeadlineState(dueAt);

	const route = routeOf(card.board.stages, card);
	const step = route.findIndex(({ id }) => id === card.stage_id) + 1;
	const isOpen = card.status === "open";

	return (
		<Panel testID="standing" gap="none" style={[styles.panel, styles[state]]}>
			<Row wrap>
				<Text bold size="heading" style={styles.stage}>
					{stageName(card.board, card.stage_id)}
				</Text>
				{card.isPending ? <Pill role="status" icon="sync" label={t("Saving…")} /> : null}
				{isOpen && card.rush ? <Pill look="brand" icon="flash" label={t("Rush")} /> : null}
				{dueAt ? <DeadlinePill dueAt={dueAt} /> : <StatusPill card={card} board={card.board} />}
			</Row>
			{isOpen && (
				<Row wrap gap="none" style={styles.progress}>
					<Text size="small" tone="muted">
						{/* A board's list does not know the route. */}
						{card.skipped_stage_ids
							? t("Step {{step}} of {{steps}}", { step, steps: route.length })
							: " "}
					</Text>
					<PromiseWords card={card} />
				</Row>
			)}
			{isOpen && <Holder card={card} isLive={isLive} />}
			{!card.board.archived && <Undo move={card.moves?.at(-1)} />}
		</Panel>
	);
}

function Holder({ card, isLive }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const name = useWorkshop().nameOf(card.holder_id);
	const people = usePeopleOptions(t("Nobody"));
	const sheet = useOrderSheet(card);
	const [changeHolder, isBusy] = useChangeHolder();

	return (
		<Row style={styles.holder}>
			{name ? <Avatar name={name} size="small" /> : null}
			<Text grow>{name ?? t("Nobody holds it")}</Text>
			{isLive && (
				<Button
					kind="quiet"
					label={t("Change")}
					name={t("Change holder")}
					isBusy={isBusy}
					onPress={() => sheet.open("holder")}
				/>
			)}

			{sheet.name === "holder" && (
				<OptionSheet
					title={t("Change holder")}
					options={people}
					value={sheet.seen.holder_id}
					onPick={(holderId) => changeHolder(sheet.seen, holderId)}
					onClose={sheet.close}
				/>
			)}
		</Row>
	);
}

function Undo({ move }) {
	const { t } = useTranslation();
	const [undo, isBusy] = useUndo();
	if (!useCanUndo(move)) return null;

	return (
		<Button
			kind="quiet"
			icon="arrow-undo-outline"
			label={t("Undo the last move")}
			isBusy={isBusy}
			onPress={() => undo(move)}
		/>
	);
}

const useStyles = themedStyles(({ colors, touch }) => ({
	progress: { justifyContent: "space-between", columnGap: SPACE.md },
	holder: { minHeight: touch.other, marginBottom: -SPACE.sm, marginRight: -SPACE.md },
	panel: { borderTopWidth: 5, paddingVertical: SPACE.sm },
	stage: { flexGrow: 1, flexShrink: 1 },
	soon: { borderColor: colors.soonStrip, backgroundColor: colors.soonTint },
	late: { borderColor: colors.lateStrip, backgroundColor: colors.lateTint },
}));
