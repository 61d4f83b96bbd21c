import { useTranslation } from "react-i18next";
import { holdWords } from "../../hooks/card/holdReasons";
import { useLiftHold } from "../../hooks/card/useCardActions";
import Banner from "../ui/Banner";

/** What a worker must know before starting. */
export default function Warnings({ card, isLive }) {
	const { t } = useTranslation();
	const [lift, isBusy] = useLiftHold();
	const { hold, rework } = card;

	return (
		<>
			{card.board.archived && <Banner text={t("This board is archived, so it is read-only")} />}
			{hold ? (
				<Banner
					icon="hand-left"
					text={t("On hold: {{reason}}", { reason: holdWords(t, hold.reason) })}
					action={isLive && { label: t("Lift hold"), isBusy, onPress: () => lift(card) }}
				/>
			) : null}
			{rework ? (
				<Banner icon="arrow-undo" text={[t("Rework"), rework.reason].filter(Boolean).join(": ")} />
			) : null}
		</>
	);
}
