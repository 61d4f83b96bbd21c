import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { environment } from "../../services/device/environment";
import { showProblem } from "../../stores/useOverlays";
import { ownId } from "../../stores/useSession";

// By person and form, from a refusal until the form has opened again.
const refusedSaves = new Map();

/**
 * For the form on `screen` that closes at once, while its save is on its way. If that is refused,
 * the form opens again, with what `describeRefusal(error)` gave as `refused`.
 */
export function useSaveAfterClosing(screen, id) {
	const navigation = useNavigation();
	const keyNow = () => `${ownId()} ${screen} ${id}`;

	const [key] = useState(keyNow);
	const [refused] = useState(() => refusedSaves.get(key));
	useEffect(() => void refusedSaves.delete(key), [key]);

	async function followSave(saving, describeRefusal) {
		const stopWarning = environment.warnBeforeUnload();

		try {
			await saving;
		} catch (error) {
			if (error.code === "no_access") return showProblem(error);

			refusedSaves.set(key, await describeRefusal(error));
			if (keyNow() === key) navigation.navigate(screen, { id });
		} finally {
			stopWarning?.();
		}
	}

	return { refused, followSave };
}
