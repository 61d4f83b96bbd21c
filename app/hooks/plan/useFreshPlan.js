import { useEffect } from "react";
import { DAY, toMillis } from "../../../rules/time.js";
import { account, ME } from "../../stores/account";
import { useClock } from "../common/useClock";
import { useWorkshop } from "../workshop/useWorkshop";

/** No event says that a day of the plan has passed, so an app left open asks again as each does. */
export function useFreshPlan() {
	const { plan } = useWorkshop();
	const daysLeft = useClock((now) => Math.max(0, Math.ceil((toMillis(plan.ends_at) - now) / DAY)));
	useEffect(() => {
		if (daysLeft !== plan.days_left) account.invalidate(ME);
	}, [daysLeft, plan.days_left]);
}
