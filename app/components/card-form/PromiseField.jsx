import { useTranslation } from "react-i18next";
import { HOUR } from "../../../rules/time.js";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import DeadlinePicker from "../deadlines/DeadlinePicker";
import Labelled from "../ui/Labelled";
import Text from "../ui/Text";

/** `advise(promisedAt, onPromise)` draws what is to be said of a date, also while it is picked. */
export default function PromiseField({ form, plan, isFixed, advise }) {
	const { t } = useTranslation();
	const { zone } = useWorkshop();
	const promise = form.field("promised_at");
	const hours = Math.ceil(plan.shortfall / HOUR);

	if (isFixed) {
		return (
			<Labelled label={t("Promised for")} hint={t("Only an admin can change it now")}>
				<Text>{promise.value ? formatInstant(promise.value, zone) : t("No promise")}</Text>
			</Labelled>
		);
	}

	return (
		<>
			<DeadlinePicker
				label={t("Promised for")}
				placeholder={t("No promise")}
				action={t("Set promise")}
				advise={advise}
				hint={
					hours > 0 &&
					t("That is {{hours}} h of working time less than these stages usually take.", { hours })
				}
				{...promise}
			/>
			{advise?.(promise.value, promise.onChange)}
		</>
	);
}
