import { useEffect, useEffectEvent, useState } from "react";
import { PIN_LENGTH, STATION_IDLE_TIME } from "../../../rules/stations.js";
import { onKey } from "../../services/device/input";
import { signInOnStation } from "../../stores/lifecycle";
import { useAction } from "../common/useAction";

/** Typing a person's PIN, on the screen's keys or a keyboard's. `onLeave` returns to the names. */
export function usePinEntry(person, onLeave) {
	const [pin, setPin] = useState("");
	const [problem, setProblem] = useState(null);
	const canSubmit = pin.length >= PIN_LENGTH.least;

	function type(digit) {
		setProblem(null);
		setPin((typed) => (typed + digit).slice(0, PIN_LENGTH.most));
	}

	const erase = () => setPin((typed) => typed.slice(0, -1));

	const [submit, isBusy] = useAction(
		() => signInOnStation({ user_id: person.user_id, pin }),
		(error) => {
			setProblem(error);
			setPin("");
		},
	);

	const takeKey = useEffectEvent((key) => {
		if (/^\d$/.test(key)) type(key);
		else if (key === "Backspace") erase();
		else if (key === "Enter" && canSubmit) submit();
		else if (key === "Escape") onLeave();
		else return false;

		return true;
	});
	useEffect(() => onKey((key) => takeKey(key)), []);

	// Half a PIN is not left for the next person to finish.
	useEffect(() => {
		const timer = setTimeout(onLeave, STATION_IDLE_TIME);
		return () => clearTimeout(timer);
	}, [pin, onLeave]);

	return { length: pin.length, problem, canSubmit, isBusy, type, erase, submit };
}
