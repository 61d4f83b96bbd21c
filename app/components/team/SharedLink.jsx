import { useTranslation } from "react-i18next";
import { isOnThisComputer } from "../../../rules/addresses.js";
import Banner from "../ui/Banner";
import QrCode from "../ui/QrCode";
import ShareButtons from "../ui/ShareButtons";
import Text from "../ui/Text";

/** A link for another device to open: as a QR code, as text, and to copy. */
export default function SharedLink({ url, text, testID = "shared-link" }) {
	const { t } = useTranslation();

	return (
		<>
			<Text>{text}</Text>
			{isOnThisComputer(url) && (
				<Banner
					text={t(
						"This address works only on this computer. For a link that phones can open, use the app at its address on the shop's network.",
					)}
				/>
			)}

			<QrCode value={url} label={t("QR code of the link")} />
			<Text selectable centred size="small" tone="muted" testID={testID}>
				{url}
			</Text>
			<ShareButtons text={url} copyLabel={t("Copy link")} />
		</>
	);
}

export function InviteLink({ invite: { url, email } }) {
	const { t } = useTranslation();
	const text = t("No email is sent. Give this link to {{email}}. It works once, for 7 days.", {
		email,
	});

	return <SharedLink url={url} text={text} testID="invite-link" />;
}
