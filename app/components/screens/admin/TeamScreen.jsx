import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../../hooks/common/useAction";
import { useEntry } from "../../../hooks/common/useEntry";
import { useWorkshop } from "../../../hooks/workshop/useWorkshop";
import { describeRole, formatDate } from "../../../locales/format";
import { boardLists } from "../../../stores/boards";
import { invite, invites, revokeInvite } from "../../../stores/team";
import PlanMeters from "../../plan/PlanMeters";
import { LeaveOrDelete } from "../../settings/WorkshopSettings";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import InviteLink from "../../team/InviteLink";
import Button from "../../ui/Button";
import { Panel, Row, Stack } from "../../ui/Layout";
import ListRow from "../../ui/ListRow";
import Loaded from "../../ui/Loaded";
import Pill from "../../ui/Pill";
import Sheet from "../../ui/Sheet";

export default function TeamScreen({ navigation }) {
	const { t } = useTranslation();
	const { name, ifPlanAllows } = useWorkshop();
	const inviteSomeone = () => ifPlanAllows("seat", () => navigation.navigate("NewInvite"));
	return (
		<Screen title={t("Team")} subtitle={name}>
			<AdminsOnly>
				<Page
					footer={
						<Button
							kind="main"
							icon="person-add-outline"
							label={t("Invite someone")}
							onPress={inviteSomeone}
						/>
					}
				>
					<Panel>
						<PlanMeters things={["seats", "admins"]} />
					</Panel>
					<Members />
					<PendingInvites />
					<LeaveOrDelete />
				</Page>
			</AdminsOnly>
		</Screen>
	);
}

function Members() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id, members } = useWorkshop();
	const boards = useEntry(boardLists, id).data?.items;

	function describeAccess({ role, stage_ids: stageIds }) {
		if (role !== "member") return t("Sees everything");
		if (stageIds.length === 0) return t("No stages yet");
		return boards
			?.flatMap(({ name, stages }) => {
				const own = stages
					.filter((stage) => stageIds.includes(stage.id))
					.map((stage) => stage.name);
				return own.length
					? `${name}: ${own.length === stages.length ? t("All stages") : own.join(", ")}`
					: [];
			})
			.join("\n");
	}

	return (
		<Stack gap="sm">
			{members.map((member) => (
				<ListRow
					isCard
					key={member.id}
					person={member.display_name}
					title={member.display_name}
					detail={describeAccess(member)}
					trailing={
						<Pill
							look={member.role === "member" ? "normal" : "brand"}
							label={describeRole(member.role)}
						/>
					}
					onPress={() => navigation.navigate("Member", { id: member.id })}
				/>
			))}
		</Stack>
	);
}

function PendingInvites() {
	const { t } = useTranslation();
	const { id, zone } = useWorkshop();
	const entry = useEntry(invites, id);
	const items = entry.data?.items ?? [];
	const [renewed, setRenewed] = useState(null);
	const [revoke] = useAction((pending) => revokeInvite(id, pending.id));
	// Only a link's hash is kept, so showing it again means replacing it.
	const [renew] = useAction(async ({ email, role, stage_ids }) =>
		setRenewed(await invite(id, { email, role, stage_ids })),
	);
	if (entry.error && !entry.data)
		return (
			<Panel title={t("Pending invites")}>
				<Loaded entry={entry} />
			</Panel>
		);
	if (items.length === 0) return null;
	return (
		<Panel title={t("Pending invites")}>
			{items.map((pending) => (
				<Stack key={pending.id} gap="xs">
					<ListRow
						title={pending.email}
						detail={`${describeRole(pending.role)} · ${t("until {{date}}", { date: formatDate(pending.expires_at, zone) })}`}
					/>
					<Row wrap>
						<Button grow label={t("New link")} onPress={() => renew(pending)} />
						<Button grow label={t("Revoke")} onPress={() => revoke(pending)} />
					</Row>
				</Stack>
			))}
			{renewed ? (
				<Sheet title={t("Invite link")} onClose={() => setRenewed(null)}>
					<InviteLink invite={renewed} />
				</Sheet>
			) : null}
		</Panel>
	);
}
