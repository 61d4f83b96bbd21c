import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { environment } from "../../services/device/environment";
import { confirm } from "../../stores/useOverlays";

/** Asks before typed text is lost. Gives `leave(go)`, for leaving unasked once it is saved. */
export function useLeaveGuard(isDirty, ownWords) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isSaved = useRef(false);

	usePreventRemove(isDirty, async ({ data }) => {
		const question = {
			title: t("Discard your changes?"),
			yes: t("Discard"),
			no: t("Keep editing"),
			isDestructive: true,
			...ownWords,
		};
		if (isSaved.current || (await confirm(question))) navigation.dispatch(data.action);
	});
	useEffect(() => (isDirty ? environment.warnBeforeUnload() : undefined), [isDirty]);

	return (go) => {
		isSaved.current = true;
		go();
	};
}
