import { useTranslation } from "react-i18next";
import { signOut } from "../../stores/lifecycle";
import { useOutbox } from "../../stores/useOutbox";
import { confirm } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";

export function useSignOut() {
	const { t } = useTranslation();
	return useAction(async () => {
		const unsent = useOutbox.getState().items.length;
		const question = {
			title: t("Sign out and lose what is unsent?"),
			text: t("Comments, hours or files that have not reached the server: {{unsent}}", { unsent }),
			yes: t("Sign out"),
			no: t("Stay signed in"),
			isDestructive: true,
		};
		if (unsent === 0 || (await confirm(question))) await signOut();
	});
}
