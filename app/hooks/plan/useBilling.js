import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { createBilling } from "../../services/Billing";
import { applyPlan } from "../../stores/account";
import { confirm, showLimit, showToast, useOverlays } from "../../stores/useOverlays";
import { useAction } from "../common/useAction";
import { useWorkshop } from "../workshop/useWorkshop";

export function useBilling() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const cameFromLimit = useRoute().params?.then === "return";
	const billing = createBilling(useWorkshop().plan, ({ months }) =>
		confirm({
			title: t("Buy Pro for {{months}} months?", { months }),
			text: t("This is a sandbox purchase. No money is charged."),
			yes: t("Confirm purchase"),
		}),
	);

	// Leaving without buying forgets what the admin had set out to do.
	useEffect(() => () => showLimit(null), []);

	const [buy, isBuying] = useAction(async (planId) => {
		const plan = await billing.purchase(planId);
		if (!plan) return;
		const { afterUpgrade } = useOverlays.getState();
		applyPlan(plan);
		showToast({ icon: "checkmark-circle", text: t("The workshop is on Pro") });
		if (!cameFromLimit || !navigation.isFocused()) return;
		navigation.goBack();
		afterUpgrade?.();
	});

	const [restore, isRestoring] = useAction(async () => {
		applyPlan(await billing.restore());
		showToast({ icon: "checkmark-circle", text: t("Purchases are up to date") });
	});

	return { plans: billing.getPlans(), buy, isBuying, restore, isRestoring };
}
