import { useTranslation } from "react-i18next";
import { isOnThisComputer } from "../../../rules/addresses.js";
import { useLinkOrigin } from "../../hooks/workshop/useLinkOrigin";
import Banner from "../ui/Banner";

/** The app's own Scan reads a label whatever address it has, but a phone's camera follows it. */
export default function AddressWarning() {
	const { t } = useTranslation();
	if (!isOnThisComputer(useLinkOrigin())) return null;

	return (
		<Banner
			text={t(
				"The code's address works only on this computer, so a phone's own camera cannot open it. Scan in the app can. See Settings → Add a phone.",
			)}
		/>
	);
}
