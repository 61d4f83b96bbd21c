import { useTranslation } from "react-i18next";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeRole } from "../../locales/format";
import { useOutbox } from "../../stores/useOutbox";
import Screen, { Page } from "../shell/Screen";
import { Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";

export default function MenuScreen({ navigation }) {
	const { t } = useTranslation();
	const { name, me, isAdmin, isOnStation } = useWorkshop();
	const hasUnsent = useOutbox(({ items }) => items.length > 0);
	const entries = [
		["Orders", "list-outline", t("All orders")],
		isAdmin && ["Team", "people-outline", t("Team")],
		!isOnStation && ["Plan", "ribbon-outline", t("Plan")],
		isAdmin && ["Report", "stats-chart-outline", t("Report")],
		isAdmin && ["Export", "download-outline", t("Export")],
		["MyHours", "stopwatch-outline", t("My hours")],
		hasUnsent && ["Unsent", "cloud-upload-outline", t("Unsent")],
		!isOnStation && ["Workshops", "swap-horizontal", t("Workshops")],
		["Settings", "settings-outline", t("Settings")],
	].filter(Boolean);
	return (
		<Screen title={name} subtitle={`${me.display_name} · ${describeRole(me.role)}`}>
			<Page>
				<Stack gap="sm">
					{entries.map(([screen, icon, title]) => (
						<ListRow
							isCard
							key={screen}
							icon={icon}
							iconTone="brand"
							title={title}
							onPress={() => navigation.navigate(screen)}
						/>
					))}
				</Stack>
			</Page>
		</Screen>
	);
}
