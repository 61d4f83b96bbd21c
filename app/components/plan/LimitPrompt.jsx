import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { PLAN_LIMITS } from "../../../rules/plans.js";
import { useFreshPlan } from "../../hooks/plan/useFreshPlan";
import { usePlanWords, whatToFreeUp } from "../../hooks/plan/usePlanWords";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeProblem } from "../../locales/format";
import { hideLimit, showLimit, useOverlays } from "../../stores/useOverlays";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

/** The one prompt for every limit. */
export default function LimitPrompt({ navigation }) {
	const limit = useOverlays((overlays) => overlays.limit);
	const { id } = useWorkshop();
	useFreshPlan();

	// The prompt, and what was to follow an upgrade, go with their workshop.
	useEffect(() => () => showLimit(null), [id]);

	return limit ? <Prompt limit={limit} navigation={navigation} /> : null;
}

function Prompt({ limit, navigation }) {
	const { t } = useTranslation();
	const { isAdmin } = useWorkshop();
	const { ask } = usePlanWords();
	const canUpgrade = isAdmin && limit.plan !== "pro";
	const close = () => showLimit(null);

	function upgrade() {
		hideLimit();
		navigation.navigate("Plan", { then: "return" });
	}

	return (
		<Sheet
			title={canUpgrade ? t("Upgrade to Pro") : t("The plan's limit is reached")}
			onClose={close}
			footer={
				<>
					<Button grow label={canUpgrade ? t("Not now") : t("OK")} onPress={close} />
					{canUpgrade && <Button grow kind="main" label={t("See Pro plans")} onPress={upgrade} />}
				</>
			}
		>
			<Text bold>{describeProblem(limit)}</Text>
			{canUpgrade && (
				<Text>
					{t("Pro gives {{boards}} boards, {{seats}} seats and several admins.", {
						replace: PLAN_LIMITS.pro,
					})}
				</Text>
			)}
			{isAdmin && limit.plan !== "expired" && <Text tone="muted">{whatToFreeUp(t, limit)}</Text>}
			{!isAdmin && <Text>{ask}</Text>}
		</Sheet>
	);
}
