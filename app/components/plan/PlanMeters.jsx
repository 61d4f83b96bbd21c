import { useTranslation } from "react-i18next";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { Row, Stack } from "../ui/Layout";
import Meter from "../ui/Meter";
import Text from "../ui/Text";

/** `things` are some of "boards", "seats" and "admins". */
export default function PlanMeters({ things }) {
	const { t } = useTranslation();
	const { plan } = useWorkshop();
	const labels = { boards: t("Boards"), seats: t("Seats"), admins: t("Admins besides the owner") };
	return things.map((thing) => {
		const { used, invited = 0, max } = plan[thing];
		const hasLimit = max !== null && plan.plan !== "expired";
		const use = [
			hasLimit ? `${used}/${max}` : String(used),
			invited > 0 && t("{{invited}} invited", { invited }),
		];
		return (
			<Stack key={thing} gap="xs" testID={`meter-${thing}`}>
				<Row>
					<Text grow>{labels[thing]}</Text>
					<Text bold>{use.filter(Boolean).join(", ")}</Text>
				</Row>
				{hasLimit && <Meter label={labels[thing]} share={(used + invited) / max} />}
			</Stack>
		);
	});
}
