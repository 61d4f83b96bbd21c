import { useTranslation } from "react-i18next";
import { confirm } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useWorkshop } from "../workshop/useWorkshop";

/** The menu item that asks `question` and then calls `remove`, or null for all but author and admins. */
export function useRemoval({ authorId, question, remove }) {
	const { t } = useTranslation();
	const { me, isAdmin } = useWorkshop();

	const [askAndRemove] = useAction(async () => {
		const isSure = await confirm({
			title: question,
			text: t("This cannot be undone. The order's history will say who removed it."),
			yes: t("Remove"),
			no: t("Keep it"),
			isDestructive: true,
		});
		if (isSure) await remove();
	});

	if (!isAdmin && authorId !== me.user_id) return null;
	return { label: t("Remove"), icon: "trash-outline", isDestructive: true, onPress: askAndRemove };
}
