import { useTranslation } from "react-i18next";
import { useElapsed, useTimer } from "../../hooks/time/useTimer";
import Button from "../ui/Button";

/** Takes an order that nobody holds and starts the timer, then stops it. `isTimerOnly` takes none. */
export default function StartButton({ card, isTimerOnly, ...props }) {
	const { t } = useTranslation();
	const { running, elsewhere, start, takeAndStart, stop, isBusy } = useTimer(card);
	const elapsed = useElapsed(running);

	const action = running
		? { icon: "stop", label: t("Stop timer"), detail: elapsed, onPress: stop }
		: {
				icon: "play",
				label: isTimerOnly ? t("Start timer") : t("Start"),
				detail: elsewhere && t("Stops the one on #{{number}}", { number: elsewhere.card_number }),
				onPress: isTimerOnly ? start : takeAndStart,
			};
	return <Button isBusy={isBusy} {...action} {...props} />;
}
