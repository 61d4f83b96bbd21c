import { useState } from "react";
import { useTranslation } from "react-i18next";
import { workshopChangeInput, workshopDeletionInput } from "../../../rules/inputs/workshops.js";
import { useAction } from "../../hooks/common/useAction";
import { useEntry } from "../../hooks/common/useEntry";
import { useForm } from "../../hooks/forms/useForm";
import { useWorkshop } from "../../hooks/workshop/useWorkshop";
import { formatInstant } from "../../locales/format";
import { backups, changeWorkshop, deleteWorkshop } from "../../stores/team";
import ZoneSelect from "../account/ZoneSelect";
import RemovalSheet from "../team/RemovalSheet";
import Button from "../ui/Button";
import Field from "../ui/Field";
import FormSheet from "../ui/FormSheet";
import { Panel } from "../ui/Layout";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";
import TextSetting from "./TextSetting";

export default function WorkshopSettings() {
	const { t } = useTranslation();
	const { id, name, zone, isAdmin } = useWorkshop();
	const [changeZone] = useAction((timeZone) => changeWorkshop(id, { time_zone: timeZone }));
	return (
		<Panel title={name}>
			{isAdmin && (
				<>
					<TextSetting
						label={t("Workshop name")}
						name="name"
						value={name}
						schema={workshopChangeInput}
						onSave={(input) => changeWorkshop(id, input)}
					/>
					<ZoneSelect value={zone} onChange={changeZone} />
					<LastBackup />
				</>
			)}
			<LeaveOrDelete />
		</Panel>
	);
}

function LastBackup() {
	const { t } = useTranslation();
	const { id, zone } = useWorkshop();
	const list = useEntry(backups, id).data?.items;
	if (!list) return null;
	const good = list.find(({ status }) => status === "ok");
	const lines = [
		good ? formatInstant(good.taken_at, zone) : t("None yet"),
		list[0]?.status === "failed" && t("The latest try failed. It is repeated every day."),
	];
	return <ListRow title={t("Last good backup")} detail={lines.filter(Boolean).join("\n")} />;
}

/** The owner cannot leave, and nobody else can delete. */
export function LeaveOrDelete() {
	const { t } = useTranslation();
	const { me } = useWorkshop();
	const [isOpen, setIsOpen] = useState(false);
	const isOwner = me.role === "owner";
	const close = () => setIsOpen(false);
	return (
		<>
			<Button
				kind="danger"
				label={isOwner ? t("Delete workshop") : t("Leave workshop")}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen &&
				(isOwner ? (
					<DeletionSheet onClose={close} />
				) : (
					<RemovalSheet member={me} onRemoved={close} onClose={close} />
				))}
		</>
	);
}

function DeletionSheet({ onClose }) {
	const { t } = useTranslation();
	const { id, name } = useWorkshop();
	const form = useForm({
		initialValues: { name: "" },
		schema: workshopDeletionInput,
		onSubmit: (input) => deleteWorkshop(id, input).then(onClose),
	});
	return (
		<FormSheet
			form={form}
			kind="danger"
			title={t("Delete {{name}}?", { name })}
			action={t("Delete for good")}
			onClose={onClose}
		>
			<Text>
				{t(
					"All its boards, orders, messages, files and backups are deleted for everyone. This cannot be undone.",
				)}
			</Text>
			<Field label={t("Type the workshop's name")} autoCorrect={false} {...form.field("name")} />
		</FormSheet>
	);
}
