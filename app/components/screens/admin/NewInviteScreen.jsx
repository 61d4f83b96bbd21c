import { useState } from "react";
import { useTranslation } from "react-i18next";
import { inviteInput } from "../../../../rules/inputs/workshops.js";
import { useForm } from "../../../hooks/forms/useForm";
import { useLeaveGuard } from "../../../hooks/forms/useLeaveGuard";
import { useWorkshop } from "../../../hooks/workshop/useWorkshop";
import { invite } from "../../../stores/team";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import { RoleChoice, StageChoice } from "../../team/AccessFields";
import { InviteLink } from "../../team/SharedLink";
import Banner from "../../ui/Banner";
import Button from "../../ui/Button";
import Field, { EMAIL } from "../../ui/Field";
import FormFooter from "../../ui/FormFooter";
import { Panel } from "../../ui/Layout";

export default function NewInviteScreen({ navigation }) {
	const { t } = useTranslation();
	const { id } = useWorkshop();
	const [made, setMade] = useState(null);
	const form = useForm({
		initialValues: { email: "", role: "member", stage_ids: [] },
		schema: inviteInput,
		onSubmit: (input) => invite(id, input).then(setMade),
	});
	useLeaveGuard(form.isDirty && !made);

	const { role, stage_ids: stageIds } = form.values;
	const footer = (
		<>
			{role === "member" && stageIds.length === 0 && (
				<Banner text={t("With no stage ticked, they see only the orders handed to them.")} />
			)}
			<FormFooter form={form} label={t("Create invite link")} />
		</>
	);

	return (
		<Screen isBroad={!made} title={t("Invite someone")}>
			<AdminsOnly>
				{made ? (
					<Page
						key="link"
						footer={<Button kind="main" label={t("Done")} onPress={navigation.goBack} />}
					>
						<InviteLink invite={made} />
					</Page>
				) : (
					<Page footer={footer}>
						<Panel>
							<Field
								autoFocus
								label={t("Email")}
								{...EMAIL}
								autoComplete="off"
								{...form.field("email")}
							/>
							<RoleChoice {...form.field("role")} />
						</Panel>
						{role === "member" && <StageChoice {...form.field("stage_ids")} />}
					</Page>
				)}
			</AdminsOnly>
		</Screen>
	);
}
