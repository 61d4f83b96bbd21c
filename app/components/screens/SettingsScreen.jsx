import { useTranslation } from "react-i18next";
import { useMutedKinds } from "../../hooks/notices/useMutedKinds";
import { useSignOut } from "../../hooks/account/useSignOut";
import { useAccount, useWorkshop } from "../../hooks/workshop/useWorkshop";
import { setPreferences, usePreferences } from "../../stores/usePreferences";
import LanguageChoice from "../account/LanguageChoice";
import CalendarSettings from "../settings/CalendarSettings";
import LeaveOrDelete from "../settings/LeaveOrDelete";
import ProfileSettings from "../settings/ProfileSettings";
import WorkshopSettings from "../settings/WorkshopSettings";
import Screen, { Page } from "../shell/Screen";
import Button from "../ui/Button";
import { ChipChoice } from "../ui/Chip";
import { Panel, Row, SideBySide } from "../ui/Layout";
import Text from "../ui/Text";
import { SwitchRow } from "../ui/Toggle";

export default function SettingsScreen() {
	const { t } = useTranslation();
	const user = useAccount((me) => me.user);
	const workshop = useWorkshop();
	const [signOut, isSigningOut] = useSignOut();

	if (workshop?.isOnStation) {
		return (
			<Screen title={t("Settings")}>
				<Page>
					<Appearance />
				</Page>
			</Screen>
		);
	}

	return (
		<Screen isBroad title={t("Settings")} subtitle={user.email}>
			<Page>
				<SideBySide>
					<>
						<ProfileSettings user={user} />
						<Appearance />
					</>
					<>
						<Notifications />
						<Row>
							<Button
								icon="log-out-outline"
								label={t("Sign out")}
								isBusy={isSigningOut}
								onPress={signOut}
							/>
						</Row>
					</>
					{workshop?.isAdmin && (
						<>
							<WorkshopSettings />
							<CalendarSettings />
						</>
					)}
				</SideBySide>
				{workshop ? <LeaveOrDelete /> : null}
			</Page>
		</Screen>
	);
}

function Appearance() {
	const { t } = useTranslation();
	const preferences = usePreferences();
	const choice = (key, labels) => ({
		options: Object.entries(labels).map(([value, label]) => ({ value, label })),
		value: preferences[key],
		onChange: (value) => setPreferences({ [key]: value }),
	});
	return (
		<Panel title={t("On this device")}>
			<ChipChoice
				label={t("Theme")}
				{...choice("theme", { system: t("Automatic"), dark: t("Dark"), light: t("Light") })}
			/>
			<ChipChoice
				label={t("Text size")}
				{...choice("textSize", { normal: t("Normal"), large: t("Large") })}
			/>
			<LanguageChoice />
		</Panel>
	);
}

function Notifications() {
	const { t } = useTranslation();
	const [muted, setMuted] = useMutedKinds();
	const set = (kind, isOn) =>
		setMuted(isOn ? muted.filter((other) => other !== kind) : [...muted, kind]);
	const labels = {
		due_morning: t("The morning of a deadline"),
		due_6h: t("6 hours before a deadline"),
		mention: t("Mentions"),
		stage_change: t("Orders that reach my stage"),
		dm: t("Private messages"),
		timer_stopped: t("My timer being stopped"),
		promise: t("Promises at risk or missed"),
		customer: t("Answers from customers"),
	};
	return (
		<Panel title={t("Notifications")} gap="xs">
			<Text tone="muted">{t("The Inbox gets all of these either way.")}</Text>
			{Object.keys(labels).map((kind) => (
				<SwitchRow
					key={kind}
					label={labels[kind]}
					value={!muted.includes(kind)}
					onChange={(isOn) => set(kind, isOn)}
				/>
			))}
		</Panel>
	);
}
