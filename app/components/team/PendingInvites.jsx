import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/common/useAction";
import { useEntry } from "../../hooks/common/useEntry";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { describeRole, formatDate } from "../../locales/format";
import { invite, invites, revokeInvite } from "../../stores/team";
import Button from "../ui/Button";
import { Panel, Row, Stack } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Loaded from "../ui/Loaded";
import Sheet from "../ui/Sheet";
import { InviteLink } from "./SharedLink";

export default function PendingInvites() {
	const { t } = useTranslation();
	const { id, zone } = useWorkshop();
	const entry = useEntry(invites, id);
	const [renewed, setRenewed] = useState(null);

	const [revoke] = useAction((pending) => revokeInvite(id, pending.id));
	// Only a link's hash is kept, so showing it again means replacing it.
	const [renew] = useAction(async ({ email, role, stage_ids }) =>
		setRenewed(await invite(id, { email, role, stage_ids })),
	);

	if (!entry.data?.items.length && !entry.error) return null;

	const renderInvite = (pending) => (
		<Stack key={pending.id} gap="xs">
			<ListRow
				title={pending.email}
				detail={[
					describeRole(pending.role),
					t("until {{date}}", { date: formatDate(pending.expires_at, zone) }),
				].join(" · ")}
			/>
			<Row wrap>
				<Button label={t("New link")} onPress={() => renew(pending)} />
				<Button label={t("Revoke")} onPress={() => revoke(pending)} />
			</Row>
		</Stack>
	);

	return (
		<Panel title={t("Pending invites")}>
			<Loaded entry={entry}>{({ items }) => items.map(renderInvite)}</Loaded>
			{renewed ? (
				<Sheet title={t("Invite link")} onClose={() => setRenewed(null)}>
					<InviteLink invite={renewed} />
				</Sheet>
			) : null}
		</Panel>
	);
}
