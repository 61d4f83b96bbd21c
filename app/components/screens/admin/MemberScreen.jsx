import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useEntry } from "../../../hooks/common/useEntry";
import { useMemberForm } from "../../../hooks/team/useMemberForm";
import { useWorkshop } from "../../../hooks/workshop/useWorkshop";
import { describeProblem } from "../../../locales/format";
import { members } from "../../../stores/team";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import PinSetting from "../../station/PinSetting";
import WorkerSettings from "../../station/WorkerSettings";
import { RoleChoice, StageChoice } from "../../team/AccessFields";
import RemovalSheet from "../../team/RemovalSheet";
import Button from "../../ui/Button";
import EmptyState from "../../ui/EmptyState";
import FormFooter from "../../ui/FormFooter";
import { Panel, Row } from "../../ui/Layout";

export default function MemberScreen({ route }) {
	const workshop = useWorkshop();
	const { id } = route.params;
	const member = workshop.people.find((person) => person.id === id);
	const email = useEntry(members, workshop.id).data?.items.find((other) => other.id === id)?.email;

	return (
		<Screen
			isBroad
			title={member?.display_name}
			subtitle={member && [`@${member.handle}`, email].filter(Boolean).join(" · ")}
		>
			<AdminsOnly>
				{member ? (
					<MemberForm member={member} />
				) : (
					<EmptyState icon="person-outline" title={describeProblem({ reason: "unknown_member" })} />
				)}
			</AdminsOnly>
		</Screen>
	);
}

function MemberForm({ member }) {
	const { t } = useTranslation();
	const { me } = useWorkshop();
	const { form, role, stages, makeOwner, close } = useMemberForm(member);
	const [isRemoving, setIsRemoving] = useState(false);

	if (!member.active || member.role === "owner") {
		const reason = member.active ? "owner_stays" : "unknown_member";
		return <EmptyState icon="person-outline" title={describeProblem({ reason })} />;
	}

	return (
		<Page footer={<FormFooter form={form} label={t("Save")} />}>
			<Panel>
				{member.station_only ? (
					<WorkerSettings member={member} />
				) : (
					<RoleChoice isAdminAlready={member.role === "admin"} {...role} />
				)}
				{(member.role === "member" || me.role === "owner") && <PinSetting member={member} />}
			</Panel>
			{role.value === "member" && <StageChoice {...stages} />}

			<Row wrap>
				{me.role === "owner" && !member.station_only && (
					<Button label={t("Hand over ownership")} onPress={makeOwner} />
				)}
				<Button
					kind="danger"
					label={t("Remove from the workshop")}
					onPress={() => setIsRemoving(true)}
				/>
			</Row>

			{isRemoving && (
				<RemovalSheet member={member} onRemoved={close} onClose={() => setIsRemoving(false)} />
			)}
		</Page>
	);
}
