import { useTranslation } from "react-i18next";
import { useNotificationPermission } from "../../hooks/notices/useNotificationPermission";
import { useInstallHint } from "../../hooks/shell/useInstallHint";
import Banner from "../ui/Banner";
import { IconButton } from "../ui/Button";
import { layout, Stack } from "../ui/Layout";

/** Safari erases what a site has stored after a week without a visit, unless it is installed. */
export function InstallHint() {
	const { t } = useTranslation();
	const [isShown, dismiss] = useInstallHint();
	if (!isShown) return null;

	return (
		<Stack style={layout.inset}>
			<Banner
				icon="phone-portrait-outline"
				text={t(
					"Add this app to your home screen, from Share or the browser's menu. That keeps unsent work safe.",
				)}
				trailing={<IconButton icon="close" tone="muted" label={t("Not now")} onPress={dismiss} />}
			/>
		</Stack>
	);
}

export function NotificationHint() {
	const { t } = useTranslation();
	const allow = useNotificationPermission();
	if (!allow) return null;

	return (
		<Banner
			icon="notifications-outline"
			text={t("This browser can tell you of these while you work in another window.")}
			action={{ label: t("Allow"), onPress: allow }}
		/>
	);
}
