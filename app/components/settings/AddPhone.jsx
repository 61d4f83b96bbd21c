import { useTranslation } from "react-i18next";
import { isOnThisComputer } from "../../../rules/addresses.js";
import { useLinkOrigin } from "../../hooks/workshop/useLinkOrigin";
import SharedLink from "../team/SharedLink";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import SettingRow from "./SettingRow";

export default function AddPhone() {
	const { t } = useTranslation();

	return (
		<SettingRow title={t("Add a phone")} detail={t("Open this workshop on another device")}>
			{(close) => (
				<Sheet title={t("Add a phone")} onClose={close}>
					<Instructions />
				</Sheet>
			)}
		</SettingRow>
	);
}

function Instructions() {
	const { t } = useTranslation();
	const address = useLinkOrigin();

	if (isOnThisComputer(address)) {
		return (
			<Text selectable>
				{t(
					"To let phones in, connect the server's computer to the shop's network and start it with HOST=0.0.0.0.",
				)}
			</Text>
		);
	}

	return (
		<SharedLink
			url={`${address}/app/`}
			text={t("Point the phone's camera at this code, open the link and sign in.")}
		/>
	);
}
