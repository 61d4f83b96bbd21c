import { useTranslation } from "react-i18next";
import { useBilling } from "../../hooks/plan/useBilling";
import { useEntry } from "../../hooks/common/useEntry";
import { usePlanWords } from "../../hooks/plan/usePlanWords";
import { useAccount, useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeProblem, formatDate } from "../../locales/format";
import { purchases } from "../../stores/team";
import Comparison from "../plan/Comparison";
import PlanMeters from "../plan/PlanMeters";
import Screen, { Page } from "../shell/Screen";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import { Panel, Row, SideBySide } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Pill from "../ui/Pill";
import Text from "../ui/Text";

export default function PlanScreen() {
	const { t } = useTranslation();
	const { name, plan, isAdmin, adminNames } = useWorkshop();
	const { text } = usePlanWords();
	const title = { trial: t("Trial"), pro: t("Pro"), expired: t("Expired") }[plan.plan];
	const daysLeft = plan.days_left > 0 && (
		<Pill look="brand" label={t("{{count}} days left", { count: plan.days_left })} />
	);
	return (
		<Screen isBroad title={t("Plan")} subtitle={name}>
			<Page>
				<SideBySide>
					<>
						<Panel testID="plan" title={title} action={daysLeft}>
							<Text tone="muted">{text}</Text>
							<PlanMeters things={["boards", "seats", "admins"]} />
						</Panel>
						<Comparison />
					</>
					{isAdmin ? (
						<>
							<Offers />
							<PurchaseHistory />
						</>
					) : (
						<Banner text={t("Only an admin can buy Pro: {{names}}.", { names: adminNames })} />
					)}
				</SideBySide>
			</Page>
		</Screen>
	);
}

function Offers() {
	const { t } = useTranslation();
	const { plans, buy, isBuying, restore, isRestoring } = useBilling();
	const isSandbox = useAccount((me) => me.sandbox_billing);
	if (!isSandbox) return <Banner text={describeProblem({ reason: "sandbox_off" })} />;
	return (
		<Panel title={t("Buy Pro")}>
			<Text tone="muted">
				{t("Pro starts at once, and its months are added after the time that you have left.")}
			</Text>
			<Row wrap>
				{plans.map(({ id, months }) => (
					<Button
						key={id}
						grow
						kind="main"
						label={t("Pro, {{months}} months", { months })}
						disabled={isBuying}
						onPress={() => buy(id)}
					/>
				))}
			</Row>
			<Banner text={t("Sandbox: no money is charged.")} />
			<Row>
				<Button label={t("Restore purchases")} isBusy={isRestoring} onPress={restore} />
			</Row>
		</Panel>
	);
}

function PurchaseHistory() {
	const { t } = useTranslation();
	const { id, zone, nameOf } = useWorkshop();
	const items = useEntry(purchases, id).data?.items;
	if (!items?.length) return null;
	return (
		<Panel title={t("Purchase history")} gap="xs">
			{items.map((purchase) => (
				<ListRow
					key={purchase.id}
					title={t("{{count}} months", { count: purchase.months })}
					detail={`${formatDate(purchase.at, zone)} · ${nameOf(purchase.by_user_id) ?? t("Granted by the server's operator")}`}
				/>
			))}
		</Panel>
	);
}
