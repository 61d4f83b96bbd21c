import { useTranslation } from "react-i18next";
import { useIsWide } from "../../../hooks/theme/useTheme";
import { useWorkshop } from "../../../hooks/workshop/useWorkshop";
import PlanMeters from "../../plan/PlanMeters";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import StationsPanel from "../../station/StationsPanel";
import MemberList from "../../team/MemberList";
import PendingInvites from "../../team/PendingInvites";
import Button from "../../ui/Button";
import { Panel, Row, SideBySide } from "../../ui/Layout";
import DisplaysPanel from "../../wall/DisplaysPanel";

export default function TeamScreen({ navigation }) {
	const { t } = useTranslation();
	const { name, ifPlanAllows } = useWorkshop();
	const isWide = useIsWide();
	const withSeat = (screen) => () => ifPlanAllows("seat", () => navigation.navigate(screen));

	return (
		<Screen isBroad title={t("Team")} subtitle={name}>
			<AdminsOnly>
				<Page>
					<Row wrap>
						<Button
							grow={!isWide}
							kind="main"
							icon="person-add-outline"
							label={t("Invite someone")}
							onPress={withSeat("NewInvite")}
						/>
						<Button
							grow={!isWide}
							icon="keypad-outline"
							label={t("Add a station worker")}
							onPress={withSeat("NewWorker")}
						/>
					</Row>

					<SideBySide shares={[4, 1]}>
						<MemberList />
						<>
							<Panel>
								<PlanMeters things={["seats", "admins"]} />
							</Panel>
							<PendingInvites />
							<StationsPanel />
							<DisplaysPanel />
						</>
					</SideBySide>
				</Page>
			</AdminsOnly>
		</Screen>
	);
}
