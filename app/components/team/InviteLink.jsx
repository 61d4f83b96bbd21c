import { useTranslation } from "react-i18next";
import Banner from "../ui/Banner";
import QrCode from "../ui/QrCode";
import ShareButtons from "../ui/ShareButtons";
import Text from "../ui/Text";

const THIS_COMPUTER = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])[:/]/;

export default function InviteLink({ invite }) {
	const { t } = useTranslation();
	return (
		<>
			<Text>
				{t("No email is sent. Give this link to {{email}}. It works once, for 7 days.", {
					email: invite.email,
				})}
			</Text>
			{THIS_COMPUTER.test(invite.url) && (
				<Banner
					text={t(
						"This address works only on this computer. For a link that phones can open, use the app at its address on the shop's network.",
					)}
				/>
			)}
			<QrCode value={invite.url} label={t("QR code of the invite link")} />
			<Text selectable centred size="small" tone="muted" testID="invite-link">
				{invite.url}
			</Text>
			<ShareButtons text={invite.url} copyLabel={t("Copy link")} />
		</>
	);
}
