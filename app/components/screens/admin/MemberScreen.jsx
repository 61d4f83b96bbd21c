import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { memberChangeInput } from "../../../../rules/inputs/workshops.js";
import { changedKeys } from "../../../../rules/rebase.js";
import { useAction } from "../../../hooks/common/useAction";
import { useEntry } from "../../../hooks/common/useEntry";
import { useForm } from "../../../hooks/forms/useForm";
import { useLeaveGuard } from "../../../hooks/forms/useLeaveGuard";
import { useWorkshop } from "../../../hooks/workshop/useWorkshop";
import { describeProblem } from "../../../locales/format";
import { changeMember, handOver, members } from "../../../stores/team";
import { confirm } from "../../../stores/useOverlays";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import AccessFields from "../../team/AccessFields";
import RemovalSheet from "../../team/RemovalSheet";
import Button from "../../ui/Button";
import EmptyState from "../../ui/EmptyState";
import FormFooter from "../../ui/FormFooter";

export default function MemberScreen({ route }) {
	const workshop = useWorkshop();
	const { id } = route.params;
	const member = workshop.people.find((person) => person.id === id);
	const email = useEntry(members, workshop.id).data?.items.find((other) => other.id === id)?.email;

	let content = (
		<EmptyState icon="person-outline" title={describeProblem({ reason: "unknown_member" })} />
	);
	if (member?.role === "owner")
		content = (
			<EmptyState icon="ribbon-outline" title={describeProblem({ reason: "owner_stays" })} />
		);
	else if (member) content = <MemberForm member={member} />;
	return (
		<Screen
			title={member?.display_name}
			subtitle={member && [`@${member.handle}`, email].filter(Boolean).join(" · ")}
		>
			<AdminsOnly>{content}</AdminsOnly>
		</Screen>
	);
}

function MemberForm({ member }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id, me, ifPlanAllows } = useWorkshop();
	const [isRemoving, setIsRemoving] = useState(false);
	const [opened] = useState({ role: member.role, stage_ids: member.stage_ids });
	const form = useForm({
		initialValues: opened,
		schema: memberChangeInput,
		// Only what was changed here is sent, so that another admin's change to the rest stands.
		onSubmit: (input) =>
			changeMember(
				member,
				Object.fromEntries(changedKeys(opened, input).map((key) => [key, input[key]])),
			).then(close),
	});
	const leave = useLeaveGuard(form.isDirty);
	const close = () => leave(navigation.goBack);

	const [handOn] = useAction(async () => {
		const question = {
			title: t("Make {{name}} the owner?", { name: member.display_name }),
			text: t("You stay on as an admin. Only the new owner can hand it back."),
			yes: t("Hand over"),
		};
		if (await confirm(question)) await handOver(id, member.user_id).then(close);
	});

	return (
		<Page footer={<FormFooter form={form} label={t("Save")} />}>
			<AccessFields form={form} isAdminAlready={member.role === "admin"} />
			{me.role === "owner" && (
				<Button
					label={t("Hand over ownership")}
					onPress={() => (member.role === "admin" ? handOn() : ifPlanAllows("admin", handOn))}
				/>
			)}
			<Button
				kind="danger"
				label={t("Remove from the workshop")}
				onPress={() => setIsRemoving(true)}
			/>
			{isRemoving && (
				<RemovalSheet member={member} onRemoved={close} onClose={() => setIsRemoving(false)} />
			)}
		</Page>
	);
}
