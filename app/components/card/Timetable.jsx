import { useTranslation } from "react-i18next";
import { deadlineState } from "../../../rules/deadlines.js";
import { toMillis } from "../../../rules/time.js";
import { useDeadlineState } from "../../hooks/common/useClock";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import ForecastLine from "../forecast/ForecastLine";
import Icon from "../ui/Icon";
import { Panel, Row, Stack } from "../ui/Layout";
import Pill from "../ui/Pill";
import Text from "../ui/Text";
import { MoveAnywhere, MoveBack } from "./OtherMoves";
import PaceActions from "./PaceActions";
import StageLine from "./StageLine";

export default function Timetable({ card, history, isLive }) {
	const { t } = useTranslation();

	return (
		<Panel
			title={t("Stages")}
			action={isLive && card.board.stages.length > 1 && <MoveAnywhere card={card} />}
		>
			<StageLine card={card} history={history} isLive={isLive} />
			{card.promised_at ? <PromiseLine card={card} /> : null}
			{isLive && <ForecastLine card={card} />}
			{isLive && (
				<Stack gap="sm">
					<PaceActions card={card} />
					<MoveBack card={card} />
				</Stack>
			)}
		</Panel>
	);
}

function PromiseLine({ card }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const { promised_at: promise, first_promised_at: first } = card;

	const stateNow = useDeadlineState(promise);
	const isDone = card.status === "done";
	const state = isDone ? deadlineState(promise, toMillis(card.closed_at)) : stateNow;
	const isMissed = state === "late" && card.status !== "cancelled";

	return (
		<Row gap="md" testID="promise">
			<Icon name="flag" size={22} tone="text" />
			<Stack grow gap="none">
				<Text bold>{t("Promised for {{to}}", { to: formatInstant(promise, zone) })}</Text>
				{first !== promise && (
					<Text size="small" tone="muted">
						{t("First promised for {{time}}", { time: formatInstant(first, zone) })}
					</Text>
				)}
			</Stack>
			{isMissed && <Pill icon="close" label={t("Missed")} />}
			{isDone && !isMissed && <Pill look="good" icon="checkmark" label={t("Met")} />}
		</Row>
	);
}
