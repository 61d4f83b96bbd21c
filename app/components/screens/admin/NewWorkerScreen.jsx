import { useTranslation } from "react-i18next";
import { workerInput } from "../../../../rules/inputs/stations.js";
import { useForm } from "../../../hooks/forms/useForm";
import { useLeaveGuard } from "../../../hooks/forms/useLeaveGuard";
import { useWorkshop } from "../../../hooks/workshop/useWorkshop";
import { addWorker } from "../../../stores/stations";
import AdminsOnly from "../../shell/AdminsOnly";
import Screen, { Page } from "../../shell/Screen";
import { PinField } from "../../station/PinSetting";
import { StageChoice } from "../../team/AccessFields";
import Field from "../../ui/Field";
import FormFooter from "../../ui/FormFooter";
import { Panel, SideBySide } from "../../ui/Layout";
import Text from "../../ui/Text";

export default function NewWorkerScreen({ navigation }) {
	const { t } = useTranslation();
	const workshop = useWorkshop();

	const form = useForm({
		initialValues: { display_name: "", pin: "", stage_ids: [] },
		schema: workerInput,
		async onSubmit(input, { id }) {
			await addWorker(workshop.id, { ...input, user_id: id });
			leave(navigation.goBack);
		},
	});
	const leave = useLeaveGuard(form.isDirty);

	return (
		<Screen isBroad title={t("Add a station worker")}>
			<AdminsOnly>
				<Page footer={<FormFooter form={form} label={t("Add worker")} />}>
					<Panel>
						<Text tone="muted">
							{t(
								"For someone without an email. They take a seat, and sign in on a station by name and PIN.",
							)}
						</Text>
						<SideBySide minWidth={260}>
							<Field
								autoFocus
								label={t("Name")}
								autoCapitalize="words"
								autoComplete="off"
								{...form.field("display_name")}
							/>
							<PinField {...form.field("pin")} />
						</SideBySide>
					</Panel>
					<StageChoice {...form.field("stage_ids")} />
				</Page>
			</AdminsOnly>
		</Screen>
	);
}
