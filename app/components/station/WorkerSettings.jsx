import { useState } from "react";
import { useTranslation } from "react-i18next";
import { workerNameInput } from "../../../rules/inputs/stations.js";
import { useAction } from "../../hooks/common/useAction";
import { offerAccount, renameWorker } from "../../stores/stations";
import TextSetting from "../settings/TextSetting";
import SharedLink from "../team/SharedLink";
import ListRow from "../ui/ListRow";
import Sheet from "../ui/Sheet";

/** What an admin looks after for a worker who has no account of their own. */
export default function WorkerSettings({ member }) {
	const { t } = useTranslation();
	const [link, setLink] = useState(null);
	const [makeLink] = useAction(async () => setLink(await offerAccount(member.id)));

	return (
		<>
			<TextSetting
				label={t("Name")}
				name="display_name"
				value={member.display_name}
				schema={workerNameInput}
				onSave={(input) => renameWorker(member, input)}
			/>
			<ListRow
				title={t("Give an email and a password")}
				detail={t("To sign in on their own phone too. Their history stays")}
				onPress={makeLink}
			/>

			{link ? (
				<Sheet title={t("Give an email and a password")} onClose={() => setLink(null)}>
					<SharedLink
						url={link.url}
						text={t("{{name}} opens this link and chooses both. It works once, for 7 days.", {
							name: member.display_name,
						})}
					/>
				</Sheet>
			) : null}
		</>
	);
}
