import { useTranslation } from "react-i18next";
import { PLAN_LIMITS } from "../../../rules/plans.js";
import { Panel, Row } from "../ui/Layout";
import Text from "../ui/Text";

export default function Comparison() {
	const { t } = useTranslation();
	const { trial, pro } = PLAN_LIMITS;
	const lines = [
		["", t("Trial"), t("Pro")],
		[t("Boards"), trial.boards, pro.boards],
		[t("Seats"), trial.seats, pro.seats],
		[t("Admins"), trial.admins, t("Several")],
	];
	return (
		<Panel gap="sm">
			{lines.map(([label, inTrial, inPro]) => (
				<Row key={label}>
					<Text grow>{label}</Text>
					<Text grow centred bold={!label}>
						{inTrial}
					</Text>
					<Text grow centred bold tone="brand">
						{inPro}
					</Text>
				</Row>
			))}
		</Panel>
	);
}
